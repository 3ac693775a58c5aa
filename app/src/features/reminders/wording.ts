import type { NotificationTopic, Preferences } from '@abt/engine';
import { createI18n } from '../../i18n/createI18n';
import { resolveLanguage, type Language } from '../../i18n/language';
import type { PhoneLocale } from '../../shell';

function createWording(language: Language) {
  const { t } = createI18n(language);

  function textOf(topic: NotificationTopic): { title: string; body: string } {
    switch (topic.kind) {
      case 'habit':
        return { title: topic.title[language], body: t('reminders.notification.habit') };
      case 'sitting':
        return {
          title: t(`reminders.notification.sitting.${topic.part}`),
          body: t('reminders.notification.sitting.body', { day: topic.day }),
        };
      default:
        return t(`reminders.notification.${topic.kind}`, { returnObjects: true });
    }
  }
  return { textOf, channelNames: t('reminders.channels', { returnObjects: true }) };
}

export type Wording = ReturnType<typeof createWording>;

const wordings: Partial<Record<Language, Wording>> = {};

/** Needs no screen, so background runs speak the user's language too. */
export function notificationWording(choice: Preferences['language'], locale: PhoneLocale): Wording {
  const { language } = resolveLanguage(choice, locale);
  return (wordings[language] ??= createWording(language));
}
