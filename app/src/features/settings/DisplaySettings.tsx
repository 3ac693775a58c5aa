import { UNITS, type Units } from '@abt/core';
import { LANGUAGE_CHOICES, TEXT_SIZE_CHOICES, THEME_CHOICES, type Preferences } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../data/preferences';
import { useProfile } from '../../data/profile';
import { useCommand } from '../../data/useCommand';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/form/Field';
import { SectionTitle } from '../../ui/List';
import { Segmented } from '../../ui/Segmented';

interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  nameOf: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value extends string>({ values, nameOf, ...choice }: ChoiceProps<Value>) {
  return (
    <Field label={choice.label}>
      <Segmented {...choice} options={values.map((value) => ({ value, label: nameOf(value) }))} />
    </Field>
  );
}

export function DisplaySettings() {
  const { t } = useTranslation();
  const chosen = usePreferences();
  const { mutate: prefer } = useCommand(({ preferences }, changes: Partial<Preferences>) =>
    preferences.update(changes),
  );
  const { mutate: setUnits } = useCommand(({ profile }, units: Units) => profile.update({ units }));
  return (
    <>
      <SectionTitle>{t('settings.display')}</SectionTitle>
      <Card gap="md">
        <Choice
          label={t('profile.units')}
          values={UNITS}
          nameOf={(value) => t(`profile.unitSystems.${value}`)}
          value={useProfile().units}
          onChange={setUnits}
        />
        <Choice
          label={t('settings.language')}
          values={LANGUAGE_CHOICES}
          nameOf={(value) => t(`settings.languages.${value}`)}
          value={chosen.language}
          onChange={(language) => prefer({ language })}
        />
        <Choice
          label={t('settings.theme')}
          values={THEME_CHOICES}
          nameOf={(value) => t(`settings.themes.${value}`)}
          value={chosen.theme}
          onChange={(theme) => prefer({ theme })}
        />
        <Choice
          label={t('settings.textSize')}
          values={TEXT_SIZE_CHOICES}
          nameOf={(value) => t(`settings.textSizes.${value}`)}
          value={chosen.textSize}
          onChange={(textSize) => prefer({ textSize })}
        />
      </Card>
    </>
  );
}
