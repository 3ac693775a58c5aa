import type { CalendarDate } from '@abt/core';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';

interface Props {
  maxDate: CalendarDate;
  onShowLatest: () => void;
}

/** Says that a table starts at `maxDate`, and leads back to its latest entries. */
export function MaxDateBar({ maxDate, onShowLatest }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  // A second line of large text would leave the table no room on a small phone.
  const LatestButton = useTheme().isLargeText ? IconButton : Button;
  return (
    <Card tone="green" style={styles.bar}>
      <Text aria-live="polite" variant="noteStrong">
        {t('entries.upTo', { date: format.date(maxDate, 'dayMonthYear') })}
      </Text>
      <LatestButton
        small
        variant="plain"
        glyph={ArrowUpToLine}
        label={t('entries.showLatest')}
        onPress={onShowLatest}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    padding: 0,
    paddingLeft: space.lg,
  },
});
