export const en = {
  title: 'Heart',
  add: 'Add reading',
  edit: 'Edit reading',
  systolic: 'Systolic',
  diastolic: 'Diastolic',
  pulse: 'Pulse',
  withPulse: 'pulse\u00A0{{pulse}}',
  irregular: 'Irregular pulse',
  irregularHint: 'If your monitor showed it',
  order: 'Diastolic must be lower than systolic.',
  beyondLimits:
    'If your monitor really shows this, call {{number}} now if you have {{symptoms}} Without symptoms, rest and measure again. If it stays like this, contact a doctor now.',
  emptyTitle: 'No readings yet',
  emptyMessage:
    'Add a reading or connect a monitor. Your blood pressure and pulse appear here, coloured by category.',
  readings_one: '{{count, number}} reading',
  readings_other: '{{count, number}} readings',
  mean: 'Mean of {{readings}}',
  headline: {
    one: '{{category}}. The only reading in this period.',
    mean: 'Mean of {{readings}}.',
    under: 'Mean of {{readings}}, under the home limit of {{limit}}.',
    reached: 'Mean of {{readings}}, at or above the home limit of {{limit}}.',
  },
  veryHigh_one: 'One reading was very high.',
  veryHigh_other: '{{count}} readings were very high.',
  chart:
    'Blood pressure, {{range}}. {{readings}}; the highest systolic is {{highest}}, the lowest diastolic {{lowest}}.',
  legend: {
    readings: 'One bar per reading, from systolic down to diastolic. Dashed: {{limit}}.',
    means:
      'Bars are means, from systolic down to diastolic. Thin lines reach the extremes. Dashed: {{limit}}.',
  },
  pulseChart: 'Pulse, {{range}}. From {{least}} to {{most}}.',
  pulseMean: 'Mean pulse',
  pulseLegend: 'The colours show the blood pressure’s category.',
  category: {
    normal: 'Normal',
    elevated: 'Elevated',
    stage1: 'Stage 1',
    stage2: 'Stage 2',
    crisis: 'Very high',
  },
  remark: { low: 'Low', lowPulse: 'Very slow pulse', highPulse: 'Very fast pulse' },
  categories: {
    title: 'Categories',
    explain: 'What the categories mean',
    normal: 'Under {{systolic}} and under {{diastolic}}',
    elevated: '{{systolic}} and under {{diastolic}}',
    stage: '{{systolic}} or {{diastolic}}',
    crisis: 'From {{systolic}} or {{diastolic}} (crisis range)',
    numbers:
      'The first number, systolic, is the pressure while the heart beats. The second, diastolic, is the pressure between two beats. The one in the higher category decides.',
    single:
      'These are the ranges of the US guidelines. They describe one reading, not you: pressure changes from minute to minute. A mean over several days says more, and at home it is compared with {{limit}}.',
    low: 'A systolic value under {{low}} is marked “Low”. None of the ranges apply in pregnancy.',
  },
  warning: {
    title: {
      pressure: 'This reading is very high',
      lowPulse: 'This pulse is very slow',
      highPulse: 'This pulse is very fast',
    },
    undated: 'Time unknown',
    unclaimed: 'If you share the monitor, check whose reading this is.',
    others_one: 'One more critical reading has arrived.',
    others_other: '{{count}} more critical readings have arrived.',
    callIf: 'Call {{number}} now if you have',
    symptoms: {
      pressure:
        'chest or back pain, shortness of breath, numbness or weakness, changed vision, or trouble speaking.',
      pulse: 'chest pain, shortness of breath, dizziness or confusion, or feel about to faint.',
    },
    call: 'Call {{number}}',
    cannotCall: 'This device could not start the call. Dial {{number}} on a phone.',
    noSymptoms: 'No symptoms?',
    advice: {
      pressure:
        'Sit quietly for five minutes and measure again. If it is still this high, contact a doctor now.',
      lowPulse:
        'Sit quietly for five minutes and measure again. If your pulse is still this slow and that is unusual for you, contact a doctor now.',
      highPulse:
        'Sit quietly for five minutes and measure again. If your pulse is still this fast at rest, contact a doctor now.',
    },
    dismiss: 'I have read this',
  },
  refusals: { pressureLimits: 'One of these numbers is outside the range that can be typed.' },
};

