import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { createThemedStyles, opacities, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { MenuSheet, type MenuItem } from './MenuSheet';
import { Surface } from './Surface';

interface ReorderableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item in the handle's accessibility label and in its menu. */
  getLabel: (item: Item) => string;
  /** The card's content to the left of the handle, usually a ListRow. */
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** Further entries for the handle's menu, such as Delete. */
  getMenuItems?: (item: Item) => MenuItem[];
  header?: ReactElement;
  footer?: ReactElement;
}

const DRAG_DELAY_MS = 180;
/**
 * Must exceed the distance at which a phone starts to scroll (8 to 10 points), or the drag gesture blocks that.
 * Must stay below 15, at which the list's own gesture handler cancels a drag in a browser.
 */
const DRAG_ACTIVATION_DISTANCE = 12;

/**
 * A screen's scrolling list of cards. Holding a handle drags its card; tapping it offers Move up and Move
 * down.
 */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  getMenuItems,
  header,
  footer,
}: ReorderableListProps<Item>) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const [menuItemKey, setMenuItemKey] = useState<string | null>(null);
  const selectedItem = items.find((item) => getKey(item) === menuItemKey);

  function buildMenuItems(item: Item): MenuItem[] {
    const index = items.indexOf(item);
    const otherItems = items.filter((other) => other !== item);
    const moveTo = (targetIndex: number) =>
      onReorder([...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)]);

    return [
      {
        label: t('reorder.moveUp'),
        icon: 'arrow-up',
        isDisabled: index === 0,
        onPress: () => moveTo(index - 1),
      },
      {
        label: t('reorder.moveDown'),
        icon: 'arrow-down',
        isDisabled: index === items.length - 1,
        onPress: () => moveTo(index + 1),
      },
      ...(getMenuItems?.(item) ?? []),
    ];
  }

  function renderCard({ item, drag, isActive }: RenderItemParams<Item>) {
    return (
      <View style={styles.cell}>
        <Surface isPadded={false} style={[styles.card, isActive && styles.activeCard]}>
          <View style={styles.cardContent}>{renderItem(item, items.indexOf(item))}</View>
          <Pressable
            role="button"
            aria-label={t('reorder.handle', { name: getLabel(item) })}
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={drag}
            onPress={() => setMenuItemKey(getKey(item))}
            style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
          >
            <Icon name="reorder-two" size="lg" />
          </Pressable>
        </Surface>
      </View>
    );
  }

  return (
    <>
      <DraggableFlatList
        data={items}
        keyExtractor={getKey}
        renderItem={renderCard}
        onDragEnd={({ data, from, to }) => from !== to && onReorder(data)}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        containerStyle={styles.list}
        contentContainerStyle={styles.listContent}
      />
      {selectedItem !== undefined && (
        <MenuSheet
          isVisible
          title={getLabel(selectedItem)}
          items={buildMenuItems(selectedItem)}
          onClose={() => setMenuItemKey(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1 },
  listContent: { padding: spacing.gutter },
  cell: { paddingBottom: spacing.sm },
  card: { flexDirection: 'row' },
  activeCard: { borderColor: colors.accent, boxShadow: `0 6px 16px ${colors.shadow}` },
  cardContent: { flex: 1 },
  handle: { alignItems: 'center', justifyContent: 'center', width: sizes.row, minHeight: sizes.row },
  pressed: { opacity: opacities.pressed },
}));
