import type { HabitCategory } from '@abt/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Apple from 'lucide-react-native/icons/apple';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Backpack from 'lucide-react-native/icons/backpack';
import Bean from 'lucide-react-native/icons/bean';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Blinds from 'lucide-react-native/icons/blinds';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BusFront from 'lucide-react-native/icons/bus-front';
import Carrot from 'lucide-react-native/icons/carrot';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Leaf from 'lucide-react-native/icons/leaf';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Moon from 'lucide-react-native/icons/moon';
import Nut from 'lucide-react-native/icons/nut';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Phone from 'lucide-react-native/icons/phone';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import WineOff from 'lucide-react-native/icons/wine-off';
import Zap from 'lucide-react-native/icons/zap';
import { IconBadge, type Glyph } from '../../ui/Icon';

const CATEGORY_LOOKS = {
  fitness: { glyph: Dumbbell, tone: 'green' },
  nutrition: { glyph: Apple, tone: 'orange' },
  wellbeing: { glyph: Flower2, tone: 'violet' },
} as const;

const GLYPHS: Record<string, Glyph> = {
  'walk-8000': Footprints,
  'take-stairs': ChevronsUp,
  'lunch-walk': Sandwich,
  'walk-and-talk': Phone,
  'kettle-squats': ArrowDownUp,
  'wall-push-ups': BicepsFlexed,
  'one-leg-stand': PersonStanding,
  'morning-stretch': Sunrise,
  'brisk-minute': Zap,
  'last-stop-on-foot': BusFront,
  'afternoon-stand-up': Armchair,
  'evening-strength': Dumbbell,
  'morning-water': GlassWater,
  'weigh-in': Weight,
  'breakfast-fruit': Apple,
  'lunch-vegetables': Carrot,
  'wholegrain-breakfast': Wheat,
  'handful-of-nuts': Nut,
  'water-with-dinner': Droplets,
  'taste-before-salt': Leaf,
  'pulses-for-dinner': Bean,
  'screen-free-lunch': Utensils,
  'pack-a-snack': Backpack,
  'alcohol-free-evening': WineOff,
  'sleep-7h': Moon,
  'slow-breathing': Wind,
  'screens-off': Smartphone,
  'measure-pressure': HeartPulse,
  'morning-daylight': Sun,
  'steady-waking': AlarmClock,
  'early-caffeine': Coffee,
  'tomorrows-list': ListChecks,
  'three-good-things': Sparkles,
  'message-a-friend': MessageCircleHeart,
  'window-break': Blinds,
  'close-the-workday': Briefcase,
};

/** A tip, or a habit that the person wrote, has the picture of its category. */
export function HabitBadge({
  id,
  category,
  size,
}: {
  id: string;
  category: HabitCategory;
  size?: number;
}) {
  const { glyph, tone } = CATEGORY_LOOKS[category];
  return <IconBadge glyph={GLYPHS[id] ?? glyph} tone={tone} size={size} />;
}
