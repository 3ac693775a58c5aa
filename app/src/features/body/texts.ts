export const en = {
  title: 'Body',
  add: 'Add weight',
  edit: 'Edit weight',
  emptyTitle: 'No weight yet',
  emptyMessage:
    'Add a weight or connect a scale. Your trend, BMI and body composition appear here.',
  composition: 'Body composition',
  optionalComposition: 'If your scale shows them (optional)',
  noComposition:
    'If your scale shows fat, muscle, water or bone, add them with a weight. They appear here beside their reference ranges.',
  measure: {
    weightKg: 'Weight',
    fatPct: 'Body fat',
    musclePct: 'Muscle share',
    waterPct: 'Body water',
    boneKg: 'Bone mass',
  },
  short: {
    weightKg: 'Weight',
    fatPct: 'Fat',
    musclePct: 'Muscle',
    waterPct: 'Water',
    boneKg: 'Bone',
  },
  points: 'points',
  change: {
    down: '{{amount}} less than on {{since}}.',
    up: '{{amount}} more than on {{since}}.',
    none: 'The same as on {{since}}.',
    onlyDay: '{{day}}, the only day measured in this period.',
  },
  rate: {
    down: 'Down {{amount}} a week.',
    up: 'Up {{amount}} a week.',
    steady: 'Steady: no clear change in recent weeks.',
    missing_one: 'Weigh in on one more day to see your weekly rate.',
    missing_other: 'Weigh in on {{count}} more days to see your weekly rate.',
    missingUntil_one: 'Weigh in on {{date}} or later to see your weekly rate.',
    missingUntil_other:
      'Weigh in on {{count}} more days, once on {{date}} or later, to see your weekly rate.',
  },
  tile: { down: '↓\u00A0{{amount}}/wk', up: '↑\u00A0{{amount}}/wk', steady: 'steady' },
  chart: {
    summary: '{{measure}}, {{range}}. Lowest {{lowest}}, highest {{highest}}.',
    readings: 'Readings',
    trend: 'Trend',
    mean: 'Mean',
    band: 'Reference range',
  },
  bmi: {
    value: 'BMI\u00A0{{value}}',
    category: {
      underweight: 'Underweight',
      normal: 'Normal',
      overweight: 'Overweight',
      obese: 'Obese',
    },
    about: 'The body mass index relates weight to height. At {{height}}, its ranges are:',
    under: 'under {{value}}',
    from: 'from {{value}}',
    current: 'Now',
    teenLimits: 'By the limits for {{group}}.',
    caveat:
      'BMI is a rough guide. It cannot tell muscle from fat, and it does not apply in pregnancy.',
    teenCaveat:
      'While you are growing, the limits rise with your age. These are the international (IOTF) ones for the day of your latest weight. BMI is only a rough guide.',
  },
  norm: {
    state: { below: 'Below normal', normal: 'Normal', above: 'Above normal' },
    for: 'for {{group}}',
    sentence: {
      below: 'Below the reference range for {{group}}: {{band}}.',
      normal: 'Within the reference range for {{group}}: {{band}}.',
      above: 'Above the reference range for {{group}}: {{band}}.',
    },
    none: {
      totalMuscle: 'Total muscle, which has no reference range',
      underAge: 'No reference range for your age',
    },
    why: {
      totalMuscle:
        'Above {{limit}}%, a scale is counting nearly everything but fat and bone as muscle. The reference range is for skeletal muscle, so this value is not compared with it.',
      underAge:
        'The reference range for this value comes from adults, so it does not fit while you are growing.',
    },
  },
  group: {
    adults: { male: 'men', female: 'women' },
    teens: { male: 'boys aged {{age}}', female: 'girls aged {{age}}' },
    ages: {
      under40: '{{people}} aged 18–39',
      from40: '{{people}} aged 40–59',
      from60: '{{people}} aged 60 or over',
    },
    weight: {
      below: '{{people}} under {{min}}\u00A0{{unit}}',
      normal: '{{people}} of {{min}}–{{max}}\u00A0{{unit}}',
      above: '{{people}} over {{max}}\u00A0{{unit}}',
    },
  },
  about: {
    title: 'About this value',
    fatPct:
      'The share of your weight that is fat. The body needs some of it, and the usual share rises with age.',
    musclePct:
      'The share of your weight that is muscle. Makers of scales count it differently, so the reference range is wide.',
    waterPct:
      'The share of your weight that is water. It moves with meals, drinks and exercise in the course of a day.',
    boneKg:
      'What the minerals in your bones weigh. It hardly changes, and it is not bone density. The range is only a rough guide.',
    estimate:
      'This is your scale’s estimate. Compare values from the same scale at the same time of day. Reference ranges do not apply in pregnancy.',
  },
  goal: {
    title: 'Weight goal',
    short: 'Goal',
    set: 'Set a weight goal',
    offer: 'Optional, with milestones on the way',
    value: 'Goal {{weight}}',
    hint: 'Progress follows your trend, now {{trend}}, so a single day does not throw it off.',
    tooLow:
      'At your height that is a BMI under {{bmi}}, below the reference range. Please choose {{lowest}} or more. If weight is often on your mind, talking to a doctor can help.',
    remaining: 'Your trend is {{trend}}, with {{amount}} to go.',
    reached: 'Your trend is {{trend}}. You have reached your goal!',
    arrival: {
      dayMonth: 'At this rate you arrive around {{date}}.',
      monthYear: 'At this rate you arrive around {{date}}.',
    },
    inWeeks_one: 'Goal in about a week.',
    inWeeks_other: 'Goal in about {{count}} weeks.',
    inMonths: 'Goal in about {{count}} months.',
    milestones_one: 'Started at {{start}}',
    milestones_other: 'Started at {{start}} · {{reached}} of {{count}} milestones',
    removed: 'Goal removed',
  },
  refusals: {
    weightGoalUnderAge: 'While you are growing, your weight is meant to change. Goals start at 18.',
    weightGoalTooLow:
      'That goal is below the reference range for your height. Please choose a higher one.',
    weightGoalWithoutWeight: 'Add a weight first, so that the goal has a start.',
  },
};

