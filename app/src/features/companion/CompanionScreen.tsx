import CircleCheck from 'lucide-react-native/icons/circle-check';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { ProgressBar } from '../../ui/ProgressBar';
import { Button } from '../../ui/Button';
import { IconBadge } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SUBJECTS } from '../entries/subjects';
import { CompanionCard } from './CompanionCard';
import { CompanionSheet } from './CompanionSheet';
import { useCompanionName, useCompanionState } from './queries';
import { useSubScoreTexts } from './useSubScoreTexts';

const AREAS = [
  { area: 'steps', ...SUBJECTS.activity },
  { area: 'sleep', ...SUBJECTS.sleep },
  { area: 'bmi', ...SUBJECTS.body },
  { area: 'pressure', ...SUBJECTS.heart },
  { area: 'habits', glyph: CircleCheck, tone: 'yellow' },
] as const;

export function CompanionScreen() {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const { subScores } = useCompanionState();
  const texts = useSubScoreTexts(subScores);

  const rows = (counts: boolean) =>
    AREAS.filter(({ area }) => (subScores[area].value !== null) === counts).map(
      ({ area, glyph, tone }) => {
        const { value } = subScores[area];
        return (
          <ListRow
            key={area}
            badge={<IconBadge glyph={glyph} tone={counts ? tone : 'grey'} />}
            title={t(`companion.area.${area}`)}
            detail={texts[area]}
            trailing={
              value !== null && (
                <Text
                  variant="heading"
                  align={isLargeText ? undefined : 'right'}
                  style={{ minWidth: 40 }}
                >
                  {format.number(value)}
                </Text>
              )
            }
          >
            {value !== null && <ProgressBar share={value / 100} color={colors.accent} />}
          </ListRow>
        );
      },
    );
  const counted = rows(true);
  const leftOut = rows(false);

  return (
    <Screen
      title={useCompanionName()}
      footer={
        <Button
          variant="secondary"
          glyph={Palette}
          label={t('companion.personalise')}
          onPress={() => openSheet(<CompanionSheet />)}
        />
      }
    >
      <CompanionCard />
      {counted.length > 0 && <List title={t('companion.counted')}>{counted}</List>}
      {leftOut.length > 0 && <List title={t('companion.notCounted')}>{leftOut}</List>}
      <Text variant="note" color="muted">
        {t('companion.method')}
      </Text>
    </Screen>
  );
}
