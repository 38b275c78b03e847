import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { maxFontScales, spacing } from '../../theme';
import { Text, Wordmark } from '../ui';

/** Below this height, the large mark would push the Sign in button or its error off the screen. */
const MIN_HEIGHT_FOR_LARGE_MARK = 720;
/** The height that the form gains per unit of font scale. */
const FORM_TEXT_HEIGHT = 200;

export function SignInBrand() {
  const { t } = useTranslation('entry');
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_HEIGHT_FOR_LARGE_MARK + FORM_TEXT_HEIGHT * (fontScale - 1);
  if (isCompact) return <Wordmark />;

  return (
    <View style={styles.brand}>
      <Wordmark layout="stacked" />
      <Text tone="secondary" align="center" maxFontSizeMultiplier={maxFontScales.fixed}>
        {t('signIn.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { gap: spacing.sm, marginBottom: spacing.lg },
});
