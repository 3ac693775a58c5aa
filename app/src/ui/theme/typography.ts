import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

export const fonts = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

/** Text that is large already grows less, as it does in the phones' own apps. */
const variant = (
  fontFamily: keyof typeof fonts,
  fontSize: number,
  lineHeight: number,
  maxScale = 2,
) => ({
  fontFamily,
  fontSize,
  lineHeight,
  maxScale,
});

export const textVariants = {
  giant: variant('Figtree_800ExtraBold', 64, 72, 1),
  hero: variant('Figtree_800ExtraBold', 44, 50, 1.2),
  title: variant('Figtree_800ExtraBold', 30, 36, 1.25),
  value: variant('Figtree_800ExtraBold', 28, 34, 1.5),
  heading: variant('Figtree_800ExtraBold', 22, 28, 1.4),
  subheading: variant('Figtree_700Bold', 17, 22, 1.8),
  /** Seven columns, and the month and year between two arrows, must fit a width of 320. */
  calendar: variant('Figtree_700Bold', 16, 22, 1.2),
  label: variant('Figtree_700Bold', 15, 20),
  body: variant('Figtree_400Regular', 15, 21),
  noteStrong: variant('Figtree_600SemiBold', 13, 18),
  note: variant('Figtree_400Regular', 13, 18),
  axis: variant('Figtree_400Regular', 12, 16, 1.3),
  tab: variant('Figtree_600SemiBold', 12, 16, 1),
};

export type TextVariant = keyof typeof textVariants;
