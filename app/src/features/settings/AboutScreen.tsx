import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const SECTIONS = ['diary', 'privacy', 'sources'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      {SECTIONS.map((section) => (
        <Card key={section}>
          <Text role="heading" variant="subheading">
            {t(`settings.about.sections.${section}.title`)}
          </Text>
          <Text>{t(`settings.about.sections.${section}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
