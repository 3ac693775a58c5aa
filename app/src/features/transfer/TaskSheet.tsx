import type { Engine, TaskOptions } from '@abt/engine';
import type { PropsWithChildren } from 'react';
import { useEngine } from '../../data/engine';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlay/Sheet';
import { useCloseSheet } from '../../ui/overlay/sheets';
import { TaskFailure, TaskProgress } from './TaskState';
import { useTask, type Progress } from './useTask';

interface Props extends PropsWithChildren {
  title: string;
  actionLabel: string;
  activity: Progress['activity'];
  work: (engine: Engine, options: TaskOptions) => Promise<unknown>;
  onDone?: () => void;
}

/** Closing the sheet cancels the work. */
export function TaskSheet({ title, actionLabel, activity, work, onDone, children }: Props) {
  const engine = useEngine();
  const close = useCloseSheet();
  const { progress, error, run } = useTask();
  const start = () =>
    run(activity, async (options) => {
      await work(engine, options);
      close();
      onDone?.();
    });

  return (
    <Sheet
      title={title}
      footer={
        progress ? <TaskProgress {...progress} /> : <Button label={actionLabel} onPress={start} />
      }
    >
      <TaskFailure error={error} />
      {children}
    </Sheet>
  );
}
