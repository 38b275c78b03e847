import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSendQueueStore } from '../../stores/sendQueueStore';
import { cancelAttachment } from '../../sync/chat/sendQueue';
import { createThemedStyles, spacing } from '../../theme';
import type { LocalMedia } from '../../utils/localMedia';
import { IconButton, ProgressBar } from '../ui';

interface UploadOverlayProps {
  clientId: string;
  media: LocalMedia;
}

/** Covers an attachment until it has been uploaded. */
export function UploadOverlay({ clientId, media }: UploadOverlayProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const fraction = useSendQueueStore((state) => state.uploadProgress[media.fileName]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <IconButton
        icon="close"
        label={t('status.cancelUpload')}
        tone="onMedia"
        onPress={() => cancelAttachment(clientId, media)}
        style={styles.cancel}
      />
      {fraction !== undefined && (
        <ProgressBar fraction={fraction} label={t('status.uploading')} style={styles.progress} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  cancel: { backgroundColor: colors.scrim },
  progress: { position: 'absolute', right: spacing.md, bottom: spacing.md, left: spacing.md },
}));
