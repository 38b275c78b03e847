import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography } from '../../theme';
import { Icon } from './Icon';

/** An icon beside `small` text that may wrap. It is centered on the first line at every font scale. */
export function LineIcon(iconProps: ComponentProps<typeof Icon>) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.line, { minHeight: typography.small.lineHeight * fontScale }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'flex-start', justifyContent: 'center' } });
