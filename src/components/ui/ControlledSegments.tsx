import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { createThemedStyles, sizes } from '../../theme';
import { Field } from './Field';
import { SegmentedControl } from './SegmentedControl';

interface ControlledSegmentsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: readonly { value: string; label: string }[];
}

/** A labelled SegmentedControl bound to a react-hook-form field. */
export function ControlledSegments<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: ControlledSegmentsProps<Values, Output>) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={String(field.value)}
        onChange={field.onChange}
        style={styles.track}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderWidth: sizes.border, borderColor: colors.border },
}));
