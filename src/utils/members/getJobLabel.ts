import type { Member } from '../../api/ecosystems';
import { i18n } from '../../i18n';

/** A person's profile, such as "Electrician", or without one the name of their role. */
export function getJobLabel({ profile, role }: Pick<Member, 'profile' | 'role'>): string {
  return profile ?? i18n.t(`roles.${role}`);
}
