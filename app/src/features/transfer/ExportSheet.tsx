import { CSV_LANGUAGES, type CsvLanguage } from '@abt/engine';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../ui/form/Field';
import { Icon } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { TaskSheet } from './TaskSheet';

const SCOPES = [
  'all',
  'activityDay',
  'sleepSession',
  'bodyMeasurement',
  'pressureReading',
] as const;

export function ExportSheet() {
  const { t, i18n } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const [language, setLanguage] = useState<CsvLanguage>(i18n.language === 'de' ? 'de' : 'en');
  return (
    <TaskSheet
      title={t('transfer.export')}
      actionLabel={t('transfer.exportAction')}
      activity="preparing"
      work={({ transfer }, options) => transfer.exportCsv(scope, language, options)}
    >
      <Stack role="radiogroup" aria-label={t('transfer.exportWhat')}>
        <List>
          {SCOPES.map((each) => (
            <Touchable
              key={each}
              role="radio"
              aria-checked={each === scope}
              onPress={() => setScope(each)}
            >
              <ListRow
                title={each === 'all' ? t('transfer.everything') : t(`transfer.kinds.${each}`)}
                leading={
                  each === scope ? (
                    <Icon glyph={CircleCheck} color="accent" />
                  ) : (
                    <Icon glyph={Circle} color="outline" />
                  )
                }
              />
            </Touchable>
          ))}
        </List>
      </Stack>
      <Field label={t('transfer.spreadsheet')} hint={t(`transfer.dialects.${language}`)}>
        <Segmented
          label={t('transfer.spreadsheet')}
          options={CSV_LANGUAGES.map((value) => ({
            value,
            label: t(`transfer.languages.${value}`),
          }))}
          value={language}
          onChange={setLanguage}
        />
      </Field>
    </TaskSheet>
  );
}
