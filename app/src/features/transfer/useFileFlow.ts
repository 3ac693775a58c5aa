import type { BackupPreview, ImportPreview, Question } from '@abt/engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useToast } from '../../ui/overlay/Toast';
import { useTask } from './useTask';

export interface OpenQuestion {
  question: Question;
  answer: (option: string) => void;
}

type Step =
  | { type: 'start' }
  | ({ type: 'question' } & OpenQuestion)
  | ImportPreview
  | BackupPreview
  | { type: 'imported' | 'restored'; count: number };

const START: Step = { type: 'start' };

/** From picking a file, through its questions and its preview, to storing it. */
export function useFileFlow() {
  const { t } = useTranslation();
  const { transfer } = useEngine();
  const toast = useToast();
  const { run, ...task } = useTask();
  const [step, setStep] = useState<Step>(START);

  const askUntil = (signal: AbortSignal) => (question: Question) =>
    new Promise<string>((answer, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Cancelled')));
      setStep({ type: 'question', question, answer });
    }).finally(() => setStep(START));

  return {
    ...task,
    step,
    choose: () =>
      run('reading', async (options) => {
        const file = await transfer.pickFile();
        if (!file) return;
        setStep(START);
        setStep(await transfer.preview(file, { ...options, ask: askUntil(options.signal) }));
      }),
    store: (preview: ImportPreview, bringBackDeleted: boolean) =>
      run('storing', async (options) => {
        setStep({ type: 'imported', count: await preview.store({ ...options, bringBackDeleted }) });
      }),
    restore: (backup: BackupPreview, { leavesScreen }: { leavesScreen: boolean }) =>
      run('storing', async (options) => {
        setStep({ type: 'restored', count: await backup.store(options) });
        if (leavesScreen) toast({ message: t('transfer.restored') });
      }),
    undo: () =>
      run('undoing', async (options) => {
        await transfer.undoImport(options);
        setStep(START);
        toast({ message: t('transfer.undone') });
      }),
  };
}
