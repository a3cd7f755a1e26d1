import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { parisDateOf } from '#domain/dates';
import { Button } from '#src/components/basics/Button';
import { SectionTitle } from '#src/components/basics/Section';
import { dataOf, PendingState, StaleNotice, useRefreshOnReturn } from '#src/components/page/QueryState';
import { usePageColumn } from '#src/components/page/Screen';
import { usePullToRefresh } from '#src/components/page/usePullToRefresh';
import { space, useIsWide } from '#src/components/theme';

/** @import { ReactElement, ReactNode } from 'react' */
/** @import { ScrollViewProps } from 'react-native' */
/** @import { Query } from '#src/components/page/QueryState' */

/**
 * @template Item
 * @typedef {{ pages: { items: Item[] }[] } | { items: Item[] }} ListData
 */

/**
 * @template Item
 * @typedef {object} ListProps
 * @property {Query<ListData<Item>> & { hasNextPage?: boolean, isFetchingNextPage?: boolean, fetchNextPage?: () => unknown }} [query]
 * @property {Item[]} [items] Shown in place of the query's own: filtered, sorted, or not from a query at all.
 * @property {(item: Item) => string} [keyOf] By default, the item's `id`.
 * @property {(item: Item) => string} [sectionOf] A title, drawn wherever it differs from the previous item's.
 * @property {ReactNode} [header] Scrolls with the list, and stays through its loading and empty states.
 * @property {ReactNode} [footer]
 * @property {ReactNode} [empty]
 */

/**
 * Every item loaded so far, from a paged query or a plain one.
 * @template Item
 * @param {ListData<Item> | undefined} data
 * @returns {Item[]}
 */
export function itemsOf(data) {
  if (!data) return [];
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

/** Without it, a FlatList draws every cell again whenever it is drawn. Its types leave this prop out. */
export const KEEP_CELLS = { strictMode: true };

export const idOf = (/** @type {unknown} */ item) => /** @type {{ id: string }} */ (item).id;

/**
 * Memoised, because the list draws all its cells again at each refresh and each time that scrolling brings in a few
 * more. A new `day` redraws it, since a row may say that something is overdue or past.
 */
const Cell = memo(
  /**
   * @param {{
   *   item: unknown, previous: unknown, draw: (item: any) => ReactElement, sectionOf?: (item: any) => string, day: string,
   * }} props
   */
  function Entry({ item, previous, draw, sectionOf }) {
    useTranslation();
    const section = sectionOf?.(item);
    const startsSection = !!section && (!previous || section !== sectionOf?.(previous));
    return (
      <>
        {startsSection && <SectionTitle title={section} isSpaced={!!previous} />}
        {draw(item)}
      </>
    );
  },
);

/**
 * A virtualised list with all its states, which loads more as it nears its end. It fills a `<Screen scrolls={false}>`.
 * While `renderItem` and `sectionOf` stay the same functions, a row is drawn again only if its item or the language changes.
 * @template Item
 * @param {ListProps<Item> & { renderItem: (item: Item) => ReactElement, scrolling?: ScrollViewProps }} props
 */
export function PagedList({ query, items, renderItem, keyOf = idOf, sectionOf, header, footer, empty, scrolling }) {
  const { t } = useTranslation();
  const column = usePageColumn();
  const refreshControl = usePullToRefresh(query?.isUninitialized ? undefined : query?.refetch);
  useRefreshOnReturn(query);
  const data = query && dataOf(query);
  const shown = useMemo(() => items ?? itemsOf(data), [items, data]);
  // About what fits under a page's heading. The rest follows once that is on screen.
  const rowsAtOnce = useIsWide() ? 14 : 5;
  const day = parisDateOf(new Date());
  const renderCell = useCallback(
    (/** @type {{ item: Item, index: number }} */ { item, index }) => (
      <Cell item={item} previous={shown[index - 1]} draw={renderItem} sectionOf={sectionOf} day={day} />
    ),
    [shown, renderItem, sectionOf, day],
  );
  const loadMore = () => query?.fetchNextPage?.();

  return (
    <FlatList
      tabIndex={0}
      data={shown}
      keyExtractor={keyOf}
      renderItem={renderCell}
      ListHeaderComponent={
        <View style={[styles.stack, !!header && styles.header]}>
          {query && data && <StaleNotice query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={<View>{query && !data ? <PendingState query={query} /> : empty}</View>}
      ListFooterComponent={
        <View style={[styles.stack, styles.footer]}>
          {query?.hasNextPage && (
            <Button variant="quiet" label={t('common.showMore')} isBusy={query.isFetchingNextPage} onPress={loadMore} />
          )}
          {footer}
        </View>
      }
      onEndReached={() => query?.hasNextPage && !query.isFetching && !query.error && loadMore()}
      initialNumToRender={rowsAtOnce}
      maxToRenderPerBatch={rowsAtOnce}
      windowSize={3}
      {...KEEP_CELLS}
      {...scrolling}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs },
  stack: { gap: space.l },
  header: { paddingBottom: space.l },
  footer: { paddingTop: space.l, paddingBottom: space.xxl },
});
