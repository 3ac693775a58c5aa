import { FlashList } from '@shopify/flash-list';
import { useSuspenseInfiniteQuery } from '@tanstack/react-query';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../data/engine';
import { useToday } from '../../data/today';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { CalendarSheet } from '../../ui/form/CalendarSheet';
import { Divider } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { EmptySubject } from './EmptySubject';
import type { EntryList } from './entryList';
import { MaxDateBar } from './MaxDateBar';
import { SUBJECTS } from './subjects';
import { useTableStart } from './useTableStart';

const PAGE_SIZE = 100;
/** FlashList's default on phones. It bounds the number of rows that one render can update. */
const DRAW_DISTANCE = 250;

/** `header` stays above the rows, as a table's does. */
export function EntriesScreen<Entry extends { id: string }>({
  list: { subject, name, read, Row },
  overline,
  header,
  addSheet,
}: {
  list: EntryList<Entry>;
  /** Defaults to the subject's title. */
  overline?: string;
  header?: ReactNode;
  addSheet?: ReactElement;
}) {
  const { t } = useTranslation();
  const engine = useEngine();
  const insets = useSafeAreaInsets();
  const openSheet = useOpenSheet();
  const today = useToday();
  const { maxDate, jumpCount, goToDate } = useTableStart();
  const { data, hasNextPage, fetchNextPage } = useSuspenseInfiniteQuery({
    queryKey: [subject, name, 'allEntries', maxDate],
    queryFn: ({ pageParam: offset }) => read(engine, { maxDate, offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
  });
  const entries = useMemo(() => data.pages.flat(), [data]);
  // A new `renderItem` would render every mounted row again whenever a page arrives.
  const renderItem = useCallback(({ item }: { item: Entry }) => <Row entry={item} />, [Row]);

  const openCalendar = () =>
    openSheet(
      <CalendarSheet title={t('entries.goToDate')} date={maxDate ?? today} onPick={goToDate} />,
    );
  const openAddSheet = (sheet: ReactElement) => {
    // A new entry is dated now, so `maxDate` or the scroll offset would hide it.
    goToDate(today);
    openSheet(sheet);
  };
  const maxDateBar = maxDate !== undefined && (
    <MaxDateBar maxDate={maxDate} onShowLatest={() => goToDate(today)} />
  );
  const isDiaryEmpty = entries.length === 0 && maxDate === undefined;

  return (
    <Screen
      title={t('entries.all')}
      overline={overline ?? t(`${subject}.title`)}
      actions={
        !isDiaryEmpty && (
          <IconButton glyph={CalendarSearch} label={t('entries.goToDate')} onPress={openCalendar} />
        )
      }
      scroll={entries.length === 0}
      footer={
        addSheet && (
          <Button glyph={Plus} label={t(`${subject}.add`)} onPress={() => openAddSheet(addSheet)} />
        )
      }
    >
      {isDiaryEmpty && (
        <EmptySubject
          subject={subject}
          title={t('entries.none')}
          message={t('entries.noneMessage')}
        />
      )}
      {!isDiaryEmpty && entries.length === 0 && (
        <>
          {maxDateBar}
          <EmptyState
            {...SUBJECTS[subject]}
            title={t('entries.none')}
            message={t('entries.noneUpTo')}
          />
        </>
      )}
      {entries.length > 0 && (
        <Stack
          fill
          gap="gap"
          style={[styles.table, !addSheet && { marginBottom: Math.max(insets.bottom, space.lg) }]}
        >
          {maxDateBar}
          <Card style={styles.card}>
            {header}
            <FlashList
              key={jumpCount}
              data={entries}
              keyExtractor={({ id }) => id}
              renderItem={renderItem}
              drawDistance={DRAW_DISTANCE}
              ItemSeparatorComponent={Divider}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReachedThreshold={5}
              onEndReached={() => {
                if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
              }}
              contentContainerStyle={styles.rows}
            />
          </Card>
        </Stack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: space.lg },
  card: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  rows: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
