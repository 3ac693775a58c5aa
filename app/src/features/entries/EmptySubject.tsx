import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SUBJECTS, type Subject } from './subjects';

interface Props {
  subject: Subject;
  title: string;
  message: string;
}

/** Leads to Devices. The screen's main action is the other way to fill it. */
export function EmptySubject({ subject, title, message }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState {...SUBJECTS[subject]} title={title} message={message}>
      <Button
        small
        variant="secondary"
        label={t('entries.connect')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Devices' }))}
      />
    </EmptyState>
  );
}
