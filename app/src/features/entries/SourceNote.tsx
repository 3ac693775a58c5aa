import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { useSourceLabel, type SourcedRecord } from './useSourceLabel';

/** Shows the source of the `record` that a sheet edits. */
export function SourceNote({ record }: { record: SourcedRecord }) {
  const { t } = useTranslation();
  const getSourceLabel = useSourceLabel();
  return (
    <Text variant="note" color="muted">
      {t('entries.origin', { source: getSourceLabel(record) })}
    </Text>
  );
}
