import { Text, type TextProps } from './Text';

export function SectionLabel(textProps: Omit<TextProps, 'variant'>) {
  return <Text role="heading" variant="label" tone="tertiary" {...textProps} />;
}
