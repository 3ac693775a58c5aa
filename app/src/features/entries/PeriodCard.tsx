import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Quantity, type Amount } from '../../ui/Quantity';
import { Segmented } from '../../ui/Segmented';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { PeriodControl } from './usePeriod';

export interface Headline {
  amounts: Amount | Amount[];
  sentence: string;
}

interface Props extends PropsWithChildren {
  period: PeriodControl;
  /** Null for a period without entries. */
  headline: Headline | null;
}

/** The period's switch, then a card: its arrows, one big number, one sentence and the chart. */
export function PeriodCard({ period, headline, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { length, range, goEarlier, goLater } = period;
  const title =
    length === 'year'
      ? `${format.date(range.from, 'shortMonthYear')} – ${format.date(range.to, 'shortMonthYear')}`
      : format.range(range);

  return (
    <>
      <Segmented
        label={t('entries.period')}
        options={period.lengths.map((value) => ({ value, label: t(`entries.length.${value}`) }))}
        value={period.chosenLength}
        onChange={period.chooseLength}
      />
      <Card style={{ paddingTop: space.xs }}>
        <Stack>
          <Row justify="space-between" style={{ marginHorizontal: -space.md }}>
            <IconButton
              glyph={ChevronLeft}
              label={t('entries.earlier')}
              disabled={!goEarlier}
              onPress={() => goEarlier?.()}
            />
            <Text aria-live="polite" variant="noteStrong" color="muted" align="center">
              {title}
            </Text>
            <IconButton
              glyph={ChevronRight}
              label={t('entries.later')}
              disabled={!goLater}
              onPress={() => goLater?.()}
            />
          </Row>
          <Quantity size="hero" amounts={headline?.amounts ?? { value: '–' }} />
          <Text color="muted">{headline?.sentence ?? t('entries.noneInPeriod')}</Text>
        </Stack>
        {children}
      </Card>
    </>
  );
}
