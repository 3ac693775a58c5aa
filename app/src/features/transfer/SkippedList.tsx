import { sum } from '@abt/core';
import type { ImportPreview, Skipped } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { List, ListRow } from '../../ui/List';

const MAX_ROWS = 30;
const MAX_RUNS = 20;

/** Such as "4, 9–12". */
function runsOf({ lines, count }: Skipped): string {
  const starts = lines.filter((line, index) => line - (lines[index - 1] ?? -1) > 1);
  const ends = lines.filter((line, index) => (lines[index + 1] ?? Infinity) - line > 1);
  const runs = ends.map((end, index) => [...new Set([starts[index], end])].join('–'));
  const hasMore = count > lines.length || runs.length > MAX_RUNS;
  return runs.slice(0, MAX_RUNS).join(', ') + (hasMore ? ' …' : '');
}

export function SkippedList({ fileName, skipped, unreadColumns }: ImportPreview) {
  const { t } = useTranslation();
  const format = useFormat();
  if (skipped.length + unreadColumns.length === 0) return null;

  function placeOf(group: Skipped) {
    const { file, reason, count } = group;
    const place = t(/\.json$/i.test(file) ? 'transfer.items' : 'transfer.lines', {
      count,
      lines: runsOf(group),
    });
    return format.facts(file !== fileName && file, reason !== 'unknownFile' && place);
  }

  const further = sum(skipped.slice(MAX_ROWS).map(({ count }) => count));
  return (
    <List title={t('transfer.skipped')}>
      {skipped.slice(0, MAX_ROWS).map((group) => (
        <ListRow
          key={group.reason + group.file}
          title={t(`transfer.skipReasons.${group.reason}`)}
          detail={placeOf(group)}
          trailing={`${format.number(group.count)}×`}
        />
      ))}
      {further > 0 && (
        <ListRow title={t('transfer.moreSkipped')} trailing={format.number(further)} />
      )}
      {unreadColumns.length > 0 && (
        <ListRow
          title={t('transfer.unreadColumns')}
          detail={unreadColumns.slice(0, MAX_ROWS).join(', ')}
          trailing={format.number(unreadColumns.length)}
        />
      )}
    </List>
  );
}
