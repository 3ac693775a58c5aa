import { EVERYONE, type Question } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { List, ListRow } from '../../ui/List';
import { Text } from '../../ui/Text';
import { useCounted } from './useCounted';
import type { OpenQuestion } from './useFileFlow';

function useOptions(question: Question): { option: string; title: string; detail?: string }[] {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  if (question.topic === 'person') {
    // Zepp Life tells the users of a scale apart by nothing but their height.
    const nameOf = (option: string) =>
      question.example === 'height' ? format.text(format.height(Number(option))) : option;
    return question.options.map((option, index) => ({
      option,
      title: option === EVERYONE ? t('transfer.everyone') : nameOf(option),
      detail: t('transfer.rows', counted(question.rowCounts[index] ?? 0)),
    }));
  }
  if (question.topic === 'valueColumn') {
    return question.options.map((option, index) => ({
      option,
      title: option,
      detail: question.examples[index],
    }));
  }
  if (question.topic !== 'dateOrder') {
    return question.options.map((option) => ({ option, title: t(`transfer.answers.${option}`) }));
  }
  return question.options.map((option) => {
    const order = t(`transfer.answers.${option}`);
    const date = question.meanings[option];
    return date
      ? { option, title: format.date(date, 'dayMonthYear'), detail: order }
      : { option, title: order };
  });
}

export function FileQuestion({ question, answer }: OpenQuestion) {
  const { t } = useTranslation();
  const texts = `transfer.questions.${question.topic}` as const;
  return (
    <>
      <Card>
        <Text variant="note" color="muted">
          {question.file}
        </Text>
        <Text role="heading" aria-live="polite" variant="heading">
          {t(`${texts}.title`, { replace: question })}
        </Text>
        <Text>{t(`${texts}.message`, { replace: question })}</Text>
      </Card>
      <List>
        {useOptions(question).map(({ option, title, detail }) => (
          <ListRow key={option} title={title} detail={detail} onPress={() => answer(option)} />
        ))}
      </List>
    </>
  );
}
