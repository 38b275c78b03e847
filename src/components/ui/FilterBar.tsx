import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SearchField } from './SearchField';

interface FilterBarProps {
  searchLabel: string;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  /** FilterChips, shown in one row that scrolls. */
  children?: ReactNode;
}

/** The search field and filters above a FilteredList. */
export function FilterBar({ searchLabel, searchText, onSearchTextChange, children }: FilterBarProps) {
  return (
    <View>
      <SearchField
        label={searchLabel}
        value={searchText}
        onChangeText={onSearchTextChange}
        style={styles.search}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
