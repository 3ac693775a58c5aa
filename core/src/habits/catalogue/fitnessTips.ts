import type { Article } from './types';

export const fitnessTips: Article[] = [
  {
    id: 'every-minute-counts',
    infoCode: 'activity',
    texts: {
      en: {
        title: 'Every minute of movement counts',
        purpose: 'Even two spare minutes do something for your health.',
        background:
          'Guidelines used to count activity only in bouts of ten minutes or more. The World Health Organization dropped that rule in 2020. Stairs, a dash to the station and carrying the shopping all add to your week.',
      },
      de: {
        title: 'Jede Minute Bewegung zählt',
        purpose: 'Schon mit zwei freien Minuten tust du etwas für deine Gesundheit.',
        background:
          'Früher zählte in den Empfehlungen nur Bewegung ab zehn Minuten am Stück. 2020 hat die Welt\u00ADgesundheits\u00ADorganisation diese Regel gestrichen. Die Treppe, der Spurt zum Bahnhof und das Tragen der Einkäufe zahlen alle auf deine Woche ein.',
      },
    },
  },
  {
    id: 'not-ten-thousand',
    infoCode: 'activity',
    texts: {
      en: {
        title: 'You don’t need 10,000 steps',
        purpose: 'A thousand more than usual is within reach, and worth having.',
        background:
          'In a large analysis, people who took around 5,800 steps a day had a 40 percent lower risk of dying during the study than those who took around 3,500. More steps added more, but less and less. Such studies show a link and not a cause, yet they suggest that the first extra steps matter most.',
      },
      de: {
        title: 'Es müssen keine 10.000 Schritte sein',
        purpose: 'Tausend mehr als sonst sind machbar und lohnen sich schon.',
        background:
          'In einer großen Auswertung hatten Menschen mit rund 5.800 Schritten am Tag ein 40 Prozent geringeres Sterberisiko als Menschen mit rund 3.500. Weitere Schritte brachten mehr, aber immer weniger. Solche Studien zeigen einen Zusammenhang, keine Ursache. Sie legen aber nahe, dass die ersten zusätzlichen Schritte am meisten zählen.',
      },
    },
  },
  {
    id: 'talk-test',
    infoCode: 'activity',
    texts: {
      en: {
        title: 'Brisk means you can talk but not sing',
        purpose: 'Find the right pace without a heart-rate monitor.',
        background:
          'Moderate effort speeds up your breathing and still leaves enough for a conversation. For most adults it begins at about 100 steps a minute, and vigorous effort at about 130. Count your steps for 15 seconds: from 25 you are there.',
      },
      de: {
        title: 'Zügig heißt: reden geht, singen nicht',
        purpose: 'So findest du das richtige Tempo ohne Pulsuhr.',
        background:
          'Bei mäßiger Anstrengung atmest du schneller, kannst dich aber noch unterhalten. Bei den meisten Erwachsenen beginnt sie bei etwa 100 Schritten pro Minute, hohe Anstrengung bei etwa 130. Zähl 15 Sekunden lang deine Schritte: Ab 25 passt das Tempo.',
      },
    },
  },
  {
    id: 'evening-exercise',
    infoCode: 'sleep',
    texts: {
      en: {
        title: 'Evening exercise rarely spoils sleep',
        purpose: 'That frees your evenings for the movement that the day had no room for.',
        background:
          'A review of 23 studies with healthy adults found that exercise in the evening did not harm sleep overall, and slightly increased deep sleep. The exception was hard training that ended within an hour of bedtime, so leave yourself time to wind down.',
      },
      de: {
        title: 'Sport am Abend stört den Schlaf selten',
        purpose: 'So bleibt der Abend für die Bewegung, die tagsüber keinen Platz hatte.',
        background:
          'Laut einer Auswertung von 23 Studien mit gesunden Erwachsenen schadet Sport am Abend dem Schlaf insgesamt nicht. Der Tiefschlaf nahm sogar leicht zu. Die Ausnahme war hartes Training, das weniger als eine Stunde vor dem Zubettgehen endete. Lass dir also Zeit zum Runterkommen.',
      },
    },
  },
  {
    id: 'walk-for-ideas',
    texts: {
      en: {
        title: 'Stuck on a problem? Walk',
        purpose: 'Turn thinking time into steps.',
        background:
          'In four experiments at Stanford, people came up with more ideas while walking than while sitting, even on a treadmill facing a blank wall. The effect lasted a little after they sat down. It did not help with puzzles that have one right answer.',
      },
      de: {
        title: 'Du kommst nicht weiter? Geh ein Stück',
        purpose: 'Mach aus Denkzeit Schritte.',
        background:
          'In vier Experimenten in Stanford hatten Menschen im Gehen mehr Einfälle als im Sitzen, sogar auf dem Laufband vor einer kahlen Wand. Die Wirkung hielt nach dem Hinsetzen noch kurz an. Bei Aufgaben mit nur einer richtigen Lösung half es nicht.',
      },
    },
  },
  {
    id: 'backs-like-walking',
    infoCode: 'sitting',
    texts: {
      en: {
        title: 'Your back likes a walk',
        purpose: 'Regular walks can help keep ordinary back pain away.',
        background:
          'An Australian trial followed 701 adults who had just got over low back pain. Those who built up a walking routine with a physiotherapist’s guidance typically went 208 days until the next episode, and the others 112. Have pain checked if it is severe, lasts, or comes with numbness.',
      },
      de: {
        title: 'Dein Rücken geht gern spazieren',
        purpose: 'Regelmäßiges Gehen kann gewöhnliche Kreuzschmerzen fernhalten.',
        background:
          'Eine australische Studie begleitete 701 Erwachsene, die gerade Kreuzschmerzen hinter sich hatten. Wer mit physio\u00ADtherapeutischer Anleitung regelmäßig ging, hatte typischerweise 208 Tage Ruhe, die anderen 112. Lass Schmerzen abklären, wenn sie stark sind, anhalten oder mit Taubheit einhergehen.',
      },
    },
  },
  {
    id: 'no-gym-needed',
    infoCode: 'strength',
    texts: {
      en: {
        title: 'Your own weight is enough to start',
        purpose: 'Get stronger without a gym or any equipment.',
        background:
          'Muscles respond to effort, wherever it comes from. Standing up from a chair, push-ups against a table and heel raises cover a good part of the body. Repeat each until the last few feel hard, on two days a week or more.',
      },
      de: {
        title: 'Dein Körpergewicht reicht für den Anfang',
        purpose: 'So wirst du kräftiger, ohne Studio und ohne Geräte.',
        background:
          'Muskeln reagieren auf Anstrengung, egal woher sie kommt. Aufstehen vom Stuhl, Liegestütze am Tisch und Fersenheben decken schon viel ab. Wiederhole jede Übung, bis die letzten Male schwerfallen, und das an mindestens zwei Tagen pro Woche.',
      },
    },
  },
  {
    id: 'standing-is-not-walking',
    infoCode: 'sitting',
    texts: {
      en: {
        title: 'Standing is good, strolling is better',
        purpose: 'A few steps get more out of every break from sitting.',
        background:
          'A review of seven trials compared long sitting with short, frequent breaks. Standing up lowered blood sugar after a meal a little. Easy walking lowered it clearly more, and insulin too. So even at a standing desk, a lap of the room is worth it.',
      },
      de: {
        title: 'Stehen ist gut, Schlendern ist besser',
        purpose: 'Mit ein paar Schritten holst du mehr aus jeder Sitzpause.',
        background:
          'Eine Auswertung von sieben Studien verglich langes Sitzen mit kurzen, häufigen Pausen. Stehen senkte den Blutzucker nach dem Essen ein wenig. Lockeres Gehen senkte ihn deutlich stärker und das Insulin dazu. Auch am Stehtisch lohnt sich also eine Runde durchs Zimmer.',
      },
    },
  },
];
