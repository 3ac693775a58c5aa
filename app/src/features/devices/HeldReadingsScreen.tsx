import type { HeldReading } from '@abt/engine';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SectionTitle } from '../../ui/List';
import { Quantity } from '../../ui/Quantity';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { HeldActions } from './HeldActions';
import { useHeldReadings } from './queries';
import { useDeclineReadings, useHeldAmount, useHeldFacts } from './useHeldReading';

/** A scale's first sync can bring hundreds. The rest move up as these are decided. */
const SHOWN_AT_ONCE = 20;

function HeldCard({ held }: { held: HeldReading }) {
  const amount = useHeldAmount(held);
  return (
    <Card>
      <Stack role="group" aria-label={amount.value} gap="sm">
        <Stack>
          <Quantity amounts={amount} />
          <Text variant="note" color="muted">
            {useHeldFacts(held)}
          </Text>
        </Stack>
        <Row wrap gap="sm" justify="flex-end">
          <HeldActions held={held} />
        </Row>
      </Stack>
    </Card>
  );
}

function HeldSection({ doubt, held }: { doubt: 'owner' | 'time'; held: HeldReading[] }) {
  const { t } = useTranslation();
  if (held.length === 0) return null;
  return (
    <>
      <SectionTitle>{t(`devices.held.${doubt}.title`)}</SectionTitle>
      <Text color="muted" style={{ marginHorizontal: space.xs }}>
        {t(`devices.held.${doubt}.message`)}
      </Text>
      {held.slice(0, SHOWN_AT_ONCE).map((each) => (
        <HeldCard key={each.id} held={each} />
      ))}
      {held.length > SHOWN_AT_ONCE && (
        <Text color="muted" align="center">
          {t('devices.held.more', { number: held.length - SHOWN_AT_ONCE })}
        </Text>
      )}
    </>
  );
}

export function HeldReadingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const held = useHeldReadings();
  const decline = useDeclineReadings();
  return (
    <Screen
      title={t('devices.held.title')}
      footer={
        held.length === 0 && <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <HeldSection doubt="owner" held={held.filter(({ isUnclaimed }) => isUnclaimed)} />
      <HeldSection doubt="time" held={held.filter(({ isUnclaimed }) => !isUnclaimed)} />
      {held.length > 1 && (
        <Button
          small
          variant="plainDestructive"
          label={t('devices.held.discardAll')}
          onPress={() => decline(held)}
        />
      )}
      {held.length === 0 && (
        <EmptyState
          glyph={Check}
          tone="green"
          {...t('devices.held.none', { returnObjects: true })}
        />
      )}
    </Screen>
  );
}
