import type { HabitArticle } from './types';

export const fitnessHabits: HabitArticle[] = [
  {
    id: 'walk-8000',
    moment: 'daytime',
    metric: 'steps',
    infoCode: 'activity',
    texts: {
      en: {
        title: 'Walk {target} steps',
        purpose: 'Adds up the movement that is already in your day.',
        background:
          'Across 15 studies with 47,000 adults, people who walked more lived longer. The benefit levelled off at 8,000 to 10,000 steps a day, and at 6,000 to 8,000 from age 60. The biggest difference was between very few steps and a few more, so any target above your usual day is a good one.',
      },
      de: {
        title: '{target} Schritte gehen',
        purpose: 'Macht mehr aus der Bewegung, die schon in deinem Tag steckt.',
        background:
          'In 15 Studien mit 47.000 Erwachsenen lebte länger, wer mehr ging. Der Nutzen flachte bei 8.000 bis 10.000 Schritten am Tag ab, ab 60 Jahren schon bei 6.000 bis 8.000. Am größten war der Unterschied zwischen sehr wenigen Schritten und etwas mehr. Jedes Ziel über deinem üblichen Tag ist also ein gutes.',
      },
    },
  },
  {
    id: 'take-stairs',
    moment: 'daytime',
    minutes: 2,
    infoCode: 'activity',
    texts: {
      en: {
        title: 'Take the stairs once',
        purpose: 'Gives your heart and legs a short workout on the way.',
        background:
          'Climbing stairs is one of the few hard efforts that an ordinary day offers. In a small Canadian trial, inactive young adults climbed three flights briskly, three times a day on three days a week. Six weeks later they were measurably fitter. Start with one staircase that you pass anyway.',
      },
      de: {
        title: 'Einmal die Treppe nehmen',
        purpose: 'Trainiert Herz und Beine im Vorbeigehen.',
        background:
          'Treppensteigen ist eine der wenigen echten Anstrengungen, die der Alltag bietet. In einer kleinen kanadischen Studie stiegen untrainierte junge Erwachsene an drei Tagen pro Woche je dreimal zügig drei Treppen hoch. Nach sechs Wochen waren sie messbar fitter. Fang mit einer Treppe an, an der du ohnehin vorbeikommst.',
      },
    },
  },
  {
    id: 'lunch-walk',
    moment: 'midday',
    minutes: 5,
    infoCode: 'sitting',
    texts: {
      en: {
        title: 'Walk five minutes after lunch',
        purpose: 'Softens the rise in blood sugar after a meal.',
        background:
          'Working muscles take sugar out of the blood. In laboratory trials, a few minutes of easy walking at intervals kept blood sugar lower after a meal than sitting did, and worked better than just standing. Once round the block or along the corridor is a start.',
      },
      de: {
        title: 'Nach dem Mittagessen fünf Minuten gehen',
        purpose: 'Dämpft den Anstieg des Blutzuckers nach dem Essen.',
        background:
          'Arbeitende Muskeln holen Zucker aus dem Blut. In Laborstudien blieb der Blutzucker nach dem Essen niedriger, wenn das Sitzen immer wieder durch ein paar Minuten lockeres Gehen unterbrochen wurde. Bloßes Stehen half weniger. Eine Runde um den Block oder über den Flur ist ein Anfang.',
      },
    },
  },
];
