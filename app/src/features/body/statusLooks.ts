import type { BmiCategory, NormState } from '@abt/core';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import type { Glyph } from '../../ui/Icon';
import type { ToneName } from '../../ui/theme';

interface Look {
  glyph: Glyph;
  tone: ToneName;
}

export const NORM_LOOKS: Record<NormState, Look> = {
  below: { glyph: ChevronDown, tone: 'blue' },
  normal: { glyph: Check, tone: 'green' },
  above: { glyph: ChevronUp, tone: 'orange' },
};

export const BMI_LOOKS: Record<BmiCategory, Look> = {
  underweight: NORM_LOOKS.below,
  normal: NORM_LOOKS.normal,
  overweight: NORM_LOOKS.above,
  obese: { glyph: ChevronsUp, tone: 'red' },
};