export const de: typeof en = {
  title: 'Herz',
  add: 'Messung eintragen',
  edit: 'Messung bearbeiten',
  systolic: 'Systolisch',
  diastolic: 'Diastolisch',
  pulse: 'Puls',
  withPulse: 'Puls\u00A0{{pulse}}',
  irregular: 'Unregel\u00ADmäßiger Puls',
  irregularHint: 'Falls dein Messgerät das anzeigt',
  order: 'Diastolisch muss unter systolisch liegen.',
  beyondLimits:
    'Zeigt dein Messgerät das wirklich an, ruf sofort die {{number}} an bei {{symptoms}} Ohne Beschwerden: Ruh dich aus und miss erneut. Bleibt es so, hol dir jetzt ärztlichen Rat.',
  emptyTitle: 'Noch keine Messungen',
  emptyMessage:
    'Trage eine Messung ein oder verbinde ein Messgerät. Blutdruck und Puls erscheinen hier, nach Kategorie gefärbt.',
  readings_one: '{{count, number}} Messung',
  readings_other: '{{count, number}} Messungen',
  mean: 'Mittel aus {{readings}}',
  headline: {
    one: '{{category}}. Die einzige Messung in diesem Zeitraum.',
    mean: 'Mittel aus {{readings}}.',
    under: 'Mittel aus {{readings}}, unter dem Grenzwert {{limit}} für zu Hause.',
    reached: 'Mittel aus {{readings}}, am oder über dem Grenzwert {{limit}} für zu Hause.',
  },
  veryHigh_one: 'Eine Messung war sehr hoch.',
  veryHigh_other: '{{count}} Messungen waren sehr hoch.',
  chart:
    'Blutdruck, {{range}}. {{readings}}; systolisch höchstens {{highest}}, diastolisch mindestens {{lowest}}.',
  legend: {
    readings: 'Ein Balken je Messung: oben systolisch, unten diastolisch. Gestrichelt: {{limit}}.',
    means:
      'Balken zeigen Mittel: oben systolisch, unten diastolisch. Dünne Striche reichen bis zu den Extremen. Gestrichelt: {{limit}}.',
  },
  pulseChart: 'Puls, {{range}}. Von {{least}} bis {{most}}.',
  pulseMean: 'Puls im Mittel',
  pulseLegend: 'Die Farben zeigen die Kategorie des Blutdrucks.',
  category: {
    normal: 'Normal',
    elevated: 'Erhöht',
    stage1: 'Stufe 1',
    stage2: 'Stufe 2',
    crisis: 'Sehr hoch',
  },
  remark: { low: 'Niedrig', lowPulse: 'Sehr langsamer Puls', highPulse: 'Sehr schneller Puls' },
  categories: {
    title: 'Kategorien',
    explain: 'Was die Kategorien bedeuten',
    normal: 'Unter {{systolic}} und unter {{diastolic}}',
    elevated: '{{systolic}} und unter {{diastolic}}',
    stage: '{{systolic}} oder {{diastolic}}',
    crisis: 'Ab {{systolic}} oder {{diastolic}} (Krisenbereich)',
    numbers:
      'Die erste Zahl, systolisch, ist der Druck beim Herzschlag. Die zweite, diastolisch, ist der Druck zwischen zwei Schlägen. Es zählt die Zahl in der höheren Kategorie.',
    single:
      'Das sind die Bereiche der US-Leitlinien. Sie beschreiben eine Messung, nicht dich: Der Blutdruck schwankt von Minute zu Minute. Mehr sagt das Mittel mehrerer Tage, das zu Hause mit {{limit}} verglichen wird.',
    low: 'Ein systolischer Wert unter {{low}} wird als „Niedrig“ markiert. In der Schwangerschaft gilt keiner der Bereiche.',
  },
  warning: {
    title: {
      pressure: 'Dieser Wert ist sehr hoch',
      lowPulse: 'Dieser Puls ist sehr langsam',
      highPulse: 'Dieser Puls ist sehr schnell',
    },
    undated: 'Zeitpunkt unbekannt',
    unclaimed: 'Nutzen andere das Messgerät mit, prüfe, von wem der Wert ist.',
    others_one: 'Es gibt eine weitere kritische Messung.',
    others_other: 'Es gibt {{count}} weitere kritische Messungen.',
    callIf: 'Ruf sofort die {{number}} an bei',
    symptoms: {
      pressure:
        'Schmerzen in Brust oder Rücken, Atemnot, Taubheit oder Schwäche, Seh- oder Sprech\u00ADstörungen.',
      pulse: 'Brustschmerzen, Atemnot, Schwindel, Verwirrtheit oder drohender Ohnmacht.',
    },
    call: '{{number}} anrufen',
    cannotCall: 'Dieses Gerät konnte nicht anrufen. Wähle die {{number}} an einem Telefon.',
    noSymptoms: 'Keine Beschwerden?',
    advice: {
      pressure:
        'Bleib fünf Minuten ruhig sitzen und miss erneut. Ist der Wert noch so hoch, hol dir jetzt ärztlichen Rat.',
      lowPulse:
        'Bleib fünf Minuten ruhig sitzen und miss erneut. Ist dein Puls noch so langsam und kennst du das nicht von dir, hol dir jetzt ärztlichen Rat.',
      highPulse:
        'Bleib fünf Minuten ruhig sitzen und miss erneut. Ist dein Puls in Ruhe noch so schnell, hol dir jetzt ärztlichen Rat.',
    },
    dismiss: 'Ich habe das gelesen',
  },
  refusals: { pressureLimits: 'Eine dieser Zahlen liegt außerhalb des Eingabebereichs.' },
};
