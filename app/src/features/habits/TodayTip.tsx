import { tipOfDay } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useLanguage } from '../../i18n/useLanguage';
import { Card } from '../../ui/Card';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { useAge } from './queries';

export function TodayTip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const tip = tipOfDay(useToday(), useAge());
  if (!tip) return null;
  const { title, purpose } = tip.texts[language];
  return (
    <Card gap="xs" onPress={() => navigation.navigate('Tip', { tipId: tip.id })}>
      <Status glyph={Lightbulb} tone="yellow" label={t('habits.tipOfDay')} />
      <Text variant="subheading">{title}</Text>
      <Text color="muted">{purpose}</Text>
    </Card>
  );
}
