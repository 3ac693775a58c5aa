import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Weight from 'lucide-react-native/icons/weight';

export const SUBJECTS = {
  activity: { glyph: Footprints, tone: 'green' },
  sleep: { glyph: Moon, tone: 'violet' },
  body: { glyph: Weight, tone: 'blue' },
  heart: { glyph: HeartPulse, tone: 'crimson' },
} as const;

export type Subject = keyof typeof SUBJECTS;
