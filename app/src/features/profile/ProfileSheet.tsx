import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useProfile } from '../../data/profile';
import { FormSheet } from '../../ui/form/FormSheet';
import { pickChanged } from '../../ui/form/pickChanged';
import { PersonFields } from './PersonFields';
import { usePersonForm } from './usePersonForm';

export function ProfileSheet() {
  const { t } = useTranslation();
  const engine = useEngine();
  const profile = useProfile();
  const form = usePersonForm(profile.units, profile);
  return (
    <FormSheet
      title={t('profile.title')}
      form={form}
      onSubmit={({ sex, birthDate, heightCm }, wasChanged) =>
        engine.profile.update(pickChanged({ sex, birthDate, heightCm }, wasChanged))
      }
    >
      <PersonFields control={form.control} />
    </FormSheet>
  );
}
