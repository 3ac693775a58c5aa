import type { Engine, Undo } from '@abt/engine';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../ui/overlay/Toast';
import { useEngine } from './engine';
import { useFailureText } from './useFailureText';

/** Runs an engine command from a tap, and says so if it fails. */
export function useCommand<Result, Input = void>(
  run: (engine: Engine, input: Input) => Promise<Result>,
) {
  const engine = useEngine();
  const toast = useToast();
  const failureText = useFailureText();
  return useMutation({
    mutationFn: (input: Input) => run(engine, input),
    onError: (error) => toast({ message: failureText(error) }),
  });
}

/** Deletes at once, and offers to undo it. */
export function useDeleteCommand<Input = void>(
  remove: (engine: Engine, input: Input) => Promise<Undo>,
  message?: string,
) {
  const { t } = useTranslation();
  const toast = useToast();
  const restore = useCommand((_, undo: Undo) => undo());
  return useCommand(async (engine, input: Input) => {
    const undo = await remove(engine, input);
    toast({
      message: message ?? t('common.deleted'),
      action: { label: t('common.undo'), onPress: () => restore.mutate(undo) },
    });
  });
}
