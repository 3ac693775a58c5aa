import { Card } from '../../ui/Card';
import { Quantity, type Amount } from '../../ui/Quantity';
import { Text } from '../../ui/Text';

export function StatCard({
  label,
  amounts,
  note,
}: {
  label: string;
  amounts: Amount | Amount[];
  note?: string;
}) {
  return (
    <Card gap="xs" style={{ flexGrow: 1 }}>
      <Text variant="note" color="muted">
        {label}
      </Text>
      <Quantity amounts={amounts} />
      {note !== undefined && (
        <Text variant="note" color="muted">
          {note}
        </Text>
      )}
    </Card>
  );
}
