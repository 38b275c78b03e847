import { useTranslation } from 'react-i18next';

import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useMembers } from '../../hooks/session/useMembers';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Avatar, Field, ListRow, Surface } from '../ui';

export function AssigneeField({ assigneeId }: { assigneeId: string }) {
  const { t } = useTranslation('workflows');
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const member = useMembers(useCurrentEcosystem().id).data?.find(({ userId }) => userId === assigneeId);
  const isUser = assigneeId === user.id;
  const name = isUser ? user.displayName : (member?.displayName ?? t('record.nobody'));
  const title = isUser ? t('newRun.you', { name }) : name;

  return (
    <Field label={t('newRun.assignee')}>
      <Surface isPadded={false}>
        <ListRow
          title={title}
          accessibilityLabel={`${t('newRun.assignee')}, ${title}`}
          leading={<Avatar name={name} size="sm" />}
          onPress={() => navigation.navigate('ChooseAssignee', { assigneeId })}
        />
      </Surface>
    </Field>
  );
}
