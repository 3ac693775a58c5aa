import { TIPS } from '@abt/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { Screen } from '../../ui/Screen';
import { ArticleBody, ArticleHead } from './Article';

export function TipScreen({ route }: StaticScreenProps<{ tipId: string }>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const tip = TIPS.find(({ id }) => id === route.params.tipId);
  return (
    <Screen title={t('habits.tip')}>
      {tip && (
        <>
          <ArticleHead
            id={tip.id}
            category={tip.category}
            title={tip.texts[language].title}
            facts={t(`habits.category.${tip.category}`)}
          />
          <ArticleBody article={tip} />
        </>
      )}
    </Screen>
  );
}
