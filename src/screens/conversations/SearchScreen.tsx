import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '../../api/conversations';
import { SearchResults } from '../../components/conversations/SearchResults';
import { AppScreen } from '../../components/layout/AppScreen';
import { IconButton, SearchField } from '../../components/ui';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles, sizes, spacing } from '../../theme';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation(['conversations', 'common']);
  const styles = useStyles();
  const ecosystem = useCurrentEcosystem();
  const [typedText, setTypedText] = useState('');

  const header = (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common:actions.back')} onPress={() => navigation.goBack()} />
      <SearchField
        label={t('search.label', { ecosystem: ecosystem.name })}
        value={typedText}
        onChangeText={setTypedText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        style={styles.field}
      />
    </View>
  );

  return (
    <AppScreen header={header}>
      <SearchResults typedText={typedText} />
    </AppScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  field: { flex: 1 },
}));
