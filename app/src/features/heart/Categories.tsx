import {
  HOME_LIMIT,
  LOW_SYSTOLIC_BELOW,
  PRESSURE_CATEGORIES,
  type PressureSummary,
} from '@abt/core';
import { useTranslation } from 'react-i18next';
import { BandBar } from '../../ui/BandBar';
import { IconBadge } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { Sheet } from '../../ui/overlay/Sheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Row, Stack } from '../../ui/Stack';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { CATEGORY_LOOKS } from './CategoryStatus';
import { categoryRanges, pressureText } from './pressureTexts';

function CategoriesSheet() {
  const { t } = useTranslation();
  const ranges = categoryRanges(t);
  return (
    <Sheet title={t('heart.categories.title')}>
      <Text>{t('heart.categories.numbers')}</Text>
      <List>
        {PRESSURE_CATEGORIES.map((category) => (
          <ListRow
            key={category}
            leading={<IconBadge {...CATEGORY_LOOKS[category]} size={36} />}
            title={t(`heart.category.${category}`)}
            detail={ranges[category]}
          />
        ))}
      </List>
      <Text>{t('heart.categories.single', { limit: pressureText(HOME_LIMIT) })}</Text>
      <Text color="muted">{t('heart.categories.low', { low: LOW_SYSTOLIC_BELOW })}</Text>
    </Sheet>
  );
}

/** How a period's readings divide up. It is the charts' legend too. */
export function CategoryShares({ summary: { count, categories } }: { summary: PressureSummary }) {
  const { t } = useTranslation();
  const { tones, isLargeText } = useTheme();
  const openSheet = useOpenSheet();
  const present = PRESSURE_CATEGORIES.filter((category) => categories[category] > 0);
  return (
    <List>
      {count > 0 && (
        <Stack gap={isLargeText ? 'lg' : 'sm'} style={{ paddingVertical: space.md }}>
          <BandBar
            bands={present.map((category) => ({
              size: categories[category] / count,
              color: tones[CATEGORY_LOOKS[category].tone].mark,
            }))}
          />
          {present.map((category) => (
            <Row
              key={category}
              accessible
              wrap
              justify="space-between"
              style={{ columnGap: space.sm }}
            >
              <Status pill label={t(`heart.category.${category}`)} {...CATEGORY_LOOKS[category]} />
              <Text variant="note" color="muted">
                {t('heart.readings', { count: categories[category] })}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
      <ListRow
        title={t('heart.categories.explain')}
        titleColor="accent"
        onPress={() => openSheet(<CategoriesSheet />)}
      />
    </List>
  );
}
