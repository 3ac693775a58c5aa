import type { HabitArticle } from './types';

export const wellbeingHabits: HabitArticle[] = [
  {
    id: 'sleep-7h',
    moment: 'bedtime',
    metric: 'sleep',
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Sleep {target} hours',
        purpose: 'Gives your body and mind the time they need to recover.',
        background:
          'Sleep experts recommend seven to nine hours for adults and eight to ten for teenagers. What counts here is time asleep, naps included, on the day you wake up. Nobody sleeps every minute in bed, so count back from your alarm and add half an hour.',
      },
      de: {
        title: '{target} Stunden schlafen',
        purpose: 'Gibt Körper und Kopf genug Zeit, sich zu erholen.',
        background:
          'Fachleute empfehlen Erwachsenen sieben bis neun Stunden Schlaf, Jugendlichen acht bis zehn. Hier zählt die geschlafene Zeit samt Nickerchen, und zwar für den Tag, an dem du aufwachst. Niemand schläft jede Minute im Bett: Rechne vom Wecker zurück und leg eine halbe Stunde drauf.',
      },
    },
  },
  {
    id: 'slow-breathing',
    moment: 'evening',
    minutes: 5,
    infoCode: 'stress',
    texts: {
      en: {
        title: 'Breathe slowly for five minutes',
        purpose: 'Helps you switch from the day to the evening.',
        background:
          'Breathe in through your nose, add a second short breath, then let it all out slowly through your mouth. In a Stanford trial with about a hundred adults, five minutes of this a day for a month lifted mood and slowed the resting breath. Stop if you feel dizzy.',
      },
      de: {
        title: 'Fünf Minuten ruhig atmen',
        purpose: 'Hilft dir, vom Tag auf den Abend umzuschalten.',
        background:
          'Atme durch die Nase ein, nimm noch einen kurzen Atemzug dazu und lass die Luft dann langsam durch den Mund ausströmen. In einer Stanford-Studie mit rund hundert Erwachsenen hoben fünf Minuten täglich binnen eines Monats die Stimmung und beruhigten den Atem. Hör auf, wenn dir schwindlig wird.',
      },
    },
  },
  {
    id: 'screens-off',
    moment: 'bedtime',
    minutes: 1,
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Put the phone away before bed',
        purpose: 'Keeps “one more minute” from eating into your sleep.',
        background:
          'A phone delays sleep in three ways: it takes time, it keeps your mind busy, and its light tells your body clock that it is still day. Set your alarm half an hour before bed, then charge the phone where you can hear it but cannot reach it.',
      },
      de: {
        title: 'Vor dem Schlafen das Handy weglegen',
        purpose: 'Damit „nur noch kurz“ nicht deinen Schlaf kostet.',
        background:
          'Das Handy schiebt den Schlaf gleich dreifach hinaus: Es kostet Zeit, hält den Kopf auf Trab, und sein Licht meldet der inneren Uhr, es sei noch Tag. Stell eine halbe Stunde vor dem Zubettgehen den Wecker und lade das Handy dort, wo du es hörst, aber nicht erreichst.',
      },
    },
  },
  {
    id: 'measure-pressure',
    moment: 'morning',
    minutes: 8,
    metric: 'bpReading',
    infoCode: 'pressure',
    texts: {
      en: {
        title: 'Measure your blood pressure',
        purpose: 'Builds a record that says more than any single reading.',
        background:
          'Blood pressure changes from minute to minute, and raised pressure usually cannot be felt. Sit quietly for five minutes with your back supported, your feet on the floor and the cuff at heart height. Measure twice, a minute apart, and take the readings to your next appointment.',
      },
      de: {
        title: 'Blutdruck messen',
        purpose: 'Ergibt einen Verlauf, der mehr sagt als jeder Einzelwert.',
        background:
          'Der Blutdruck ändert sich von Minute zu Minute, und erhöhte Werte spürt man meist nicht. Sitz fünf Minuten ruhig: Rücken angelehnt, Füße am Boden, Manschette auf Herzhöhe. Miss zweimal im Abstand von einer Minute und nimm die Werte zum nächsten Arzttermin mit.',
      },
    },
  },
];
