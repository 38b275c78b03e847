import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type OptionRole = 'radio' | 'checkbox';

interface OptionRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'hasDivider' | 'isDisabled' | 'style' | 'testID'
> {
  role?: OptionRole;
  isSelected: boolean;
  onPress: () => void;
}

const indicatorIcons: Record<OptionRole, { selected: IconName; unselected: IconName }> = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

export function OptionRow({ role = 'radio', isSelected, ...rowProps }: OptionRowProps) {
  const icons = indicatorIcons[role];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      subtitleLineCount={0}
      trailing={
        <Icon
          name={isSelected ? icons.selected : icons.unselected}
          size="lg"
          tone={isSelected ? 'accent' : 'tertiary'}
        />
      }
    />
  );
}
