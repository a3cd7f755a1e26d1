import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { KEEP_CELLS } from '#src/components/lists/PagedList';
import { PendingState } from '#src/components/page/QueryState';
import { usePageColumn } from '#src/components/page/Screen';
import { space } from '#src/components/theme';
import { Report } from './Report';
import { ThreadEntry } from './ThreadEntry';
import { useMarkThreadRead } from './useMarkThreadRead';
import { useThreadEntries } from './useThreadEntries';

/** @import { NativeScrollEvent, NativeSyntheticEvent } from 'react-native' */
/** @import { Entry } from './useThreadEntries' */

const NEAR_END = 80;

const renderEntry = (/** @type {{ item: Entry }} */ { item }) => <ThreadEntry entry={item} />;

/**
 * Opens on the last message and follows new ones, unless the reader has scrolled back.
 * @param {{ incident: import('#domain/schemas/incidents').Incident, header: import('react').ReactNode }} props
 */
export function Thread({ incident, header }) {
  const { t } = useTranslation();
  const { entries, stored } = useThreadEntries(incident.id);
  useMarkThreadRead(incident, entries);
  const list = useRef(/** @type {FlatList<Entry> | null} */ (null));
  const view = useRef({ offset: 0, contentHeight: 0, isFollowing: true, lastId: '' });

  /** @param {NativeSyntheticEvent<NativeScrollEvent>} event */
  function noteScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
    if (isNearEnd || contentOffset.y < view.current.offset) view.current.isFollowing = isNearEnd;
    view.current.offset = contentOffset.y;
  }

  function follow() {
    const last = entries.at(-1);
    if (!last) return;
    const hasJustWritten = !('sentAt' in last) && last.id !== view.current.lastId;
    view.current.lastId = last.id;
    if (view.current.isFollowing || hasJustWritten) {
      list.current?.scrollToOffset({ offset: view.current.contentHeight, animated: false });
    }
  }

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      role="log"
      aria-label={t('incidents.thread.title')}
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={30}
      maxToRenderPerBatch={30}
      {...KEEP_CELLS}
      onScroll={noteScroll}
      scrollEventThrottle={100}
      onLayout={follow}
      onContentSizeChange={(_width, height) => {
        view.current.contentHeight = height;
        follow();
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[usePageColumn(), styles.content]}
      ListHeaderComponent={
        <Group gap="l">
          {header}
          <Report incident={incident} />
          <SectionTitle title={t('incidents.thread.title')} />
          {stored.hasNextPage && (
            <Button
              variant="quiet"
              label={t('incidents.thread.showEarlier')}
              isBusy={stored.isFetchingNextPage}
              onPress={stored.fetchNextPage}
            />
          )}
        </Group>
      }
      ListEmptyComponent={
        stored.currentData ? (
          <Text color="secondary" style={styles.empty}>
            {t('incidents.thread.empty')}
          </Text>
        ) : (
          <PendingState query={stored} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.l },
  empty: { marginTop: space.m },
});
