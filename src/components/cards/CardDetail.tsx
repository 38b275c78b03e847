import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { CardWithAccess, HistoryRange } from '../../api/cards';
import { CardActionBar } from './CardActionBar';
import { FieldPanels } from './FieldPanels';
import { RecentActions } from './RecentActions';
import { AppScreen } from '../layout/AppScreen';
import { getTileAspectRatio } from '../media/getAspectRatio';
import { MediaTile } from '../media/MediaTile';
import { Banner, BottomBar, EmptyState, ScreenScrollView, SegmentedControl, Text } from '../ui';
import { useCardActions } from '../../hooks/cards/useCardActions';
import { useLiveness } from '../../hooks/cards/useLiveness';
import { useNow } from '../../hooks/useNow';
import { maxFontScales, radii, spacing } from '../../theme';
import { isChartable } from '../../utils/cards/fields';
import { useFormatter } from '../../utils/formatter';

interface CardDetailProps {
  card: CardWithAccess;
}

const RANGES = ['1h', '8h', '24h', '7d'] as const;
/** Estimates of whether the header cuts off the title, which the page then repeats. */
const HEADER_CHARACTER_WIDTH = 11;
const HEADER_BUTTONS_WIDTH = 112;
/** Six long actions with their results must not cover the values. */
const MAX_FOOTER_HEIGHT_FRACTION = 0.35;

export function CardDetail({ card }: CardDetailProps) {
  const { t } = useTranslation('cards');
  const { formatAgo } = useFormatter();
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const nowMs = useNow();
  const liveness = useLiveness(card, nowMs);
  const actionsState = useCardActions(card, liveness === 'botRevoked', nowMs);
  const [range, setRange] = useState<HistoryRange>('1h');

  const age = formatAgo(card.updatedAt, nowMs);
  const isInterrupted = liveness === 'botOffline' || liveness === 'machineSilent' || liveness === 'stale';
  const isExplained = isInterrupted || liveness === 'waiting' || liveness === 'botRevoked';
  const subtitle = liveness === 'static' ? t('updated', { age }) : t(`liveness.${liveness}`);
  const fitsHeader =
    card.title.length * HEADER_CHARACTER_WIDTH * Math.min(fontScale, maxFontScales.fixed) <=
    windowWidth - HEADER_BUTTONS_WIDTH;
  const hasHiddenActions =
    liveness !== 'botRevoked' && card.actions.length > 0 && actionsState.actions.length === 0;

  const footer = actionsState.actions.length > 0 && (
    <BottomBar>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: windowHeight * MAX_FOOTER_HEIGHT_FRACTION }}
      >
        <CardActionBar state={actionsState} botName={card.botName} nowMs={nowMs} size="large" />
      </ScrollView>
    </BottomBar>
  );

  return (
    <AppScreen
      title={card.title}
      subtitle={liveness === 'live' ? t('liveUpdated', { age }) : subtitle}
      footer={footer}
    >
      {card.botId !== null && card.fields.some(isChartable) && (
        <SegmentedControl
          label={t('chart.range')}
          options={RANGES.map((value) => ({ value, label: t(`chart.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
          style={styles.ranges}
        />
      )}
      <ScreenScrollView contentContainerStyle={styles.content}>
        {!fitsHeader && <Text variant="heading">{card.title}</Text>}
        {isExplained && (
          <Banner
            tone={isInterrupted ? 'warning' : 'neutral'}
            message={t(`explanation.${liveness}`, { botName: card.botName })}
          />
        )}
        {card.fields.length > 0 && <FieldPanels card={card} range={range} nowMs={nowMs} />}
        {card.media && (
          <MediaTile
            media={card.media}
            style={{ aspectRatio: getTileAspectRatio(card.media), borderRadius: radii.card }}
          />
        )}
        {hasHiddenActions && (
          <Banner
            icon="lock-closed-outline"
            message={t(card.canRunActions ? 'action.needsRole' : 'action.needsChat')}
          />
        )}
        {card.actions.length > 0 && <RecentActions state={actionsState} nowMs={nowMs} />}
        {card.fields.length === 0 && card.actions.length === 0 && !card.media && (
          <EmptyState icon="speedometer-outline" title={t('empty')} />
        )}
      </ScreenScrollView>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  ranges: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.xs },
  content: { paddingTop: spacing.sm },
});
