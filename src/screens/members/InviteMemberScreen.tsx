import { useState } from 'react';

import type { IssuedCode } from '../../api/members';
import { InviteCodeView } from '../../components/members/InviteCodeView';
import { InviteForm } from '../../components/members/InviteForm';
import type { ScreenProps } from '../../navigation/routes';

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>) {
  const [code, setCode] = useState<IssuedCode | null>(null);
  const goBack = () => navigation.goBack();

  if (code) return <InviteCodeView code={code} onDone={goBack} />;
  return <InviteForm onAccountCreated={setCode} onAccountAdded={goBack} />;
}
