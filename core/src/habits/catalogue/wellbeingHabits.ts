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
  {
    id: 'morning-daylight',
    moment: 'morning',
    minutes: 5,
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Step into daylight after getting up',
        purpose: 'Tells your body clock that the day has begun.',
        background:
          'Light is the main signal that sets your body clock, and light early in your day helps you get sleepy on time. Even under clouds it is usually many times brighter outside than in a lit room. Take your first drink to the balcony or the door. Longer is better.',
      },
      de: {
        title: 'Nach dem Aufstehen ans Tageslicht gehen',
        purpose: 'Sagt deiner inneren Uhr, dass der Tag begonnen hat.',
        background:
          'Licht ist der wichtigste Taktgeber der inneren Uhr. Früh am Tag hilft es dir, abends rechtzeitig müde zu werden. Selbst bei Wolken ist es draußen meist um ein Vielfaches heller als im beleuchteten Zimmer. Nimm dein erstes Getränk mit auf den Balkon oder vor die Tür. Länger ist besser.',
      },
    },
  },
  {
    id: 'steady-waking',
    moment: 'morning',
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Get up at your usual time',
        purpose: 'Makes falling asleep and waking up easier.',
        background:
          'You cannot decide when to fall asleep, but you can decide when to get up, and a steady morning makes you tired at a steady hour. A long lie-in shifts that rhythm like a small jet lag. Try to stay within an hour of your usual time, at weekends too.',
      },
      de: {
        title: 'Zur gewohnten Zeit aufstehen',
        purpose: 'Erleichtert das Einschlafen und das Aufwachen.',
        background:
          'Wann du einschläfst, kannst du nicht bestimmen, wohl aber, wann du aufstehst. Ein fester Morgen macht dich abends zur selben Zeit müde. Langes Ausschlafen verschiebt diesen Rhythmus wie ein kleiner Jetlag. Weich möglichst höchstens eine Stunde ab, auch am Wochenende.',
      },
    },
  },
  {
    id: 'early-caffeine',
    moment: 'midday',
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Have your last caffeine with lunch',
        purpose: 'Gives the caffeine time to wear off before bed.',
        background:
          'After about five hours, half of the caffeine is still in your body, though people differ a lot. In a small trial, the amount in roughly four cups of coffee disturbed sleep even when taken six hours before bed. Cola, energy drinks and black or green tea count too.',
      },
      de: {
        title: 'Nach dem Mittagessen kein Koffein mehr',
        purpose: 'Gibt dem Koffein Zeit, bis zum Abend abzuklingen.',
        background:
          'Nach rund fünf Stunden ist noch die Hälfte des Koffeins im Körper, wobei das von Mensch zu Mensch stark schwankt. In einer kleinen Studie störte die Menge aus etwa vier Tassen Kaffee den Schlaf selbst sechs Stunden vor dem Zubettgehen. Auch Cola, Energydrinks, schwarzer und grüner Tee zählen.',
      },
    },
  },
  {
    id: 'tomorrows-list',
    moment: 'bedtime',
    minutes: 5,
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Write down tomorrow’s tasks before bed',
        purpose: 'Gets unfinished business out of your head.',
        background:
          'In a sleep laboratory, 57 young adults wrote for five minutes before bed. Those who listed what they still had to do fell asleep about nine minutes sooner than those who listed what they had done. It was one small study, but it is easy to try. Be specific, and use paper.',
      },
      de: {
        title: 'Vor dem Schlafen die Aufgaben für morgen notieren',
        purpose: 'Holt Unerledigtes aus deinem Kopf.',
        background:
          'Im Schlaflabor schrieben 57 junge Erwachsene vor dem Zubettgehen fünf Minuten lang. Wer notierte, was noch zu tun war, schlief rund neun Minuten früher ein als die Gruppe, die Erledigtes aufschrieb. Die Studie war klein, aber ein Versuch kostet wenig. Schreib konkret und auf Papier.',
      },
    },
  },
  {
    id: 'three-good-things',
    moment: 'bedtime',
    minutes: 3,
    infoCode: 'stress',
    texts: {
      en: {
        title: 'Note three good things in the evening',
        purpose: 'Ends the day on what went well.',
        background:
          'Annoyances tend to stay in mind longer than pleasant moments. Write down three things that went well today, however small, and what led to them. In trials this lifted people’s mood, although in some the effect faded after they stopped.',
      },
      de: {
        title: 'Abends drei gute Dinge aufschreiben',
        purpose: 'Lässt den Tag mit dem enden, was gut war.',
        background:
          'Ärger bleibt oft länger im Kopf als schöne Momente. Schreib drei Dinge auf, die heute gut liefen, egal wie klein, und wie es dazu kam. In Studien hob das die Stimmung, auch wenn die Wirkung teils nachließ, sobald die Übung endete.',
      },
    },
  },
  {
    id: 'message-a-friend',
    moment: 'midday',
    minutes: 2,
    infoCode: 'stress',
    texts: {
      en: {
        title: 'Message someone you like in your break',
        purpose: 'Keeps friendships alive in a busy week.',
        background:
          'It is easy to put off getting in touch until there is time for a proper talk. In a series of experiments, people consistently underestimated how much a short message would be appreciated, most of all when it came as a surprise. “I just thought of you” is enough.',
      },
      de: {
        title: 'In der Pause einem lieben Menschen schreiben',
        purpose: 'Hält Freundschaften auch in vollen Wochen lebendig.',
        background:
          'Oft meldet man sich nicht, weil die Zeit für ein richtiges Gespräch fehlt. In einer Reihe von Experimenten unterschätzten Menschen immer wieder, wie sehr sich andere über eine kurze Nachricht freuen, besonders über eine unerwartete. „Ich musste gerade an dich denken“ genügt.',
      },
    },
  },
  {
    id: 'window-break',
    moment: 'daytime',
    minutes: 3,
    infoCode: 'stress',
    texts: {
      en: {
        title: 'Pause at the window between two tasks',
        purpose: 'Tops up your energy before it runs out.',
        background:
          'An analysis of 22 studies found that breaks of up to ten minutes left people a little more energetic and less tired, without hurting their work. When you finish a task, stand up, let your shoulders drop and look into the distance. Leave the phone on the desk.',
      },
      de: {
        title: 'Zwischen zwei Aufgaben ans Fenster gehen',
        purpose: 'Lädt deinen Akku auf, bevor er leer ist.',
        background:
          'Laut einer Auswertung von 22 Studien machen Pausen von bis zu zehn Minuten etwas frischer und weniger müde, ohne dass die Leistung leidet. Steh nach einer Aufgabe auf, lass die Schultern sinken und schau in die Ferne. Das Handy bleibt auf dem Tisch.',
      },
    },
  },
  {
    id: 'close-the-workday',
    moment: 'evening',
    minutes: 2,
    weekdays: [1, 2, 3, 4, 5],
    infoCode: 'stress',
    texts: {
      en: {
        title: 'Put work out of sight when you finish',
        purpose: 'Draws a line between work and your evening.',
        background:
          'Across many studies, people who switch off from work in their free time are less exhausted and sleep better. A small closing routine marks the moment: note where you will pick up, put the laptop or the schoolbooks away, and mute work messages until the morning.',
      },
      de: {
        title: 'Zum Feierabend die Arbeit wegräumen',
        purpose: 'Zieht einen Strich zwischen Arbeit und Abend.',
        background:
          'Wer in der Freizeit von der Arbeit abschaltet, ist laut vielen Studien weniger erschöpft und schläft besser. Ein kleines Ritual markiert den Moment: Notiere, wo du weitermachst, räum Laptop oder Schulsachen weg und schalte berufliche Nachrichten bis zum Morgen stumm.',
      },
    },
  },
];
