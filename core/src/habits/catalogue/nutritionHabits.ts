import type { HabitArticle } from './types';

export const nutritionHabits: HabitArticle[] = [
  {
    id: 'morning-water',
    moment: 'morning',
    minutes: 1,
    infoCode: 'water',
    texts: {
      en: {
        title: 'Drink a glass of water after getting up',
        purpose: 'Starts the day’s drinking before you get busy.',
        background:
          'You lose water all night through your breath and skin. The German Nutrition Society suggests that adults drink about 1.5 litres a day, and more in the heat or with sport. One large glass in the morning is a fifth of that. Put it out the evening before.',
      },
      de: {
        title: 'Nach dem Aufstehen ein Glas Wasser trinken',
        purpose: 'So hast du schon getrunken, bevor der Trubel losgeht.',
        background:
          'Über Atem und Haut verlierst du die ganze Nacht Wasser. Die Deutsche Gesellschaft für Ernährung rät Erwachsenen, rund 1,5 Liter am Tag zu trinken, bei Hitze oder Sport mehr. Ein großes Glas am Morgen ist schon ein Fünftel davon. Stell es dir am Abend bereit.',
      },
    },
  },
  {
    id: 'weigh-in',
    moment: 'morning',
    minutes: 1,
    metric: 'weighIn',
    infoCode: 'weight',
    isForAdults: true,
    texts: {
      en: {
        title: 'Step on the scale in the morning',
        purpose: 'Shows the trend behind the daily ups and downs.',
        background:
          'Weight can move by a kilogram or more from one day to the next, mostly through water and food on its way through you. One reading therefore says little, while many make a reliable trend. Weigh after the toilet and before breakfast. If the number weighs on your mind, leave this habit out.',
      },
      de: {
        title: 'Morgens auf die Waage steigen',
        purpose: 'Zeigt den Trend hinter dem täglichen Auf und Ab.',
        background:
          'Das Gewicht kann von einem Tag zum nächsten um ein Kilo oder mehr schwanken, vor allem durch Wasser und Verdauung. Ein einzelner Wert sagt deshalb wenig, viele ergeben einen verlässlichen Trend. Wieg dich nach der Toilette und vor dem Frühstück. Wenn dich die Zahl belastet, lass diese Gewohnheit weg.',
      },
    },
  },
  {
    id: 'breakfast-fruit',
    moment: 'morning',
    minutes: 2,
    infoCode: 'diet',
    texts: {
      en: {
        title: 'Eat a piece of fruit with breakfast',
        purpose: 'Gets the first of five daily portions done early.',
        background:
          'The World Health Organization recommends at least 400 grams of fruit and vegetables a day, or five portions. One portion is about a handful: an apple, a banana, or berries on your muesli. Put the fruit where you will see it in the morning.',
      },
      de: {
        title: 'Zum Frühstück ein Stück Obst essen',
        purpose: 'Damit ist die erste von fünf Portionen schon geschafft.',
        background:
          'Die Welt\u00ADgesundheits\u00ADorganisation empfiehlt mindestens 400 Gramm Obst und Gemüse am Tag, also fünf Portionen. Eine Portion ist etwa eine Handvoll: ein Apfel, eine Banane oder Beeren im Müsli. Leg das Obst dorthin, wo du es morgens siehst.',
      },
    },
  },
  {
    id: 'lunch-vegetables',
    moment: 'midday',
    minutes: 2,
    infoCode: 'diet',
    texts: {
      en: {
        title: 'Add a handful of vegetables to lunch',
        purpose: 'Makes a meal more filling and more nourishing.',
        background:
          'Vegetables are mostly water and provide fibre, so they fill you up with little energy and bring potassium, folate and other vitamins along. They need no recipe: cherry tomatoes, a carrot or the canteen’s side salad all count. Potatoes do not count towards your five a day.',
      },
      de: {
        title: 'Mittags eine Handvoll Gemüse dazu',
        purpose: 'Macht eine Mahlzeit sättigender und nährstoffreicher.',
        background:
          'Gemüse besteht vor allem aus Wasser und liefert Ballaststoffe. Es sättigt mit wenig Energie und bringt Kalium, Folat und weitere Vitamine mit. Ein Rezept brauchst du nicht: Kirschtomaten, eine Möhre oder der Beilagensalat zählen auch. Kartoffeln gehören nicht zu den fünf Portionen am Tag.',
      },
    },
  },
  {
    id: 'wholegrain-breakfast',
    moment: 'morning',
    minutes: 1,
    infoCode: 'fibre',
    texts: {
      en: {
        title: 'Choose wholegrain at breakfast',
        purpose: 'Closes part of the fibre gap with one swap.',
        background:
          'Most people eat less than 20 grams of fibre a day. In a review of 185 studies, those who ate the most had less heart disease, diabetes and bowel cancer, with clear benefits from 25 grams. Oats or wholemeal bread are an easy start. Read the label, because dark bread is not always wholegrain.',
      },
      de: {
        title: 'Zum Frühstück Vollkorn wählen',
        purpose: 'Bringt mit einem einzigen Tausch mehr Ballaststoffe.',
        background:
          'Die meisten essen weniger als 20 Gramm Ballaststoffe am Tag. Wer am meisten davon aß, hatte laut einer Auswertung von 185 Studien seltener Herzkrankheiten, Diabetes und Darmkrebs. Deutlich war der Nutzen ab 25 Gramm. Haferflocken oder Vollkornbrot sind ein leichter Anfang. Schau aufs Etikett: Dunkles Brot ist nicht immer Vollkorn.',
      },
    },
  },
  {
    id: 'handful-of-nuts',
    moment: 'daytime',
    minutes: 1,
    infoCode: 'diet',
    texts: {
      en: {
        title: 'Have a handful of nuts in the afternoon',
        purpose: 'Bridges the gap until dinner with something nourishing.',
        background:
          'Nuts pack unsaturated fat, protein, fibre and magnesium into very little space. The German Nutrition Society recommends a small handful a day, about 25 grams. Choose unsalted ones and keep them in your bag or desk. If you are allergic to nuts, this habit is not for you.',
      },
      de: {
        title: 'Nachmittags eine Handvoll Nüsse essen',
        purpose: 'Überbrückt die Zeit bis zum Abendessen mit etwas Nahrhaftem.',
        background:
          'In Nüssen stecken ungesättigte Fette, Eiweiß, Ballaststoffe und Magnesium auf kleinstem Raum. Die Deutsche Gesellschaft für Ernährung empfiehlt täglich eine kleine Handvoll, etwa 25 Gramm. Nimm ungesalzene und leg sie in Tasche oder Schreibtisch. Bei einer Nussallergie ist diese Gewohnheit nichts für dich.',
      },
    },
  },
  {
    id: 'water-with-dinner',
    moment: 'evening',
    minutes: 1,
    infoCode: 'water',
    texts: {
      en: {
        title: 'Drink water with dinner',
        purpose: 'Saves sugar where you miss it least.',
        background:
          'A 330 ml can of ordinary cola holds about 35 grams of sugar. The World Health Organization advises an average adult to stay under about 50 grams of free sugars a day, and ideally under 25. Sparkling water with lemon or unsweetened tea has none.',
      },
      de: {
        title: 'Zum Abendessen Wasser trinken',
        purpose: 'Spart Zucker dort, wo er dir am wenigsten fehlt.',
        background:
          'Eine 0,33-Liter-Dose normale Cola enthält rund 35 Gramm Zucker. Die Welt\u00ADgesundheits\u00ADorganisation rät Erwachsenen, unter etwa 50 Gramm freiem Zucker am Tag zu bleiben, am besten unter 25. Sprudel mit Zitrone oder ungesüßter Tee kommen ohne aus.',
      },
    },
  },
  {
    id: 'taste-before-salt',
    moment: 'evening',
    minutes: 1,
    infoCode: 'salt',
    texts: {
      en: {
        title: 'Leave the salt off the dinner table',
        purpose: 'Cuts back on salt, which is good for blood pressure.',
        background:
          'The World Health Organization advises less than 5 grams of salt a day, about a teaspoon. Many people eat twice that. In trials, getting close to the advice lowered the upper blood pressure number by about 4 mmHg on average. The shaker is only one source, but the easiest to drop: try pepper, herbs or lemon.',
      },
      de: {
        title: 'Beim Abendessen nicht nachsalzen',
        purpose: 'Spart Salz, und das tut dem Blutdruck gut.',
        background:
          'Die Welt\u00ADgesundheits\u00ADorganisation rät zu weniger als 5 Gramm Salz am Tag, etwa einem Teelöffel. Viele essen das Doppelte. Wer in Studien nah an die Empfehlung kam, senkte den oberen Blutdruckwert im Mittel um rund 4 mmHg. Der Streuer ist nur eine Quelle, aber am leichtesten zu ersetzen: durch Pfeffer, Kräuter oder Zitrone.',
      },
    },
  },
  {
    id: 'pulses-for-dinner',
    moment: 'evening',
    minutes: 5,
    weekdays: [1, 4],
    infoCode: 'fibre',
    texts: {
      en: {
        title: 'Add beans or lentils to dinner',
        purpose: 'Brings protein and fibre for very little money.',
        background:
          'The German Nutrition Society recommends pulses at least once a week. Tinned ones need no soaking: rinse them and stir them into a soup, a sauce or a salad. If you are not used to them, begin with a few spoonfuls and give your gut time to adjust.',
      },
      de: {
        title: 'Abends Bohnen oder Linsen dazugeben',
        purpose: 'Liefert Eiweiß und Ballaststoffe für wenig Geld.',
        background:
          'Die Deutsche Gesellschaft für Ernährung empfiehlt Hülsenfrüchte mindestens einmal pro Woche. Aus Dose oder Glas musst du sie nicht einweichen: abspülen und in Suppe, Soße oder Salat geben. Wenn du sie nicht gewohnt bist, fang mit ein paar Löffeln an und lass deinem Darm Zeit.',
      },
    },
  },
  {
    id: 'screen-free-lunch',
    moment: 'midday',
    texts: {
      en: {
        title: 'Eat lunch without a screen',
        purpose: 'Lets you notice the taste, and when you have had enough.',
        background:
          'Feeling full takes a while to arrive, and it is easy to miss while you read or scroll. Put the phone face down, leave the desk if you can, and rest your fork now and then. The meal takes hardly any longer, and it doubles as a real break.',
      },
      de: {
        title: 'Ohne Bildschirm zu Mittag essen',
        purpose: 'So merkst du, wie es schmeckt und wann du satt bist.',
        background:
          'Das Sättigungsgefühl braucht eine Weile, und beim Lesen oder Scrollen geht es leicht unter. Dreh das Handy um, verlass wenn möglich den Schreibtisch und leg ab und zu die Gabel ab. Das Essen dauert kaum länger und wird zur echten Pause.',
      },
    },
  },
  {
    id: 'pack-a-snack',
    moment: 'evening',
    minutes: 3,
    infoCode: 'diet',
    texts: {
      en: {
        title: 'Pack tomorrow’s snack in the evening',
        purpose: 'Makes the good choice the nearest one.',
        background:
          'Hungry and in a hurry, most of us eat whatever is closest. Deciding the evening before takes that choice out of the busiest part of the day. While you clear the kitchen, put an apple, some carrot sticks or a wholemeal sandwich in a box.',
      },
      de: {
        title: 'Abends den Snack für morgen einpacken',
        purpose: 'Macht die gute Wahl zur nächstliegenden.',
        background:
          'Mit Hunger und in Eile essen die meisten, was gerade greifbar ist. Wer am Vorabend entscheidet, muss es nicht mitten im Trubel tun. Pack beim Aufräumen der Küche einen Apfel, Möhrensticks oder ein Vollkornbrot in eine Dose.',
      },
    },
  },
  {
    id: 'alcohol-free-evening',
    moment: 'evening',
    infoCode: 'alcohol',
    isForAdults: true,
    texts: {
      en: {
        title: 'Keep the evening alcohol-free',
        purpose: 'Is good for your sleep and your blood pressure.',
        background:
          'Alcohol can make you drop off sooner, but it makes the rest of the night more restless. Drinking regularly also raises blood pressure. Have something ready that you like instead. If you drink heavily every day, talk to a doctor first, because stopping abruptly can be dangerous.',
      },
      de: {
        title: 'Den Abend ohne Alkohol verbringen',
        purpose: 'Tut deinem Schlaf und deinem Blutdruck gut.',
        background:
          'Mit Alkohol schläfst du vielleicht schneller ein, aber der Rest der Nacht wird unruhiger. Regelmäßiges Trinken erhöht außerdem den Blutdruck. Stell dir etwas bereit, das du stattdessen gern trinkst. Wenn du täglich viel trinkst, hol dir zuerst ärztlichen Rat: Plötzliches Aufhören kann gefährlich sein.',
      },
    },
  },
];
