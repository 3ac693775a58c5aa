import { ADULT_AGE, type BodyMeasurement } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Row } from '../../ui/Stack';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { BmiBar } from './BmiBar';
import { BmiSheet } from './BmiSheet';
import { BMI_LOOKS } from './statusLooks';
import { useBmi } from './useBmi';
import { useGroupName } from './useNorm';

export function BmiCard({ weight }: { weight: BodyMeasurement }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const groupName = useGroupName();
  const bmi = useBmi()(weight);
  const age = Math.floor(bmi.person.age);
  return (
    <Card onPress={() => openSheet(<BmiSheet bmi={bmi} />)}>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="subheading">{bmi.text}</Text>
        <Status {...BMI_LOOKS[bmi.category]} label={t(`body.bmi.category.${bmi.category}`)} />
      </Row>
      <BmiBar bmi={bmi} />
      {age < ADULT_AGE && (
        <Text variant="note" color="muted">
          {t('body.bmi.teenLimits', { group: groupName({ by: 'teenAge', age }) })}
        </Text>
      )}
    </Card>
  );
}
