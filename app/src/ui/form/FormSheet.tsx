import Trash from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../overlay/Sheet';
import { useCloseSheet, useOpenSheet } from '../overlay/sheets';
import { DiscardSheet } from './DiscardSheet';
import { useSubmit, type Submit } from './useSubmit';

interface Props<Values extends FieldValues, Parsed> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  onSubmit: Submit<Values, Parsed>;
  submitLabel?: string;
  destructive?: boolean;
  onDelete?: () => void;
}

/** Closes once saved. It shows a failure, keeps what was typed, and asks before discarding it. */
export function FormSheet<Values extends FieldValues, Parsed>({
  title,
  form,
  onSubmit,
  submitLabel,
  destructive,
  onDelete,
  children,
}: Props<Values, Parsed>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const close = useCloseSheet();
  const { isDirty } = useFormState({ control: form.control });
  const { submit, failure } = useSubmit(form, async (parsed, wasChanged) => {
    await onSubmit(parsed, wasChanged);
    close();
  });

  const askToDiscard = () => openSheet(<DiscardSheet onDiscard={close} />);
  const remove = () => {
    close();
    onDelete?.();
  };

  return (
    <Sheet
      title={title}
      onDismiss={isDirty && !destructive ? askToDiscard : close}
      footer={
        <>
          {failure !== null && <Notice kind="error" message={failure} />}
          <Button
            label={submitLabel ?? t('common.save')}
            variant={destructive ? 'destructive' : 'primary'}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      {onDelete && (
        <Button
          small
          glyph={Trash}
          variant="plainDestructive"
          label={t('common.delete')}
          onPress={remove}
        />
      )}
    </Sheet>
  );
}
