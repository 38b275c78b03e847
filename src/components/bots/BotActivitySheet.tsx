import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { BotActivity } from '../../api/bots';
import { Button, Divider, Sheet } from '../ui';
import { BotActivityRow } from './BotActivityRow';

interface BotActivitySheetProps {
  activities: readonly BotActivity[];
  onClose: () => void;
}

export function BotActivitySheet({ activities, onClose }: BotActivitySheetProps) {
  const { t } = useTranslation(['bots', 'common']);

  return (
    <Sheet isVisible onClose={onClose} title={t('activity.title')} description={t('activity.hint')}>
      {activities.map((activity) => (
        <Fragment key={activity.id}>
          <Divider />
          <BotActivityRow activity={activity} showsDetails />
        </Fragment>
      ))}
      <Button label={t('common:actions.close')} variant="secondary" size="regular" onPress={onClose} />
    </Sheet>
  );
}
