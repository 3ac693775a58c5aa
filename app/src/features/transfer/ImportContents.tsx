import { sum } from '@abt/core';
import type { ImportPreview } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { ToggleRow } from '../../ui/Toggle';
import { KindRow } from './KindRow';
import { SkippedList } from './SkippedList';
import { useCounted } from './useCounted';

const VERDICTS = ['new', 'completed', 'known', 'deleted'] as const;

interface Props {
  preview: ImportPreview;
  bringsBack: boolean;
  onBringBack: (bringsBack: boolean) => void;
}

export function ImportContents({ preview, bringsBack, onBringBack }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const { apps, fileName, found } = preview;
  const deleted = sum(found.map((each) => each.deleted));
  const hasNews = found.some((each) => each.new + each.completed + each.deleted > 0);

  return (
    <>
      <Card gap="xs">
        <Text role="heading" variant="heading">
          {apps.join(', ') || t('transfer.table')}
        </Text>
        <Text variant="note" color="muted">
          {fileName}
        </Text>
      </Card>
      {found.length === 0 ? (
        <Notice kind="attention" message={t('transfer.nothingFound')} />
      ) : (
        <>
          {!hasNews && <Notice message={t('transfer.nothingNew')} />}
          <List>
            {found.map(({ kind, dates, ...counts }) => (
              <KindRow key={kind} kind={kind} detail={format.range(dates)}>
                <Text variant="noteStrong">
                  {format.facts(
                    ...VERDICTS.map(
                      (verdict) =>
                        counts[verdict] > 0 &&
                        t(`transfer.verdicts.${verdict}`, counted(counts[verdict])),
                    ),
                  )}
                </Text>
              </KindRow>
            ))}
            {deleted > 0 && (
              <ToggleRow
                label={t('transfer.bringBack', counted(deleted))}
                value={bringsBack}
                onChange={onBringBack}
              />
            )}
          </List>
        </>
      )}
      <SkippedList {...preview} />
    </>
  );
}
