import Activity from 'lucide-react-native/icons/activity';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/List';
import { SUBJECTS } from '../entries/subjects';

const BADGES = {
  activityDay: SUBJECTS.activity,
  sleepSession: SUBJECTS.sleep,
  bodyMeasurement: SUBJECTS.body,
  pressureReading: SUBJECTS.heart,
  heartRateDay: { glyph: Activity, tone: SUBJECTS.heart.tone },
  userHabit: { glyph: CircleCheck, tone: 'green' },
} as const;

type ShownKind = keyof typeof BADGES;
export const SHOWN_KINDS = Object.keys(BADGES) as ShownKind[];

export function KindRow({
  kind,
  ...row
}: { kind: ShownKind } & Omit<ComponentProps<typeof ListRow>, 'title'>) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`transfer.kinds.${kind}`)}
      badge={<IconBadge {...BADGES[kind]} size={40} />}
      {...row}
    />
  );
}
