import { useState } from 'react';

import type { Role } from '../../api/ecosystems';
import type { Schemas } from '../../api/client';
import { lookUpInvitee, type InviteRequest } from '../../api/members';
import { useSaveForm } from '../useSaveForm';
import { addMember } from './memberActions';

export type Invitation = Schemas['Invitation'];

interface InviteFields {
  userId: string;
  displayName: string;
  role: Role;
  profile: string;
}

/**
 * Creates an unknown account at once. An existing one waits in `existingAccount` until its name is confirmed.
 */
export function useInviteForm(ecosystemId: string, onInvited: (invitation: Invitation) => void) {
  const [existingAccount, setExistingAccount] = useState<Required<InviteRequest> | null>(null);

  async function sendInvite(request: InviteRequest) {
    onInvited(await addMember(ecosystemId, request));
  }

  const form = useSaveForm<InviteFields>({
    defaultValues: { userId: '', displayName: '', role: 'operator', profile: '' },
    fieldsByErrorCode: { already_member: 'userId', invite_pending_elsewhere: 'userId' },
    async save(fields) {
      const { userId, displayName } = await lookUpInvitee(ecosystemId, fields.userId.trim());
      const request = { userId, role: fields.role, profile: fields.profile.trim() };
      if (displayName === null)
        await sendInvite({ ...request, displayName: fields.displayName.trim() || undefined });
      else setExistingAccount({ ...request, displayName });
    },
  });

  return { ...form, existingAccount, sendInvite, dismissExistingAccount: () => setExistingAccount(null) };
}
