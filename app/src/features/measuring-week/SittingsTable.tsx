import { countsForResult, DAY_PARTS, groupBy, type Sitting } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { List } from '../../ui/List';
import { Columns, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { pressureText } from '../heart/pressureTexts';

function SittingCell({ sitting }: { sitting: Sitting }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const format = useFormat();
  const { part, state, time, readings } = sitting;
  const name = t(`measuringWeek.part.${part}`);
  const remark = {
    done: null,
    due: t('measuringWeek.state.due'),
    upcoming: t('measuringWeek.state.upcoming', { time: format.time(time) }),
    // A week may begin in the evening, and then its first morning was not missed.
    passed:
      readings.length === 0 && (countsForResult(sitting) ? t('measuringWeek.state.missed') : '–'),
  }[state];
  return (
    <Stack
      accessible
      role="group"
      aria-label={format.facts(name, ...readings.map(pressureText), remark)}
      justify="center"
      style={{ flexGrow: 1 }}
    >
      {isLargeText && <Text variant="noteStrong">{name}</Text>}
      {readings.map((reading) => (
        <Text key={reading.id}>{pressureText(reading)}</Text>
      ))}
      {remark && (
        <Text
          variant={state === 'due' ? 'label' : 'note'}
          color={state === 'due' ? 'accent' : 'muted'}
        >
          {remark}
        </Text>
      )}
    </Stack>
  );
}

function DayRow({ sittings }: { sittings: [Sitting, ...Sitting[]] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ day, date }] = sittings;
  const heading = (
    <Stack key={date} accessible>
      <Text variant="label">{t('measuringWeek.day', { day })}</Text>
      <Text variant="note" color="muted">
        {format.facts(
          format.date(date, 'weekday'),
          !countsForResult({ day }) && t('measuringWeek.practice'),
        )}
      </Text>
    </Stack>
  );
  return (
    <Stack style={{ paddingVertical: space.sm }}>
      <Columns>
        {[
          heading,
          ...sittings.map((sitting) => <SittingCell key={sitting.part} sitting={sitting} />),
        ]}
      </Columns>
    </Stack>
  );
}

export function SittingsTable({ sittings }: { sittings: Sitting[] }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <List>
      {!isLargeText && (
        <Stack aria-hidden style={{ paddingVertical: space.sm }}>
          <Columns>
            {[null, ...DAY_PARTS].map((part) => (
              <Text key={part} variant="noteStrong" color="muted">
                {part && t(`measuringWeek.part.${part}`)}
              </Text>
            ))}
          </Columns>
        </Stack>
      )}
      {[...groupBy(sittings, ({ date }) => date)].map(([date, ofDate]) => (
        <DayRow key={date} sittings={ofDate} />
      ))}
    </List>
  );
}
