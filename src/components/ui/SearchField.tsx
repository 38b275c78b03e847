import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useFieldInput } from './useFieldInput';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const { boxStyle, inputStyle, textInputProps } = useFieldInput(inputProps);

  return (
    <View style={[boxStyle, styles.box, style]}>
      <Icon name="search-outline" tone="tertiary" style={styles.icon} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"

        {...textInputProps}

        style={[inputStyle, styles.input]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('field.clear')}
          iconSize="md"
          tone="tertiary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.pill },
  icon: { marginLeft: spacing.lg },
  input: { paddingHorizontal: spacing.sm },
});
