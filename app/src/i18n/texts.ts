import * as account from '../features/account/texts';
import * as activity from '../features/activity/texts';
import * as body from '../features/body/texts';
import * as companion from '../features/companion/texts';
import * as devices from '../features/devices/texts';
import * as entries from '../features/entries/texts';
import * as habits from '../features/habits/texts';
import * as healthStore from '../features/health-store/texts';
import * as heart from '../features/heart/texts';
import * as measuringWeek from '../features/measuring-week/texts';
import * as onboarding from '../features/onboarding/texts';
import * as profile from '../features/profile/texts';
import * as progress from '../features/progress/texts';
import * as reminders from '../features/reminders/texts';
import * as report from '../features/report/texts';
import * as settings from '../features/settings/texts';
import * as sleep from '../features/sleep/texts';
import * as today from '../features/today/texts';
import * as transfer from '../features/transfer/texts';
import * as common from './common';
import type { Language } from './language';

const SUBJECTS = {
  common,
  account,
  activity,
  body,
  companion,
  devices,
  entries,
  habits,
  healthStore,
  heart,
  measuringWeek,
  onboarding,
  profile,
  progress,
  reminders,
  report,
  settings,
  sleep,
  today,
  transfer,
};

export type Texts = { [Subject in keyof typeof SUBJECTS]: (typeof SUBJECTS)[Subject]['en'] } & {
  /** Every subject's explanations of its engine's refusals, by their codes. */
  refusals: Record<string, string>;
};

export function textsIn(language: Language) {
  const texts = Object.entries(SUBJECTS).map(
    ([name, subject]) => [name, subject[language]] as const,
  );
  const refusals = texts.flatMap(([, text]) =>
    'refusals' in text ? Object.entries(text.refusals) : [],
  );
  return { ...Object.fromEntries(texts), refusals: Object.fromEntries(refusals) };
}
