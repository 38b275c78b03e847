import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export type OptionValue = string | number | null;

export interface SelectOption<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value extends OptionValue> extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'description'
> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  /** Called right after `onClose`. */
  onChange: (value: Value) => void;
}

/** Picks one of a short list of options. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} isPadded={false}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      <Button
        label={t('actions.cancel')}
        variant="secondary"
        size="regular"
        onPress={sheetProps.onClose}
        style={styles.cancel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cancel: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
});
