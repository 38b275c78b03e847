import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createNextPageLoader } from '../../api/pagination';
import { spacing } from '../../theme';
import { Banner } from './Banner';

interface NextPageFooterProps {
  query: UseInfiniteQueryResult;
  skeleton: ReactNode;
  errorMessage: string;
}

/** The footer of a paged list: `skeleton` while a page is left, or a retry after that page failed to load. */
export function NextPageFooter({ query, skeleton, errorMessage }: NextPageFooterProps) {
  const { t } = useTranslation();
  const loadNextPage = createNextPageLoader(query);

  if (!query.hasNextPage) return null;
  if (!query.isFetchNextPageError || query.isFetching) return skeleton;
  return (
    <Banner
      message={errorMessage}
      action={{ label: t('actions.retry'), onPress: () => void loadNextPage() }}
      style={styles.error}
    />
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: spacing.gutter, marginVertical: spacing.md } });
