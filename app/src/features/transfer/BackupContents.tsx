import type { BackupPreview } from '@abt/engine';
import Check from 'lucide-react-native/icons/check';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileContext } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { useCounted } from './useCounted';
import { KindRow, SHOWN_KINDS } from './KindRow';

export function BackupContents({ backup }: { backup: BackupPreview }) {
  const { madeOn, counts, heldReadingCount } = backup;
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          {t('transfer.backupOf', { date: format.date(madeOn, 'dayMonthYear') })}
        </Text>
        <Status glyph={Check} tone="green" label={t('transfer.backupIntact')} />
      </Card>
      <List>
        {SHOWN_KINDS.map((kind) => (
          <KindRow key={kind} kind={kind} trailing={format.number(counts[kind] ?? 0)} />
        ))}
      </List>
      {heldReadingCount > 0 && (
        <Notice message={t('transfer.heldReadings', counted(heldReadingCount))} />
      )}
      {use(ProfileContext) && <Notice message={t('transfer.mergeMessage')} />}
    </>
  );
}
