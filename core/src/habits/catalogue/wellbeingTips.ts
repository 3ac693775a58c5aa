import type { Article } from './types';

export const wellbeingTips: Article[] = [
  {
    id: 'one-missed-day',
    texts: {
      en: {
        title: 'One missed day undoes nothing',
        purpose: 'A streak starts again, but your practice stays.',
        background:
          'A London study followed 96 people who were building a daily habit. By its estimate, that typically takes 66 days, with a range from 18 to 254. Missing a single day made hardly any difference. What counts is picking it up again.',
      },
      de: {
        title: 'Ein verpasster Tag macht nichts kaputt',
        purpose: 'Die Serie beginnt von vorn, deine Übung bleibt.',
        background:
          'Eine Londoner Studie begleitete 96 Menschen beim Aufbau einer täglichen Gewohnheit. Bis sie von selbst läuft, dauert es demnach geschätzt 66 Tage, je nach Person 18 bis 254. Ein einzelner verpasster Tag machte kaum einen Unterschied. Entscheidend ist, wieder einzusteigen.',
      },
    },
  },
  {
    id: 'when-then',
    texts: {
      en: {
        title: 'Give a new habit a fixed cue',
        purpose: 'With a when-then plan, you need not rely on remembering.',
        background:
          'Many experiments show that people follow through more often when they have decided exactly when and where to act. The situation then does the remembering. Choose something that happens every day: “When I close my laptop, then I will walk round the block.”',
      },
      de: {
        title: 'Gib einer Gewohnheit einen festen Auslöser',
        purpose: 'Mit einem Wenn-dann-Plan musst du nicht ständig daran denken.',
        background:
          'Viele Experimente zeigen: Vorsätze gelingen öfter, wenn feststeht, wann und wo du handelst. Dann übernimmt die Situation das Erinnern. Wähle etwas, das jeden Tag passiert: „Wenn ich den Laptop zuklappe, dann gehe ich einmal um den Block.“',
      },
    },
  },
  {
    id: 'two-hours-outdoors',
    infoCode: 'stress',
    texts: {
      en: {
        title: 'Collect two hours of green a week',
        purpose: 'Short visits to a park add up, and may do you good.',
        background:
          'In a survey of almost 20,000 people in England, those who spent at least two hours a week in nature more often reported good health and well-being. It made no difference whether that was one long outing or several short ones. Twenty minutes a day gets you there.',
      },
      de: {
        title: 'Sammle zwei Stunden Grün pro Woche',
        purpose: 'Kurze Besuche im Park summieren sich und können dir guttun.',
        background:
          'In einer Befragung von fast 20.000 Menschen in England fühlten sich diejenigen häufiger gesund und wohl, die mindestens zwei Stunden pro Woche in der Natur waren. Ob am Stück oder in mehreren kurzen Runden, spielte keine Rolle. Zwanzig Minuten am Tag reichen dafür.',
      },
    },
  },
  {
    id: 'cannot-sleep',
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Can’t sleep? Get up for a while',
        purpose: 'Keep your bed a place for sleeping, not for brooding.',
        background:
          'Sleep cannot be forced, and watching the clock makes it harder. If you have been awake for what feels like 20 minutes, get up and do something calm in dim light until you are sleepy. If poor nights go on for weeks, talk to a doctor.',
      },
      de: {
        title: 'Du liegst wach? Steh kurz auf',
        purpose: 'So bleibt das Bett ein Ort zum Schlafen, nicht zum Grübeln.',
        background:
          'Schlaf lässt sich nicht erzwingen, und der Blick auf die Uhr macht es schwerer. Wenn du gefühlt 20 Minuten wach liegst, steh auf und tu bei gedämpftem Licht etwas Ruhiges, bis du müde wirst. Halten schlechte Nächte über Wochen an, hol dir ärztlichen Rat.',
      },
    },
  },
  {
    id: 'short-early-naps',
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Keep naps short and early',
        purpose: 'Get the lift without paying for it at night.',
        background:
          'A nap of up to about 20 minutes usually stays in light sleep, so you wake up clear-headed. Long or late naps use up some of the tiredness that you need at bedtime. Night shifts are different: there, a longer nap beforehand can help.',
      },
      de: {
        title: 'Nickerchen: kurz und früh',
        purpose: 'So tankst du auf, ohne es nachts zu büßen.',
        background:
          'Bei einem Nickerchen bis etwa 20 Minuten bleibst du meist im leichten Schlaf und wachst mit klarem Kopf auf. Lange oder späte Nickerchen verbrauchen Müdigkeit, die du abends brauchst. Anders bei Nachtschichten: Da kann ein längerer Schlaf vorab helfen.',
      },
    },
  },
  {
    id: 'warm-shower',
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'A warm shower helps you drop off',
        purpose: 'One to two hours before bed, it prepares your body for sleep.',
        background:
          'Your core temperature falls as sleep approaches. Warm water sends blood to your hands and feet, which then give off heat and help that along. In a review of 13 studies, as little as ten minutes in a warm shower or bath shortened the time it took to fall asleep.',
      },
      de: {
        title: 'Eine warme Dusche hilft beim Einschlafen',
        purpose: 'Ein bis zwei Stunden vor dem Zubettgehen stimmt sie den Körper auf Schlaf ein.',
        background:
          'Vor dem Schlaf sinkt die Temperatur im Körperinneren. Warmes Wasser lenkt Blut in Hände und Füße, die dann Wärme abgeben und so nachhelfen. Laut einer Auswertung von 13 Studien verkürzten schon zehn Minuten unter der warmen Dusche oder in der Wanne die Einschlafzeit.',
      },
    },
  },
  {
    id: 'arm-on-the-table',
    infoCode: 'pressure',
    texts: {
      en: {
        title: 'Measuring blood pressure? Arm on the table',
        purpose: 'A supported arm gives a truer reading.',
        background:
          'In a trial with 133 adults, the upper number came out about 4 mmHg higher with the arm in the lap than on a desk, and about 6.5 higher with the arm hanging down. Rest your arm so that the middle of the cuff is level with your heart.',
      },
      de: {
        title: 'Blutdruck messen? Arm auf den Tisch',
        purpose: 'Mit aufgelegtem Arm stimmt der Wert besser.',
        background:
          'In einer Studie mit 133 Erwachsenen lag der obere Wert rund 4 mmHg höher, wenn der Arm im Schoß statt auf dem Tisch lag, und rund 6,5 höher, wenn er herabhing. Leg den Arm so ab, dass die Mitte der Manschette auf Herzhöhe ist.',
      },
    },
  },
  {
    id: 'cool-dark-quiet',
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Cool, dark and quiet',
        purpose: 'Set up your bedroom once and gain every night.',
        background:
          'Heat, light and noise can disturb sleep even when you do not remember waking. Air the room, turn the heating down and cover small lights. An eye mask and earplugs cost little, and they help most when you have to sleep by day.',
      },
      de: {
        title: 'Kühl, dunkel und leise',
        purpose: 'Richte dein Schlafzimmer einmal ein und profitiere jede Nacht.',
        background:
          'Wärme, Licht und Lärm können den Schlaf stören, auch wenn du dich an kein Aufwachen erinnerst. Lüfte, dreh die Heizung herunter und deck kleine Lämpchen ab. Schlafmaske und Ohrstöpsel kosten wenig und helfen besonders, wenn du tagsüber schlafen musst.',
      },
    },
  },
];
