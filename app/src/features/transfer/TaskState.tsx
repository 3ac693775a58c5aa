import { FileRefusal } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../data/useFailureText';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Progress } from './useTask';

export function TaskProgress({ activity, done }: Progress) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t(`transfer.${activity}`);
  return (
    <Card gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="subheading">{label}</Text>
        <Text color="muted">
          {format.text({ value: format.number(100 * done), unit: t('common.unit.percent') })}
        </Text>
      </Row>
      <ProgressBar label={label} share={done} />
    </Card>
  );
}

export function TaskFailure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const format = useFormat();
  const failureText = useFailureText();
  if (!error) return null;
  if (!(error instanceof FileRefusal)) return <Notice kind="error" message={failureText(error)} />;
  const { file, line } = error.place;
  const place = format.facts(
    file,
    line !== undefined && t('transfer.lines', { count: 1, lines: line }),
  );
  return (
    <Notice
      kind="error"
      title={t('transfer.unchanged')}
      message={place ? `${place}: ${failureText(error)}` : failureText(error)}
    />
  );
}
