import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../ui/Touchable';
import { CompanionCard } from './CompanionCard';

export function TodayCompanion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('companion.explain')}
      onPress={() => navigation.navigate('Companion')}
    >
      <CompanionCard />
    </Touchable>
  );
}
