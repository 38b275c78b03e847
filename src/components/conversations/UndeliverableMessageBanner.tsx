import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Conversation } from '../../api/conversations';
import { getEcosystemsQuery } from '../../api/ecosystems';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useSendQueueStore, type QueuedMessage } from '../../stores/sendQueueStore';
import { spacing } from '../../theme';
import { QueuedMessageMenu } from '../chat/QueuedMessageMenu';
import { Banner } from '../ui';

/**
 * Offers to copy or delete, one at a time, the failed messages whose conversation the user can no longer
 * open.
 */
export function UndeliverableMessageBanner({ conversations }: { conversations: readonly Conversation[] }) {
  const { t } = useTranslation('conversations');
  const currentEcosystemId = useCurrentEcosystem().id;
  const { data: ecosystemIds } = useQuery({
    ...getEcosystemsQuery(),
    enabled: false,
    select: (ecosystems) => ecosystems.map(({ id }) => id),
  });
  const [menuClientId, setMenuClientId] = useState<string | null>(null);

  function isUndeliverable({ state, ecosystemId, conversationId }: QueuedMessage): boolean {
    if (state !== 'failed') return false;
    if (ecosystemId !== currentEcosystemId) return ecosystemIds?.includes(ecosystemId) === false;
    return !conversations.some(({ id }) => id === conversationId);
  }

  const messages = useSendQueueStore(useShallow((state) => state.messages.filter(isUndeliverable)));
  const [oldest] = messages;
  if (!oldest) return null;

  return (
    <>
      <Banner
        tone="warning"
        message={t('undeliverable.message', { count: messages.length })}
        action={{ label: t('undeliverable.show'), onPress: () => setMenuClientId(oldest.clientId) }}
        style={styles.banner}
      />
      {menuClientId && <QueuedMessageMenu clientId={menuClientId} onClose={() => setMenuClientId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm } });
