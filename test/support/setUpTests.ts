import { setUpTests } from 'react-native-reanimated';

import '../../src/i18n';

setUpTests();
