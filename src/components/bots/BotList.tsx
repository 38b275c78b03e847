import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bot } from '../../api/bots';
import { matchesSearch } from '../../utils/textSearch';
import { EmptyState, FilterBar, FilteredList } from '../ui';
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
  const matchingBots = bots
    .filter(({ name, description }) => matchesSearch(`${name} ${description}`, searchText))
    .sort(compareBots);

  if (bots.length === 0) {
    return <EmptyState icon="hardware-chip-outline" title={t('list.empty')} message={t('list.emptyHint')} />;
  }
  return (
    <>
      {bots.length >= MIN_BOT_COUNT_FOR_SEARCH && (
        <FilterBar
          searchLabel={t('list.search')}
          searchText={searchText}
          onSearchTextChange={setSearchText}
        />
      )}
      {matchingBots.length === 0 ? (
        <EmptyState icon="search-outline" title={t('list.noMatch')} message={t('list.noMatchHint')} />
      ) : (
        <FilteredList
          data={matchingBots}
          keyExtractor={(bot) => bot.id}
          renderItem={({ item }) => <BotRow bot={item} isAppOffline={isAppOffline} onOpen={onOpen} />}
        />
      )}
    </>
  );
}
