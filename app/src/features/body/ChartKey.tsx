import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { READING_OPACITY } from './chartMarks';

function KeyEntry({ label, mark }: { label: string; mark: ViewStyle }) {
  return (
    <Row gap="xs">
      <View style={[{ borderRadius: 4 }, mark]} />
      <Text variant="note" color="muted">
        {label}
      </Text>
    </Row>
  );
}

export function ChartKey({ line, showsBand }: { line: string; showsBand: boolean }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <Row aria-hidden wrap style={{ columnGap: space.md }}>
      <KeyEntry
        label={t('body.chart.readings')}
        mark={{ width: 8, height: 8, backgroundColor: colors.body, opacity: READING_OPACITY }}
      />
      <KeyEntry label={line} mark={{ width: 14, height: 3, backgroundColor: colors.body }} />
      {showsBand && (
        <KeyEntry
          label={t('body.chart.band')}
          mark={{ width: 14, height: 12, backgroundColor: tones.green.soft }}
        />
      )}
    </Row>
  );
}
