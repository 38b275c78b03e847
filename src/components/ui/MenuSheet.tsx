import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { ListSheet } from './ListSheet';
import type { SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Called right after the menu's `onClose`, so it can open another sheet. */
  onPress: () => void;
}

interface MenuSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title' | 'description'> {
  items: readonly MenuItem[];
  /** Defaults to "Cancel". */
  closeLabel?: string;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <ListSheet {...sheetProps}>
      {items.map((item, index) => (
        <ListRow
          key={`${index} ${item.label}`}
          title={item.label}
          subtitle={item.description}
          icon={item.icon}
          tone={item.isDestructive ? 'critical' : undefined}
          isDisabled={item.isDisabled}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose();
            item.onPress();
          }}
        />
      ))}
    </ListSheet>
  );
}
