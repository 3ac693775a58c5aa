import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';

export function OnboardingTransfer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap justify="center">
      <Button
        small
        variant="plain"
        label={t('transfer.restore')}
        onPress={() => navigation.navigate('Restore')}
      />
      <Button
        small
        variant="plain"
        label={t('transfer.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </Row>
  );
}
