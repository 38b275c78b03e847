import type { AreaNavigation } from './areaNavigation';
import { PushNavigation } from './PushNavigation';

export const pushNavigation: AreaNavigation = { signedInComponents: [PushNavigation] };
