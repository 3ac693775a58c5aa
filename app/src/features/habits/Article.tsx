import type { Article, HabitCategory } from '@abt/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { HabitBadge } from './HabitBadge';
import { LearnMoreSheet } from './LearnMoreSheet';

interface HeadProps {
  id: string;
  category: HabitCategory;
  title: string;
  facts: string;
}

export function ArticleHead({ id, category, title, facts }: HeadProps) {
  const { isLargeText } = useTheme();
  return (
    <Row gap="md" style={{ paddingBottom: space.xs }}>
      {!isLargeText && <HabitBadge id={id} category={category} size={56} />}
      <Stack fill>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="muted">{facts}</Text>
      </Stack>
    </Row>
  );
}

/** The purpose and background of a habit or a tip. */
export function ArticleBody({ article: { texts, infoCode } }: { article: Article }) {
  const { t } = useTranslation();
  const { learnMore } = useEngine().habits;
  const language = useLanguage();
  const openSheet = useOpenSheet();
  const record = infoCode === undefined ? undefined : learnMore.find(infoCode, language);
  return (
    <Card gap="lg">
      {(['purpose', 'background'] as const).map((part) => (
        <Stack key={part} gap="xs">
          <Text role="heading" variant="subheading">
            {t(`habits.${part}`)}
          </Text>
          <Text>{texts[language][part]}</Text>
        </Stack>
      ))}
      {record && (
        <Button
          small
          variant="secondary"
          glyph={BookOpen}
          label={t('habits.learnMore')}
          onPress={() => openSheet(<LearnMoreSheet record={record} />)}
        />
      )}
    </Card>
  );
}
