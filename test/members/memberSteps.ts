import { createMember, server } from '../support';

export const maya = createMember({ role: 'admin' });
export const jonas = createMember({ userId: 'j.weber', displayName: 'Jonas Weber', profile: 'Electrician' });
export const ana = createMember({ userId: 'a.ruiz', displayName: 'Ana Ruíz', isInvitePending: true });

export function serveMembers({ members = [maya, jonas, ana], platforms = ['ios', 'android'] } = {}) {
  server.handle('GET /ecosystems/:id/members', { items: members });
  server.handle('GET /push/status', { platforms });
  server.handle('GET /ecosystems/:id/member-statuses', {
    items: [
      { userId: maya.userId, isReachable: true, inviteExpiresAt: null },
      { userId: jonas.userId, isReachable: false, inviteExpiresAt: null },
      { userId: ana.userId, isReachable: false, inviteExpiresAt: '2999-01-01T00:00:00.000Z' },
    ],
  });
}
