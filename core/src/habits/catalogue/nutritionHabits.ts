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
];
