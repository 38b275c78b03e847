import { View } from 'react-native';

import type { IconName } from './Icon';
import { ListSheet } from './ListSheet';
import { OptionRow } from './OptionRow';
import type { SheetProps } from './Sheet';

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
  return (
    <ListSheet {...sheetProps}>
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
    </ListSheet>
  );
}
