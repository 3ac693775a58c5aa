import { UNITS } from '@abt/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useShell } from '../../shell';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { TextField } from '../../ui/form/TextField';
import { useSubmit } from '../../ui/form/useSubmit';
import { Notice } from '../../ui/Notice';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PersonFields } from '../profile/PersonFields';
import { usePersonForm } from '../profile/usePersonForm';

export function AboutYouScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { profile } = useEngine();
  const form = usePersonForm(useShell().locale().regionCode === 'US' ? 'imperial' : 'metric');
  const { submit, failure } = useSubmit(form, profile.create);
  const { control } = form;
  const units = useWatch({ control, name: 'units' });
  const { isDirty } = useFormState({ control });

  usePreventRemove(isDirty, ({ data }) =>
    openSheet(<DiscardSheet onDiscard={() => navigation.dispatch(data.action)} />),
  );

  return (
    <Screen
      title={t('onboarding.aboutYou')}
      footer={
        <>
          {failure !== null && <Notice kind="error" message={failure} />}
          <Button label={t('onboarding.start')} onPress={submit} />
        </>
      }
    >
      <Stack gap="lg">
        <Text color="muted">{t('onboarding.why')}</Text>
        <ChoiceField
          control={control}
          name="units"
          label={t('profile.units')}
          options={UNITS.map((value) => ({ value, label: t(`profile.unitSystems.${value}`) }))}
        />
        <PersonFields control={control} />
        <TextField
          control={control}
          name="weightKg"
          label={t('profile.weight')}
          unit={t(`common.unit.mass.${units}`)}
          inputMode="decimal"
        />
      </Stack>
    </Screen>
  );
}
