import { takenMoment, wakeMoment } from '@abt/core';
import type { SyncActivity } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAccountStatus, useSyncActivity } from './queries';
import { useSignIn } from './useSignIn';

const REJECTIONS_NAMED = 5;

function Rejections({ rejected }: Pick<SyncActivity, 'rejected'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = rejected.length;

  function timeOf({ row }: SyncActivity['rejected'][number]) {
    if ('takenAt' in row) return format.moment(takenMoment(row));
    if ('endOffsetMin' in row) return format.moment(wakeMoment(row));
    return 'date' in row && format.day(row.date);
  }

  const names = rejected
    .slice(0, REJECTIONS_NAMED)
    .map((entry) => format.facts(t(`account.kinds.${entry.kind}`), timeOf(entry)));
  return (
    <Notice
      kind="attention"
      title={t('account.rejected.title', { count })}
      message={[...names, t('account.rejected.advice', { count })].join('\n')}
    />
  );
}

/** Why the phone is not in step with the account, and what helps. */
export function SyncNotices() {
  const { t } = useTranslation();
  const { mode, email } = useAccountStatus();
  const { problem, rejected } = useSyncActivity();
  const signIn = useSignIn();

  if (mode === 'expired') {
    return (
      <Notice
        kind="attention"
        title={t('account.notSynced')}
        message={t('account.expired.message', { email })}
      >
        <Button small label={t('account.expired.action')} {...signIn} />
      </Notice>
    );
  }
  return (
    <>
      {problem && <Notice kind="attention" message={t(`account.problems.${problem}`)} />}
      {rejected.length > 0 && <Rejections rejected={rejected} />}
    </>
  );
}
