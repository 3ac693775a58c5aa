import { useTranslation } from 'react-i18next';
import { useEngineQuery } from '../../data/engine';
import { List, ListRow } from '../../ui/List';
import type { EntryList } from './entryList';

export function LatestEntries<Entry extends { id: string }>({
  list: { subject, read, Row },
  onShowAll,
}: {
  list: EntryList<Entry>;
  onShowAll: () => void;
}) {
  const { t } = useTranslation();
  const entries = useEngineQuery([subject, 'latestEntries'], (engine) =>
    read(engine, { offset: 0, limit: 3 }),
  );
  if (entries.length === 0) return null;
  return (
    <List title={t('entries.latest')}>
      {entries.map((entry) => (
        <Row key={entry.id} entry={entry} />
      ))}
      <ListRow title={t('entries.showAll')} titleColor="accent" onPress={onShowAll} />
    </List>
  );
}
