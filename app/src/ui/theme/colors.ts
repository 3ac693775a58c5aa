/** A colour for marks, a pale ground, and text that reads on that ground and on a card. */
interface Tone {
  mark: string;
  soft: string;
  text: string;
}

const light = {
  ground: '#F7F5F0',
  card: '#FFFFFF',
  line: '#E7E4DC',
  outline: '#858F8A',
  ink: '#1C2622',
  muted: '#5C6862',
  accent: '#17694A',
  onAccent: '#FFFFFF',
  danger: '#A51D2D',
  scrim: '#11161480',

  activity: '#1B7A50',
  sleep: '#5B50C8',
  body: '#1768A8',
  heart: '#C02F4E',

  belowGoal: '#8CC7A8',
  deepSleep: '#5B50C8',
  plainSleep: '#8E86D9',
  lightSleep: '#B4AEE8',
  awake: '#F3B46E',

  /** The warning looks the same in both themes. */
  critical: '#A51D2D',
  onCritical: '#FFFFFF',
  inkOnWhite: '#1C2622',
};

export type ColorName = keyof typeof light;

const dark: typeof light = {
  ...light,
  ground: '#111614',
  card: '#1C2320',
  line: '#2E3833',
  outline: '#74817B',
  ink: '#EEF2EF',
  muted: '#A2AEA8',
  accent: '#6FD6A2',
  onAccent: '#0D1F17',
  danger: '#FF9A9F',
  scrim: '#000000A6',

  activity: '#6FD6A2',
  sleep: '#ABA3FF',
  body: '#74B9F2',
  heart: '#FF8DA3',

  belowGoal: '#41795E',
  deepSleep: '#ABA3FF',
  plainSleep: '#8A84CE',
  lightSleep: '#67659C',
};

const lightTones = {
  green: { mark: '#3DAE73', soft: '#DDF3E6', text: '#17694A' },
  yellow: { mark: '#E0B620', soft: '#FCF1CD', text: '#6E5600' },
  orange: { mark: '#EE923F', soft: '#FCE4CC', text: '#8F4708' },
  red: { mark: '#D9553F', soft: '#FBDDD8', text: '#A1301D' },
  crimson: { mark: '#A51D2D', soft: '#F7D4D9', text: '#A51D2D' },
  blue: { mark: '#7FACE4', soft: '#DFEAF6', text: '#175C96' },
  violet: { mark: '#9C94E0', soft: '#E9E7F8', text: '#5248B8' },
  grey: { mark: '#A5ADA9', soft: '#E9EAE8', text: '#535E58' },
};

export type ToneName = keyof typeof lightTones;

const darkTones: Record<ToneName, Tone> = {
  green: { mark: '#5CC88F', soft: '#274334', text: '#8BE3B6' },
  yellow: { mark: '#E8C545', soft: '#413B21', text: '#F2D976' },
  orange: { mark: '#F3A55C', soft: '#473424', text: '#F9C08A' },
  red: { mark: '#EE7561', soft: '#4A2E2A', text: '#FFAC9E' },
  crimson: { mark: '#F2476A', soft: '#54222C', text: '#FFA3B1' },
  blue: { mark: '#7FACE4', soft: '#243647', text: '#A3CBF7' },
  violet: { mark: '#ABA3FF', soft: '#32324A', text: '#C5BFFF' },
  grey: { mark: '#74817B', soft: '#2E3534', text: '#B9C3BE' },
};

export const palettes = {
  light: { colors: light, tones: lightTones },
  dark: { colors: dark, tones: darkTones },
};
