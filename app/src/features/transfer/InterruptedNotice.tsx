import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useInterruptedFile } from './queries';

export function InterruptedNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismiss = useCommand(({ transfer }) => transfer.dismissInterruption());
  const fileName = useInterruptedFile();
  if (fileName === null) return null;
  return (
    <Notice
      kind="attention"
      title={t('transfer.interrupted.title')}
      message={t('transfer.interrupted.message', { fileName })}
    >
      <Button
        small
        variant="plain"
        label={t('transfer.interrupted.dismiss')}
        onPress={dismiss.mutate}
      />
      <Button
        small
        label={t('transfer.interrupted.retry')}
        onPress={() => navigation.navigate('Import')}
      />
    </Notice>
  );
}
