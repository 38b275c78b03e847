import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ViewableMedia } from '../../hooks/media/useMediaSource';
import { radii, spacing } from '../../theme';
import { getTileAspectRatio } from '../media/getAspectRatio';
import { MediaTile } from '../media/MediaTile';

interface AttachmentGridProps {
  attachments: readonly ViewableMedia[];
  onLongPress: () => void;
  renderOverlay?: (index: number) => ReactNode;
}

const GRID_WIDTH = 264;

/** Two tiles to a row. With an odd count the first has a row to itself. */
function getRowIndexes(count: number): number[][] {
  const pairOffset = count % 2;
  const pairs = Array.from({ length: Math.floor(count / 2) }, (_, row) => [
    pairOffset + row * 2,
    pairOffset + row * 2 + 1,
  ]);
  return pairOffset ? [[0], ...pairs] : pairs;
}

/** Its size follows from the stored dimensions alone, so nothing moves when the images arrive. */
export function AttachmentGrid({ attachments, onLongPress, renderOverlay }: AttachmentGridProps) {
  if (attachments.length === 0) return null;

  function renderTile(index: number, tileCount: number) {
    const media = attachments[index];
    if (!media) return null;
    const aspectRatio = attachments.length === 1 ? getTileAspectRatio(media) : 2 / tileCount;
    return (
      <View key={index} style={[styles.cell, { aspectRatio }]}>
        <MediaTile media={media} gallery={attachments} onLongPress={onLongPress} style={styles.tile} />
        {renderOverlay?.(index)}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {getRowIndexes(attachments.length).map((indexes) => (
        <View key={indexes[0]} style={styles.row}>
          {indexes.map((index) => renderTile(index, indexes.length))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    gap: spacing.xxs,
    width: GRID_WIDTH,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', gap: spacing.xxs },
  cell: { flex: 1 },
  tile: { flex: 1, borderRadius: 0 },
});
