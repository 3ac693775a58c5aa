import { ADULT_AGE, BMI_CATEGORIES, lowestKgWithBmi, massIn } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';
import { IconBadge } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { Sheet } from '../../ui/overlay/Sheet';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { BMI_LOOKS } from './statusLooks';
import type { Bmi } from './useBmi';

export function BmiSheet({ bmi }: { bmi: Bmi }) {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  const { units, heightCm } = profile;
  const indexEdges = [bmi.cutoffs.normal, bmi.cutoffs.overweight, bmi.cutoffs.obese];
  const weightEdges = indexEdges.map((index) => massIn(units, lowestKgWithBmi(index, profile)));

  /** The range of the nth category, given where the second, third and fourth start. */
  function rangeText(edges: number[], nth: number, unit?: string) {
    const [from, next] = [edges[nth - 1], edges[nth]];
    const text = (value = 0) => format.text({ value: format.number(value, 1), unit });
    if (from === undefined) return t('body.bmi.under', { value: text(next) });
    if (next === undefined) return t('body.bmi.from', { value: text(from) });
    return `${format.number(from, 1)}–${text(next - 0.1)}`;
  }

  return (
    <Sheet title={bmi.text}>
      <Text>{t('body.bmi.about', { height: format.text(format.height(heightCm)) })}</Text>
      <List>
        {BMI_CATEGORIES.map((category, nth) => (
          <ListRow
            key={category}
            leading={<IconBadge {...BMI_LOOKS[category]} size={32} />}
            title={t(`body.bmi.category.${category}`)}
            detail={t('body.bmi.value', { value: rangeText(indexEdges, nth) })}
            trailing={
              category === bmi.category && (
                <Status pill {...BMI_LOOKS[category]} label={t('body.bmi.current')} />
              )
            }
          >
            <Text variant="note" color="muted">
              {rangeText(weightEdges, nth, t(`common.unit.mass.${units}`))}
            </Text>
          </ListRow>
        ))}
      </List>
      <Text variant="note" color="muted">
        {t(bmi.person.age < ADULT_AGE ? 'body.bmi.teenCaveat' : 'body.bmi.caveat')}
      </Text>
    </Sheet>
  );
}
