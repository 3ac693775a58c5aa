import { HEALTH_TYPES, type HealthType } from '@abt/engine';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { IconBadge } from '../../ui/Icon';
import { List, ListRow, SectionTitle } from '../../ui/List';
import { ToggleRow } from '../../ui/Toggle';
import { ImportCard } from './ImportCard';
import { useStoreStatus } from './queries';
import { RefusalNotice, StoreHints, UnavailableNotice } from './StoreNotices';

export function HealthStoreSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useStoreStatus();
  const title = <SectionTitle>{t(`healthStore.name.${status.name}`)}</SectionTitle>;
  const disable = useCommand(({ healthStore }, type: HealthType) => healthStore.disable(type));
  const enable = useCommand(async ({ healthStore, reminders }, types: readonly HealthType[]) => {
    const enabled = await healthStore.enable(types);
    // A critical reading that arrives in the background can only warn by a notification.
    if (enabled.includes('pressure')) await reminders.askPermission();
  });

  function detailOf(type: HealthType) {
    if (status.empty.includes(type)) return t('healthStore.nothingFound');
    if (type !== 'bodyFat' || status.skippedFat === 0) return undefined;
    return t('healthStore.skippedFat', { count: status.skippedFat });
  }

  if (status.availability !== 'available') {
    return (
      <>
        {title}
        <UnavailableNotice status={status} />
      </>
    );
  }
  return (
    <>
      {title}
      <ImportCard
        status={status}
        isConnecting={enable.isPending}
        onConnect={() => enable.mutate(HEALTH_TYPES)}
      />
      <RefusalNotice status={status} />
      <List>
        {HEALTH_TYPES.map((type) => (
          <ToggleRow
            key={type}
            label={t(`healthStore.type.${type}`)}
            detail={status.refused.includes(type) ? t('healthStore.notAllowed') : detailOf(type)}
            value={status.enabled.includes(type)}
            onChange={(isOn) => (isOn ? enable.mutate([type]) : disable.mutate(type))}
          />
        ))}
      </List>
      <StoreHints status={status} />
      {status.watches.length > 0 && (
        <List title={t('healthStore.watches')}>
          {status.watches.map(({ name, lastReport }) => (
            <ListRow
              key={name}
              badge={<IconBadge glyph={Watch} tone="green" />}
              title={name}
              detail={t('healthStore.lastReport', { when: format.moment(lastReport) })}
            />
          ))}
        </List>
      )}
    </>
  );
}
