import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { copyText } from './copyText';
import { SectionLabel } from './SectionLabel';
import { Surface } from './Surface';
import { Text } from './Text';

interface CodeBlockProps {
  code: string;
  label?: string;
  copyLabel?: string;
  copyVariant?: 'inverse' | 'secondary';
  /** Identifies the text element that holds `code`. */
  testID?: string;
}

export function CodeBlock({ code, label, copyLabel, copyVariant = 'inverse', testID }: CodeBlockProps) {
  const { t } = useTranslation('ui');
  return (
    <Surface>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <Text variant="code" selectable testID={testID}>
        {code}
      </Text>
      <Button
        label={copyLabel ?? t('clipboard.copy')}
        icon="copy-outline"
        variant={copyVariant}
        size="regular"
        onPress={() => copyText(code)}
      />
    </Surface>
  );
}
