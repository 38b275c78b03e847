import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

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
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} isPadded={false}>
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
