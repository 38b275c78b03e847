import { getMemberState } from '../../src/utils/members/memberState';
import { createMember } from '../support/factories';

const context = { nowMs: Date.parse('2027-01-10T12:00:00Z'), hasPushProvider: true };
const TOMORROW = '2027-01-11T12:00:00Z';
const YESTERDAY = '2027-01-09T12:00:00Z';

test.each([
  ['invited', true, TOMORROW, false],
  ['codeExpired', true, YESTERDAY, false],
  ['passwordReset', false, TOMORROW, false],
  ['codeExpired', false, YESTERDAY, false],
  ['unreachable', false, null, false],
  ['reachable', false, null, true],
])(
  'the state is %s for pending %s, expiry %s and reachable %s',
  (state, isInvitePending, inviteExpiresAt, isReachable) => {
    const status = { userId: 'j.weber', inviteExpiresAt, isReachable };

    expect(getMemberState(createMember({ isInvitePending }), status, context)).toBe(state);
  },
);

test('without a status nothing is claimed about the phone', () => {
  expect(getMemberState(createMember(), undefined, context)).toBe('unknown');
});
