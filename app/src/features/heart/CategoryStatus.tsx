import { pressureCategory, type Pressure } from '@abt/core';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Status } from '../../ui/Status';

export const CATEGORY_LOOKS = {
  normal: { glyph: Check, tone: 'green' },
  elevated: { glyph: ArrowUpRight, tone: 'yellow' },
  stage1: { glyph: ChevronUp, tone: 'orange' },
  stage2: { glyph: ChevronsUp, tone: 'red' },
  crisis: { glyph: TriangleAlert, tone: 'crimson' },
} as const;

export function CategoryStatus({ pressure }: { pressure: Pressure }) {
  const { t } = useTranslation();
  const category = pressureCategory(pressure);
  return <Status pill label={t(`heart.category.${category}`)} {...CATEGORY_LOOKS[category]} />;
}
