import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Equal from 'lucide-react-native/icons/equal';
import { SUBJECTS } from '../entries/subjects';

export const REVIEW_LOOK = { glyph: CalendarCheck, tone: 'violet' } as const;

export const TOPIC_LOOKS = {
  steps: { glyph: SUBJECTS.activity.glyph, color: 'activity' },
  sleep: { glyph: SUBJECTS.sleep.glyph, color: 'sleep' },
  weight: { glyph: SUBJECTS.body.glyph, color: 'body' },
  pressure: { glyph: SUBJECTS.heart.glyph, color: 'heart' },
  habits: { glyph: CircleCheck, color: 'accent' },
} as const;

/** Up and down share a colour: the review describes a week and does not mark it. */
export const CHANGE_LOOKS = {
  lower: { glyph: ArrowDown, tone: 'blue' },
  steady: { glyph: Equal, tone: 'grey' },
  higher: { glyph: ArrowUp, tone: 'blue' },
} as const;
