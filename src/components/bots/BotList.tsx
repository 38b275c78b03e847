import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Bot } from '../../api/bots';
import { spacing } from '../../theme';
import { EmptyState, SearchField } from '../ui';
import { BotRow } from './BotRow';

const MIN_BOT_COUNT_FOR_SEARCH = 8;

interface BotListProps {
  bots: readonly Bot[];
  isAppOffline: boolean;
  onOpen: (botId: string) => void;
}

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function compareBots(first: Bot, second: Bot): number {
  const statusOrder = Number(first.status === 'revoked') - Number(second.status === 'revoked');
  return statusOrder || nameCollator.compare(first.name, second.name);
}

export function BotList({ bots, isAppOffline, onOpen }: BotListProps) {
  const { t } = useTranslation('bots');
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const matchingBots = bots
    .filter(({ name, description }) => `${name} ${description}`.toLowerCase().includes(searchTerm))
    .sort(compareBots);

  if (bots.length === 0) {
    return <EmptyState icon="hardware-chip-outline" title={t('list.empty')} message={t('list.emptyHint')} />;
  }
  return (
    <>
      {bots.length >= MIN_BOT_COUNT_FOR_SEARCH && (
        <SearchField
          label={t('list.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      {matchingBots.length === 0 ? (
        <EmptyState icon="search-outline" title={t('list.noMatch')} message={t('list.noMatchHint')} />
      ) : (
        <FlashList
          data={matchingBots}
          keyExtractor={(bot) => bot.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <BotRow bot={item} isAppOffline={isAppOffline} onOpen={onOpen} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.xs },
});
