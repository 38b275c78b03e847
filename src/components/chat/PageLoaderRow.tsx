import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PageLoader } from '../../hooks/chat/useTimeline';
import { sizes, spacing, useTheme } from '../../theme';
import { StatusLine } from './StatusLine';

/** Rendered at an end of the stream that has another page. */
export function PageLoaderRow({ loader }: { loader: PageLoader }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {loader.hasFailed ? (
        <StatusLine
          icon="cloud-offline-outline"
          text={t('stream.loadFailed')}
          align="center"
          onRetry={async () => loader.load()}
        />
      ) : (
        <ActivityIndicator aria-label={t('stream.loading')} color={colors.text.tertiary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.row,
    padding: spacing.gutter,
  },
});