export const de: typeof en = {
  title: 'Körper',
  add: 'Gewicht eintragen',
  edit: 'Gewicht bearbeiten',
  emptyTitle: 'Noch kein Gewicht',
  emptyMessage:
    'Trage ein Gewicht ein oder verbinde eine Waage. Hier erscheinen dann Trend, BMI und Körperwerte.',
  composition: 'Körperanalyse',
  optionalComposition: 'Falls deine Waage sie anzeigt (optional)',
  noComposition:
    'Zeigt deine Waage Fett, Muskeln, Wasser oder Knochen an, trage sie mit dem Gewicht ein. Sie erscheinen hier mit ihrem Referenzbereich.',
  measure: {
    weightKg: 'Gewicht',
    fatPct: 'Körperfett',
    musclePct: 'Muskelanteil',
    waterPct: 'Körperwasser',
    boneKg: 'Knochen\u00ADmasse',
  },
  short: {
    weightKg: 'Gewicht',
    fatPct: 'Fett',
    musclePct: 'Muskeln',
    waterPct: 'Wasser',
    boneKg: 'Knochen',
  },
  points: 'Punkte',
  change: {
    down: '{{amount}} weniger als am {{since}}.',
    up: '{{amount}} mehr als am {{since}}.',
    none: 'Genauso viel wie am {{since}}.',
    onlyDay: '{{day}}, der einzige Messtag in diesem Zeitraum.',
  },
  rate: {
    down: '{{amount}} weniger pro Woche.',
    up: '{{amount}} mehr pro Woche.',
    steady: 'Stabil: keine klare Veränderung in den letzten Wochen.',
    missing_one: 'Wiege dich an einem weiteren Tag, dann siehst du deinen Wochentrend.',
    missing_other: 'Wiege dich an {{count}} weiteren Tagen, dann siehst du deinen Wochentrend.',
    missingUntil_one: 'Wiege dich am {{date}} oder später, dann siehst du deinen Wochentrend.',
    missingUntil_other:
      'Wiege dich an {{count}} weiteren Tagen, einmal am {{date}} oder später, dann siehst du deinen Wochentrend.',
  },
  tile: { down: '↓\u00A0{{amount}}/Wo.', up: '↑\u00A0{{amount}}/Wo.', steady: 'stabil' },
  chart: {
    summary: '{{measure}}, {{range}}: niedrigster Wert {{lowest}}, höchster {{highest}}.',
    readings: 'Messwerte',
    trend: 'Trend',
    mean: 'Mittel',
    band: 'Referenzbereich',
  },
  bmi: {
    value: 'BMI\u00A0{{value}}',
    category: {
      underweight: 'Untergewicht',
      normal: 'Normal',
      overweight: 'Übergewicht',
      obese: 'Adipositas',
    },
    about:
      'Der Body-Mass-Index setzt Gewicht und Größe ins Verhältnis. Bei {{height}} gelten diese Bereiche:',
    under: 'unter {{value}}',
    from: 'ab {{value}}',
    current: 'Jetzt',
    teenLimits: 'Nach den Grenzen für {{group}}.',
    caveat:
      'Der BMI ist ein grober Richtwert. Er unterscheidet nicht zwischen Muskeln und Fett und gilt nicht in der Schwangerschaft.',
    teenCaveat:
      'Solange du wächst, steigen die Grenzen mit dem Alter. Hier stehen die internationalen Werte (IOTF) für den Tag deines letzten Gewichts. Der BMI ist nur ein grober Richtwert.',
  },
  norm: {
    state: { below: 'Niedrig', normal: 'Normal', above: 'Hoch' },
    for: 'für {{group}}',
    sentence: {
      below: 'Unter dem Referenzbereich für {{group}}: {{band}}.',
      normal: 'Im Referenzbereich für {{group}}: {{band}}.',
      above: 'Über dem Referenzbereich für {{group}}: {{band}}.',
    },
    none: {
      totalMuscle: 'Gesamte Muskelmasse, ohne Referenzbereich',
      underAge: 'Kein Referenzbereich für dein Alter',
    },
    why: {
      totalMuscle:
        'Bei über {{limit}} % zählt eine Waage fast alles außer Fett und Knochen zu den Muskeln. Der Referenzbereich gilt für die Skelettmuskeln, deshalb wird dieser Wert nicht damit verglichen.',
      underAge:
        'Der Referenzbereich für diesen Wert stammt von Erwachsenen. Er passt nicht, solange du noch wächst.',
    },
  },
  group: {
    adults: { male: 'Männer', female: 'Frauen' },
    teens: { male: '{{age}}-jährige Jungen', female: '{{age}}-jährige Mädchen' },
    ages: {
      under40: '{{people}} von 18 bis 39',
      from40: '{{people}} von 40 bis 59',
      from60: '{{people}} ab 60',
    },
    weight: {
      below: '{{people}} unter {{min}}\u00A0{{unit}}',
      normal: '{{people}} mit {{min}} bis {{max}}\u00A0{{unit}}',
      above: '{{people}} über {{max}}\u00A0{{unit}}',
    },
  },
  about: {
    title: 'Über diesen Wert',
    fatPct:
      'Der Anteil von Fett an deinem Gewicht. Einen Teil davon braucht der Körper, und mit dem Alter steigt der übliche Anteil.',
    musclePct:
      'Der Anteil der Muskeln an deinem Gewicht. Die Hersteller von Waagen rechnen unterschiedlich, deshalb ist der Referenzbereich weit.',
    waterPct:
      'Der Anteil von Wasser an deinem Gewicht. Er schwankt im Lauf des Tages mit Essen, Trinken und Bewegung.',
    boneKg:
      'So viel wiegen die Mineralien in deinen Knochen. Der Wert ändert sich kaum und ist nicht die Knochendichte. Der Bereich ist nur ein grober Richtwert.',
    estimate:
      'Das ist eine Schätzung deiner Waage. Vergleiche Werte derselben Waage zur selben Tageszeit. In der Schwangerschaft gelten die Referenzbereiche nicht.',
  },
  goal: {
    title: 'Zielgewicht',
    short: 'Ziel',
    set: 'Zielgewicht festlegen',
    offer: 'Wenn du magst, mit Etappen auf dem Weg',
    value: 'Ziel {{weight}}',
    hint: 'Es zählt dein Trend, zurzeit {{trend}}. Ein einzelner Tag wirft dich also nicht zurück.',
    tooLow:
      'Bei deiner Größe wäre das ein BMI unter {{bmi}}, also unter dem Referenzbereich. Bitte wähle {{lowest}} oder mehr. Wenn dich dein Gewicht oft beschäftigt, kann ein ärztliches Gespräch helfen.',
    remaining: 'Dein Trend liegt bei {{trend}}, noch {{amount}} bis zum Ziel.',
    reached: 'Dein Trend liegt bei {{trend}}. Du hast dein Ziel erreicht!',
    arrival: {
      dayMonth: 'In diesem Tempo bist du etwa am {{date}} dort.',
      monthYear: 'In diesem Tempo bist du etwa im {{date}} dort.',
    },
    inWeeks_one: 'Ziel in etwa einer Woche.',
    inWeeks_other: 'Ziel in etwa {{count}} Wochen.',
    inMonths: 'Ziel in etwa {{count}} Monaten.',
    milestones_one: 'Start bei {{start}}',
    milestones_other: 'Start bei {{start}} · {{reached}} von {{count}} Etappen',
    removed: 'Ziel entfernt',
  },
  refusals: {
    weightGoalUnderAge:
      'Solange du wächst, darf sich dein Gewicht verändern. Ein Zielgewicht gibt es ab 18.',
    weightGoalTooLow:
      'Dieses Ziel liegt unter dem Referenzbereich für deine Größe. Bitte wähle ein höheres.',
    weightGoalWithoutWeight: 'Trage zuerst ein Gewicht ein, damit das Ziel einen Startpunkt hat.',
  },
};
