import { render } from '@testing-library/react-native';

import { UiProviders } from '../../src/components/ui';

export function renderUi(element) {
  return render(element, { wrapper: UiProviders });
}
