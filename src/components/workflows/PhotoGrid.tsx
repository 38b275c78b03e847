import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { StepPhoto } from '../../utils/workflows/answers';
import { MediaTile } from '../media/MediaTile';
import { Chip, IconButton } from '../ui';

interface PhotoGridProps {
  photos: StepPhoto[];
  /** Makes the tiles larger and gives each a remove button. */
  onRemove?: (photo: StepPhoto) => void;
}

const THUMBNAIL_SIZE = 72;

export function PhotoGrid({ photos, onRemove }: PhotoGridProps) {
  const { t } = useTranslation('workflows');
  const gallery = photos.map(({ media }) => media);
  if (photos.length === 0) return null;

  return (
    <View style={[styles.grid, onRemove && styles.largeGrid]}>
      {photos.map((photo, index) => (
        <View key={index} style={onRemove ? styles.largeCell : styles.smallCell}>
          <MediaTile media={photo.media} gallery={gallery} style={styles.tile} />
          {photo.isRefused && <Chip label={t('run.photoRefused')} tone="critical" style={styles.refusal} />}
          {onRemove && (
            <IconButton
              icon="trash-outline"
              variant="raised"
              label={t('run.removePhoto', { number: index + 1 })}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  largeGrid: { justifyContent: 'space-between' },
  largeCell: { width: '48.5%' },
  smallCell: { width: THUMBNAIL_SIZE },
  tile: { width: '100%', aspectRatio: 1 },
  refusal: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
