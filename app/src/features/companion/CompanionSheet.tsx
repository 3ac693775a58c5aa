import { COMPANION_LOOKS, COMPANION_NAME_MAX_LENGTH } from '@abt/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEngine } from '../../data/engine';
import { useProfile } from '../../data/profile';
import { CompanionFigure } from '../../ui/companion/CompanionFigure';
import { Field } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function CompanionSheet() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const engine = useEngine();
  const { companionName, companionLook } = useProfile();
  const form = useForm({ defaultValues: { name: companionName ?? '', look: companionLook } });
  const { field: chosen } = useController({ control: form.control, name: 'look' });

  return (
    <FormSheet
      title={t('companion.personalise')}
      form={form}
      onSubmit={({ name, look }) =>
        engine.profile.update({ companionName: name.trim() || null, companionLook: look })
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('companion.name')}
        placeholder={t('companion.defaultName')}
        maxLength={COMPANION_NAME_MAX_LENGTH}
      />
      <Field label={t('companion.look')}>
        <Row wrap gap="sm" role="radiogroup" aria-label={t('companion.look')}>
          {COMPANION_LOOKS.map((look) => (
            <Touchable
              key={look}
              role="radio"
              aria-checked={look === chosen.value}
              onPress={() => chosen.onChange(look)}
              style={[
                styles.option,
                {
                  backgroundColor: colors.card,
                  borderColor: look === chosen.value ? colors.accent : colors.card,
                },
              ]}
            >
              <CompanionFigure mood="thriving" look={look} size={84} />
              <Text variant="noteStrong">{t(`companion.looks.${look}`)}</Text>
            </Touchable>
          ))}
        </Row>
      </Field>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    padding: space.sm,
    borderWidth: 2.5,
    borderRadius: radius.card,
  },
});
