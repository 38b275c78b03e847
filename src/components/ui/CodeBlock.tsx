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
  /** Identifies the text element that holds `code`. */
  testID?: string;
}

export function CodeBlock({ code, label, copyLabel, testID }: CodeBlockProps) {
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
        variant="inverse"
        size="regular"
        onPress={() => copyText(code)}
      />
    </Surface>
  );
}
