import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { Sheet } from '../../ui/overlay/Sheet';
import { useCloseSheet, useOpenSheet } from '../../ui/overlay/sheets';
import { StepsSheet } from '../activity/StepsSheet';
import { WeightSheet } from '../body/WeightSheet';
import { SUBJECTS } from '../entries/subjects';
import { PressureSheet } from '../heart/PressureSheet';
import { SleepSheet } from '../sleep/SleepSheet';

const FORMS = [
  ['activity', StepsSheet],
  ['sleep', SleepSheet],
  ['body', WeightSheet],
  ['heart', PressureSheet],
] as const;

export function AddSheet() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const close = useCloseSheet();
  return (
    <Sheet title={t('today.add')}>
      <List>
        {FORMS.map(([subject, Form]) => (
          <ListRow
            key={subject}
            leading={<IconBadge {...SUBJECTS[subject]} />}
            title={t(`today.kinds.${subject}`)}
            onPress={() => {
              close();
              openSheet(<Form />);
            }}
          />
        ))}
      </List>
    </Sheet>
  );
}
