import { Row } from './Stack';
import { Text } from './Text';

export interface Amount {
  value: string;
  unit?: string;
}

/** A big number with a small unit. Several make up a duration: 7 h 30 min. */
export function Quantity({
  amounts,
  size = 'value',
}: {
  amounts: Amount | Amount[];
  size?: 'value' | 'hero';
}) {
  return (
    <Row accessible wrap align="baseline" style={{ flexShrink: 1 }}>
      {[amounts].flat().map(({ value, unit }, index) => (
        <Row key={index} wrap align="baseline" style={{ flexShrink: 1 }}>
          <Text variant={size}>{value}</Text>
          {unit !== undefined && (
            <>
              {/* A separate space stays on the number's line when the unit wraps. */}
              <Text variant="noteStrong">{'\u00A0'}</Text>
              <Text variant="noteStrong" color="muted">{`${unit}\u00A0`}</Text>
            </>
          )}
        </Row>
      ))}
    </Row>
  );
}
