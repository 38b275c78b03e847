import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Text, Wordmark } from '../ui';

/** Below this height, the large mark would push the Sign in button or its error off the screen. */
const MIN_HEIGHT_FOR_LARGE_MARK = 720;

export function SignInBrand() {
  const { t } = useTranslation('entry');
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_LARGE_MARK;
  if (isCompact) return <Wordmark />;

  return (
    <View style={styles.brand}>
      <Wordmark layout="stacked" />
      <Text tone="secondary" align="center">
        {t('signIn.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { gap: spacing.sm, marginBottom: spacing.lg },
});
