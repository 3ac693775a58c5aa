import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Quantity, type Amount } from '../../ui/Quantity';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SUBJECTS, type Subject } from './subjects';

interface Props {
  subject: Subject;
  title: string;
  onPress: () => void;
  /** Text where there is data, but none that is recent. Null where there is none at all. */
  content: { amounts: Amount | Amount[]; bar: ReactNode; note: string } | string | null;
}

/** A subject's place on Today. */
export function Tile({ subject, title, onPress, content }: Props) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Card gap="xs" onPress={onPress} style={{ flexGrow: 1, minHeight: 124, padding: 14 }}>
      <Row gap="xs">
        <Icon glyph={SUBJECTS[subject].glyph} color={subject} size={isLargeText ? 26 : 18} />
        <Text variant="label" color={subject}>
          {title}
        </Text>
      </Row>
      {content === null || typeof content === 'string' ? (
        <Text color="muted">{content ?? t('entries.noData')}</Text>
      ) : (
        <>
          <Quantity amounts={content.amounts} />
          {content.bar}
          <Text variant="note" color="muted">
            {content.note}
          </Text>
        </>
      )}
    </Card>
  );
}
