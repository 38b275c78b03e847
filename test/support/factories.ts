import type { User } from '../../src/api/accounts';
import type { Ecosystem, Member } from '../../src/api/ecosystems';

export const ECOSYSTEM_ID = 'ecosystem-1';
export const USER_ID = 'm.okafor';
export const CREATED_AT = '2027-01-04T06:00:00.000Z';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    displayName: 'Maya Okafor',
    locale: 'en',
    notificationSettings: { warning: true, info: true, messages: true },
    isServerAdmin: false,
    canCreateEcosystem: false,
    ...overrides,
  };
}

export function createEcosystem(overrides: Partial<Ecosystem> = {}): Ecosystem {
  return {
    id: ECOSYSTEM_ID,
    name: 'Line 3',
    deployment: 'onprem',
    autoEscalationSeconds: null,
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    role: 'operator',
    profile: null,
    unreadCount: 0,
    criticalAlarmCount: 0,
    ...overrides,
  };
}

export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    ecosystemId: ECOSYSTEM_ID,
    userId: USER_ID,
    displayName: 'Maya Okafor',
    role: 'operator',
    profile: null,
    joinedAt: CREATED_AT,
    isInvitePending: false,
    ...overrides,
  };
}
