import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheets';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
}: Props) {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const confirm = () => {
    close();
    onConfirm();
  };
  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            onPress={confirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={close} />
        </>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
