import type { Article, HabitCategory } from '@abt/core';
import type { LearnMoreRecord } from '@abt/engine';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useShell } from '../../shell';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/overlay/Sheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { useToast } from '../../ui/overlay/Toast';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { HabitBadge } from './HabitBadge';
import { useLanguage } from './useLanguage';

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

function LearnMoreSheet({ record: { title, summary, url } }: { record: LearnMoreRecord }) {
  const { t } = useTranslation();
  const shell = useShell();
  const toast = useToast();
  const link = url !== undefined && (
    <Button
      glyph={ExternalLink}
      label={t('habits.readOn', { site: new URL(url).hostname.replace(/^www\./, '') })}
      onPress={() =>
        void shell.openWebPage(url).catch(() => toast({ message: t('habits.noBrowser') }))
      }
    />
  );
  return (
    <Sheet title={title} footer={link}>
      <Text>{summary}</Text>
    </Sheet>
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
