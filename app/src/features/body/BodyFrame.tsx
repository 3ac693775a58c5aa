import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SubjectScreen } from '../entries/SubjectScreen';
import { WeightSheet } from './WeightSheet';

export function BodyFrame({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SubjectScreen
      title={title}
      addLabel={t('body.add')}
      addSheet={<WeightSheet />}
      onShowEntries={() => navigation.navigate('WeightTable')}
    >
      {children}
    </SubjectScreen>
  );
}
