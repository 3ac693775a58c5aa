import { chunked, type CompositionMeasure } from '@abt/core';
import type { MeasuredValue } from '@abt/engine';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/List';
import { Quantity } from '../../ui/Quantity';
import { Columns } from '../../ui/Stack';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { NormBar } from './NormBar';
import { useLatestComposition } from './queries';
import { NORM_LOOKS } from './statusLooks';
import { useBodyFormat } from './useBodyFormat';
import { useGroupName, useNormVerdict } from './useNorm';

function CompositionCard({
  measure,
  measured,
}: {
  measure: CompositionMeasure;
  measured: MeasuredValue;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const bodyFormat = useBodyFormat();
  const groupName = useGroupName();
  const verdict = useNormVerdict()(measure, measured);
  return (
    <Card
      gap="xs"
      style={{ flexGrow: 1 }}
      onPress={() => navigation.navigate('Composition', { measure })}
    >
      <Text variant="note" color="muted">
        <Text variant="label">{t(`body.short.${measure}`)}</Text>
        {` · ${format.day(measured.date)}`}
      </Text>
      <Quantity amounts={bodyFormat.amount(measure, measured.value)} />
      {verdict.state && (
        <>
          <NormBar value={measured.value} band={verdict.band} />
          <Status {...NORM_LOOKS[verdict.state]} label={t(`body.norm.state.${verdict.state}`)} />
        </>
      )}
      <Text variant="note" color="muted">
        {verdict.state
          ? t('body.norm.for', { group: groupName(verdict.group) })
          : t(`body.norm.none.${verdict.reason}`)}
      </Text>
    </Card>
  );
}

export function CompositionCards() {
  const { t } = useTranslation();
  const latest = useLatestComposition();
  return (
    <>
      <SectionTitle>{t('body.composition')}</SectionTitle>
      {latest.length === 0 && (
        <Card>
          <Text color="muted">{t('body.noComposition')}</Text>
        </Card>
      )}
      {chunked(latest, 2).map((pair, row) => (
        <Columns key={row}>
          {pair.map((each) => (
            <CompositionCard key={each.measure} {...each} />
          ))}
        </Columns>
      ))}
    </>
  );
}
