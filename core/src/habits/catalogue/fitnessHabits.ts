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
        purpose: 'Keeps your heart and muscles working, without a workout.',
        background:
          'Across 15 studies with 47,000 adults, people who walked more lived longer. The benefit levelled off at 8,000 to 10,000 steps a day, and at 6,000 to 8,000 from age 60. The biggest difference was between very few steps and a few more, so any target above your usual day is a good one.',
      },
      de: {
        title: '{target} Schritte gehen',
        purpose: 'Hält Herz und Muskeln in Schwung, ganz ohne Sport.',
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
  {
    id: 'walk-and-talk',
    moment: 'daytime',
    minutes: 5,
    infoCode: 'sitting',
    texts: {
      en: {
        title: 'Walk during one phone call',
        purpose: 'Adds steps without taking any extra time.',
        background:
          'Most people take around 100 steps a minute, so a five-minute call on foot is worth about 500 steps. Over a working week that makes 2,500. Let the ringing be your cue: stand up first, then answer.',
      },
      de: {
        title: 'Ein Telefonat im Gehen führen',
        purpose: 'Bringt Schritte, ohne Zeit zu kosten.',
        background:
          'Die meisten Menschen machen rund 100 Schritte pro Minute. Ein fünfminütiges Gespräch im Gehen bringt also etwa 500, in einer Arbeitswoche sind das 2.500. Nimm das Klingeln als Signal: erst aufstehen, dann rangehen.',
      },
    },
  },
  {
    id: 'kettle-squats',
    moment: 'morning',
    minutes: 1,
    infoCode: 'strength',
    texts: {
      en: {
        title: 'Do ten squats while the kettle boils',
        purpose: 'Keeps the muscles that lift you out of a chair strong.',
        background:
          'Squats work your thighs and buttocks, the largest muscles you have. Stand with your feet hip-width apart, push your hips back as if to sit down, and rise again. Go only as low as is comfortable, hold on to the counter if you like, and keep breathing.',
      },
      de: {
        title: 'Zehn Kniebeugen, bis das Wasser kocht',
        purpose: 'Kräftigt die Muskeln, die dich aus dem Stuhl heben.',
        background:
          'Kniebeugen fordern Oberschenkel und Gesäß, deine größten Muskeln. Stell die Füße hüftbreit auf, schieb das Becken nach hinten, als wolltest du dich setzen, und komm wieder hoch. Geh nur so tief, wie es angenehm ist, halt dich ruhig an der Arbeitsplatte fest und atme weiter.',
      },
    },
  },
  {
    id: 'wall-push-ups',
    moment: 'morning',
    minutes: 1,
    infoCode: 'strength',
    texts: {
      en: {
        title: 'Do ten wall push-ups before your shower',
        purpose: 'Trains the arms, chest and shoulders that walking leaves out.',
        background:
          'The World Health Organization advises working all the major muscle groups on at least two days a week. Put your hands on a wall at chest height, keep your body straight, and slowly bend and straighten your arms. Once ten feel easy, use the edge of a sturdy table.',
      },
      de: {
        title: 'Vor dem Duschen zehn Liegestütze an der Wand',
        purpose: 'Trainiert Arme, Brust und Schultern, die beim Gehen zu kurz kommen.',
        background:
          'Die Welt\u00ADgesundheits\u00ADorganisation rät, an mindestens zwei Tagen pro Woche alle großen Muskelgruppen zu kräftigen. Stütz die Hände auf Brusthöhe an die Wand, halte den Körper gerade und beuge und strecke langsam die Arme. Fallen dir zehn leicht, wechsle an die Kante eines stabilen Tischs.',
      },
    },
  },
  {
    id: 'one-leg-stand',
    moment: 'bedtime',
    minutes: 2,
    infoCode: 'strength',
    texts: {
      en: {
        title: 'Brush your teeth on one leg',
        purpose: 'Practises your balance in time that you spend anyway.',
        background:
          'Balance fades with age, and improves with practice. Across 39 trials with people over 60, programmes of balance and everyday-movement exercises cut falls by about a quarter. Standing on one leg is one such exercise. Keep a hand near the basin and change legs halfway.',
      },
      de: {
        title: 'Auf einem Bein Zähne putzen',
        purpose: 'Übt dein Gleichgewicht ganz nebenbei.',
        background:
          'Das Gleichgewicht lässt mit den Jahren nach und wird durch Übung besser. In 39 Studien mit Menschen ab 60 senkten Programme mit Gleichgewichts- und Alltagsübungen die Zahl der Stürze um rund ein Viertel. Der Einbeinstand ist so eine Übung. Lass eine Hand am Waschbecken und wechsle zur Halbzeit das Bein.',
      },
    },
  },
  {
    id: 'morning-stretch',
    moment: 'morning',
    minutes: 2,
    texts: {
      en: {
        title: 'Stretch for two minutes after getting up',
        purpose: 'Makes bending and reaching easier.',
        background:
          'A review of 189 studies found that holding stretches regularly makes people clearly more flexible, and that gentle stretching worked as well as hard stretching. Pick two places that feel stiff, such as calves and hips, and hold each side for 30 seconds. It may pull, but it should not hurt.',
      },
      de: {
        title: 'Nach dem Aufstehen zwei Minuten dehnen',
        purpose: 'Macht Bücken und Strecken leichter.',
        background:
          'Laut einer Auswertung von 189 Studien macht regelmäßiges Dehnen deutlich beweglicher, und sanftes Dehnen wirkt so gut wie kräftiges. Such dir zwei steife Stellen aus, etwa Waden und Hüfte, und halte jede Seite 30 Sekunden. Es darf ziehen, aber nicht wehtun.',
      },
    },
  },
  {
    id: 'brisk-minute',
    moment: 'daytime',
    minutes: 1,
    infoCode: 'activity',
    texts: {
      en: {
        title: 'Walk flat out for a minute on your way home',
        purpose: 'Raises your pulse without sportswear or a plan.',
        background:
          'In a British study of 25,000 adults who did no sport, those with three short bursts of effort a day lived longer than those with none. A burst was a minute or two, like hurrying for a bus. That is a link, not proof. If you have a heart condition or very high blood pressure, ask your doctor first.',
      },
      de: {
        title: 'Auf dem Heimweg eine Minute Tempo machen',
        purpose: 'Bringt den Puls hoch, ohne Sportzeug und Trainingsplan.',
        background:
          'In einer britischen Studie mit 25.000 Erwachsenen, die keinen Sport trieben, lebte länger, wer sich dreimal am Tag kurz richtig anstrengte: ein bis zwei Minuten, etwa beim Eilen zum Bus. Das ist ein Zusammenhang, kein Beweis. Frag bei einer Herzerkrankung oder sehr hohem Blutdruck vorher in deiner Arztpraxis nach.',
      },
    },
  },
  {
    id: 'last-stop-on-foot',
    moment: 'morning',
    minutes: 10,
    weekdays: [1, 2, 3, 4, 5],
    infoCode: 'activity',
    texts: {
      en: {
        title: 'Walk the last stretch of your commute',
        purpose: 'Builds movement into a journey that you make anyway.',
        background:
          'Adults are advised to be moderately active for at least 150 minutes a week, and brisk walking counts. Ten minutes on five mornings is a third of that. Get off one stop early, or park a few streets away. If you work at home, walk round the block before you start.',
      },
      de: {
        title: 'Morgens das letzte Stück zu Fuß gehen',
        purpose: 'Baut Bewegung in einen Weg ein, den du ohnehin machst.',
        background:
          'Erwachsenen werden mindestens 150 Minuten mäßig anstrengende Bewegung pro Woche empfohlen, und zügiges Gehen zählt dazu. Fünfmal zehn Minuten sind schon ein Drittel. Steig eine Haltestelle früher aus oder park ein paar Straßen weiter. Im Homeoffice gehst du vor dem Start einmal um den Block.',
      },
    },
  },
  {
    id: 'afternoon-stand-up',
    moment: 'daytime',
    minutes: 2,
    weekdays: [1, 2, 3, 4, 5],
    infoCode: 'sitting',
    texts: {
      en: {
        title: 'Get up and move mid-afternoon',
        purpose: 'Breaks up the longest sit of the day.',
        background:
          'While you sit, your leg muscles have almost nothing to do. A review of 37 experiments found that short active breaks lowered blood sugar and insulin compared with sitting through. The more often, the better, so let this one be the start: fetch some water, or go over instead of writing.',
      },
      de: {
        title: 'Am Nachmittag aufstehen und bewegen',
        purpose: 'Unterbricht die längste Sitzstrecke des Tages.',
        background:
          'Im Sitzen haben die Beinmuskeln fast nichts zu tun. Laut einer Auswertung von 37 Experimenten senken kurze Bewegungspausen Blutzucker und Insulin gegenüber dem Durchsitzen. Je öfter, desto besser. Mach mit dieser den Anfang: Hol dir Wasser oder geh rüber, statt zu schreiben.',
      },
    },
  },
  {
    id: 'evening-strength',
    moment: 'evening',
    minutes: 5,
    infoCode: 'strength',
    texts: {
      en: {
        title: 'Do five minutes of strength before the sofa',
        purpose: 'Adds up to half an hour of strength work a week.',
        background:
          'Across 16 long-term studies, people who did muscle-strengthening exercise had less heart disease and lived longer, and 30 to 60 minutes a week showed the strongest link. Try a round of lunges, hip bridges and a plank, half a minute each, and repeat it. Don’t hold your breath.',
      },
      de: {
        title: 'Vor dem Sofa fünf Minuten Kraftübungen',
        purpose: 'Ergibt eine gute halbe Stunde Krafttraining pro Woche.',
        background:
          'In 16 Langzeitstudien hatten Menschen, die ihre Muskeln trainierten, seltener Herzkrankheiten und lebten länger. Am deutlichsten war das bei 30 bis 60 Minuten pro Woche. Mach Ausfallschritte, Beckenheben und Unterarmstütz, je eine halbe Minute, und dann von vorn. Halte dabei nicht die Luft an.',
      },
    },
  },
];
