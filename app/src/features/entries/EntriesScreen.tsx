import { FlashList } from '@shopify/flash-list';
import { useSuspenseInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../data/engine';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Divider } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { AddButton } from './AddButton';
import type { EntryList } from './entryList';
import { SUBJECTS } from './subjects';

const PAGE_SIZE = 100;

/** `header` stays above the rows, as a table's does. */
export function EntriesScreen<Entry extends { id: string }>({
  list: { subject, name, read, Row },
  header,
  addSheet,
}: {
  list: EntryList<Entry>;
  header?: ReactNode;
  addSheet?: ReactElement;
}) {
  const { t } = useTranslation();
  const engine = useEngine();
  const insets = useSafeAreaInsets();
  const { data, hasNextPage, fetchNextPage } = useSuspenseInfiniteQuery({
    queryKey: [subject, name, 'allEntries'],
    queryFn: ({ pageParam: offset }) => read(engine, { offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
  });
  const entries = data.pages.flat();

  return (
    <Screen
      title={t('entries.all')}
      overline={t(`${subject}.title`)}
      scroll={entries.length === 0}
      footer={addSheet && <AddButton label={t(`${subject}.add`)} sheet={addSheet} />}
    >
      {entries.length === 0 ? (
        <EmptyState
          {...SUBJECTS[subject]}
          title={t('entries.none')}
          message={t('entries.noneMessage')}
        />
      ) : (
        <Card
          style={[styles.card, !addSheet && { marginBottom: Math.max(insets.bottom, space.lg) }]}
        >
          {header}
          <FlashList
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <Row entry={item} />}
            ItemSeparatorComponent={Divider}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReachedThreshold={3}
            onEndReached={() => {
              if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
            }}
            contentContainerStyle={styles.rows}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: space.lg, padding: 0, gap: 0, overflow: 'hidden' },
  rows: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
