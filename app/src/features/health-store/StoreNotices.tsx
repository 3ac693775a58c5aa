import type { HealthStoreStatus } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

interface Props {
  status: HealthStoreStatus;
}

function OpenStoreButton({ status: { name, availability } }: Props) {
  const { t } = useTranslation();
  const open = useCommand(({ healthStore }) => healthStore.openSettings());
  const label = t(availability === 'available' ? 'healthStore.open' : 'healthStore.install', {
    store: t(`healthStore.name.${name}`),
  });
  return <Button small label={label} onPress={open.mutate} />;
}

export function UnavailableNotice({ status }: Props) {
  const { t } = useTranslation();
  const store = t(`healthStore.name.${status.name}`);
  if (status.availability === 'unsupported') {
    return <Notice message={t('healthStore.unsupported', { store })} />;
  }
  return (
    <Notice message={t('healthStore.needsInstall', { store })}>
      <OpenStoreButton status={status} />
    </Notice>
  );
}

export function RefusalNotice({ status }: Props) {
  const { t } = useTranslation();
  const dismiss = useCommand(({ healthStore }) => healthStore.dismissRefusal());
  if (status.refused.length === 0) return null;
  const message = t('healthStore.refused', {
    store: t(`healthStore.name.${status.name}`),
    types: status.refused.map((type) => t(`healthStore.type.${type}`)).join(', '),
  });
  return (
    <Notice kind="attention" title={t('healthStore.refusedTitle')} message={message}>
      <Button small variant="quiet" label={t('common.close')} onPress={dismiss.mutate} />
      <OpenStoreButton status={status} />
    </Notice>
  );
}

/** What only the store's own settings can change. One button serves them all. */
export function StoreHints({ status }: Props) {
  const { t } = useTranslation();
  const hints = [
    status.name === 'appleHealth' && status.empty.length > 0 && t('healthStore.emptyHint'),
    status.isHistoryLimited && t(`healthStore.limitedHistory.${status.name}`),
    status.lacksBackground && t('healthStore.noBackground'),
  ].filter(Boolean);
  if (hints.length === 0) return null;
  return (
    <Notice message={hints.join('\n\n')}>
      <OpenStoreButton status={status} />
    </Notice>
  );
}
