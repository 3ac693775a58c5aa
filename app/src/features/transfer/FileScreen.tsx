import { sum } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileContext } from '../../data/profile';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { BackupContents } from './BackupContents';
import { FileIntro, type Purpose } from './FileIntro';
import { FileQuestion } from './FileQuestion';
import { ImportContents } from './ImportContents';
import { TaskFailure, TaskProgress } from './TaskState';
import { useCounted } from './useCounted';
import { useFileFlow } from './useFileFlow';

/** Takes a backup or another app's file, whichever of the two it was opened for. */
function FileScreen({ purpose }: { purpose: Purpose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counted = useCounted();
  const isOnboarded = use(ProfileContext) !== null;
  const [bringsBack, setBringsBack] = useState(false);
  const { step, progress, error, ...flow } = useFileFlow();

  const screen = (content: ReactNode, footer: ReactNode) => (
    <Screen title={t(`transfer.${purpose}`)} footer={footer}>
      <TaskFailure error={error} />
      {content}
    </Screen>
  );
  const choose = () => {
    setBringsBack(false);
    flow.choose();
  };
  const cancel = <Button variant="secondary" label={t('common.cancel')} onPress={flow.cancel} />;
  const leave = isOnboarded ? (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    <Button label={t('transfer.continue')} onPress={() => navigation.navigate('AboutYou')} />
  );

  if (step.type === 'question') return screen(<FileQuestion {...step} />, cancel);
  if (progress) return screen(<TaskProgress {...progress} />, cancel);

  switch (step.type) {
    case 'start':
      return screen(
        <FileIntro purpose={purpose} />,
        <Button label={t('transfer.choose')} onPress={choose} />,
      );
    case 'import': {
      const count = sum(
        step.found.map((each) => each.new + each.completed + (bringsBack ? each.deleted : 0)),
      );
      return screen(
        <ImportContents preview={step} bringsBack={bringsBack} onBringBack={setBringsBack} />,
        count > 0 ? (
          <Button
            label={t('transfer.importCount', counted(count))}
            onPress={() => flow.store(step, bringsBack)}
          />
        ) : (
          <Button variant="secondary" label={t('transfer.chooseAnother')} onPress={choose} />
        ),
      );
    }
    case 'imported':
      return screen(
        <EmptyState
          glyph={Check}
          tone="green"
          title={t('transfer.imported', counted(step.count))}
          message={t(isOnboarded ? 'transfer.importedMessage' : 'transfer.importedBeforeProfile')}
        >
          <Button small variant="plain" label={t('transfer.undo')} onPress={flow.undo} />
        </EmptyState>,
        leave,
      );
    case 'backup':
      return screen(
        <BackupContents backup={step} />,
        <Button
          label={t('transfer.restoreAction')}
          onPress={() => flow.restore(step, { leavesScreen: !isOnboarded })}
        />,
      );
    case 'restored':
      return screen(
        <EmptyState
          glyph={Check}
          tone="green"
          title={t('transfer.restored')}
          message={
            step.count > 0
              ? t('transfer.restoredCount', counted(step.count))
              : t('transfer.restoredNothing')
          }
        />,
        leave,
      );
  }
}

export const ImportScreen = () => <FileScreen purpose="import" />;
export const RestoreScreen = () => <FileScreen purpose="restore" />;
