import { Fragment } from 'react';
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
    <Text variant={size}>
      {[amounts].flat().map(({ value, unit }, index) => (
        <Fragment key={index}>
          {value}
          {unit !== undefined && <Text variant="noteStrong" color="muted">{` ${unit} `}</Text>}
        </Fragment>
      ))}
    </Text>
  );
}
