import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/config/theme';

import { Notice } from './Notice';
import { QueryView, type Loadable } from './QueryView';
import { LoadingState } from './ScreenStates';

/** The part of a TanStack infinite query that the list uses. */
interface Pages<Item> extends Loadable<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
}

interface PagedListProps<Item> {
  query: Pages<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, and stays while it is loading or empty. */
  header?: ReactElement;
  empty: ReactElement;
}

export function PagedList<Item>({ query, keyOf, renderItem, header, empty }: PagedListProps<Item>) {
  const { t } = useTranslation('common');
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadMore() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <LoadingState />;
    if (!query.isFetchNextPageError) return null;
    const retry = { label: t('retry'), onPress: loadMore };
    return <Notice tone="danger" message={t('states.moreNotLoaded')} action={retry} />;
  }

  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={loadMore}
      // Newest comes first, and a new first item must not land above the visible part.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { padding: space.gutter },
  header: { paddingBottom: space.lg },
  footer: { paddingTop: space.md },
  gap: { height: space.md },
});
