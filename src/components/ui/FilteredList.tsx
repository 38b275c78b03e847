import type { Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

function renderKeyboardAwareScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} />;
}

/** A list under a search field. Its last rows can scroll above the keyboard, and a drag closes the keyboard. */
export function FilteredList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      renderScrollComponent={renderKeyboardAwareScrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
