import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';
import { List, ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { AccountSettings } from '../account/AccountSettings';
import { DeletionRequestRow } from '../account/DeletionRequestRow';
import { CompanionSheet } from '../companion/CompanionSheet';
import { useCompanionName } from '../companion/queries';
import { ProfileSheet } from '../profile/ProfileSheet';
import { NotificationSettings } from '../reminders/NotificationSettings';
import { TransferSettings } from '../transfer/TransferSettings';
import { DisplaySettings } from './DisplaySettings';
import { StepGoalSheet } from './StepGoalSheet';
import { WipeSheet } from './WipeSheet';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const format = useFormat();
  const { sex, birthDate, heightCm, stepGoal } = useProfile();

  return (
    <Screen title={t('common.tabs.Settings')}>
      <List>
        <ListRow
          title={t('profile.title')}
          detail={format.facts(
            t(`profile.sexes.${sex}`),
            format.text(format.height(heightCm)),
            t('settings.born', { date: format.date(birthDate, 'dayMonthYear') }),
          )}
          onPress={() => openSheet(<ProfileSheet />)}
        />
        <ListRow
          title={t('settings.stepGoal')}
          trailing={format.number(stepGoal)}
          onPress={() => openSheet(<StepGoalSheet />)}
        />
        <ListRow
          title={t('settings.companion')}
          trailing={useCompanionName()}
          onPress={() => openSheet(<CompanionSheet />)}
        />
      </List>
      <DisplaySettings />
      <NotificationSettings />
      <AccountSettings />
      <TransferSettings />
      <List title={t('settings.privacy')}>
        <ListRow title={t('settings.about.title')} onPress={() => navigation.navigate('About')} />
        <ListRow
          title={t('settings.wipe.title')}
          titleColor="danger"
          onPress={() => openSheet(<WipeSheet />)}
        />
        <DeletionRequestRow />
      </List>
    </Screen>
  );
}
