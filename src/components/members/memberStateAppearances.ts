import type { StatusTone } from '../../theme';
import type { MemberState } from '../../utils/members/memberState';
import type { IconName } from '../ui';

export const memberStateAppearances: Record<
  Exclude<MemberState, 'unknown'>,
  { tone: StatusTone; icon: IconName }
> = {
  invited: { tone: 'info', icon: 'time-outline' },
  passwordReset: { tone: 'info', icon: 'key-outline' },
  codeExpired: { tone: 'warning', icon: 'time-outline' },
  unreachable: { tone: 'warning', icon: 'notifications-off-outline' },
  reachable: { tone: 'ok', icon: 'notifications-outline' },
};
