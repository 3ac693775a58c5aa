import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Units } from '@abt/core';
import type { Preferences } from '@abt/engine';
import { useEngineQuery } from '../data/engine';
import { PreferencesContext } from '../data/preferences';
import { ProfileContext } from '../data/profile';
import { useToday } from '../data/today';
import { createFormat } from '../i18n/format';
import { resolveLanguage } from '../i18n/language';
import { FormatContext } from '../i18n/useFormat';
import { useShell } from '../shell';
import { Appearance } from './Appearance';

function Formats({
  units,
  language,
  children,
}: PropsWithChildren<{ units: Units } & Pick<Preferences, 'language'>>) {
  const { t } = useTranslation();
  const today = useToday();
  const locale = useShell().locale();
  const { tag } = resolveLanguage(language, locale);
  const { uses24HourClock } = locale;
  const format = useMemo(
    () => createFormat({ t, tag, units, uses24HourClock, today }),
    [t, tag, units, uses24HourClock, today],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** Provides what the stored profile and preferences decide. */
export function Personalised({ children }: PropsWithChildren) {
  const [preferences, profile] = useEngineQuery(['person'], (engine) =>
    Promise.all([engine.preferences.get(), engine.profile.get()]),
  );
  return (
    <Appearance {...preferences}>
      <Formats units={profile?.units ?? 'metric'} language={preferences.language}>
        <PreferencesContext value={preferences}>
          <ProfileContext value={profile}>{children}</ProfileContext>
        </PreferencesContext>
      </Formats>
    </Appearance>
  );
}
