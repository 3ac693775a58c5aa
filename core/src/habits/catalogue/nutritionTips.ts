import type { Article } from './types';

export const nutritionTips: Article[] = [
  {
    id: 'frozen-counts',
    infoCode: 'diet',
    texts: {
      en: {
        title: 'Frozen vegetables count too',
        purpose: 'A bag in the freezer gets you vegetables on days without time.',
        background:
          'Laboratory comparisons of eight fruits and vegetables found that frozen ones held about as many vitamins as fresh ones overall, and sometimes more. They come washed and chopped, and they keep. Choose plain ones, because ready-made sauces add salt and fat.',
      },
      de: {
        title: 'Tiefkühlgemüse zählt auch',
        purpose: 'Mit einem Beutel im Eisfach gibt es auch an hektischen Tagen Gemüse.',
        background:
          'In Laborvergleichen von acht Obst- und Gemüsesorten enthielt Tiefkühlware insgesamt etwa so viele Vitamine wie frische, manchmal mehr. Sie ist geputzt, geschnitten und lange haltbar. Nimm sie am besten pur, denn fertige Soßen bringen Salz und Fett mit.',
      },
    },
  },
  {
    id: 'hidden-salt',
    infoCode: 'salt',
    texts: {
      en: {
        title: 'Most salt is in the food already',
        purpose: 'Comparing labels cuts down on salt without changing how you cook.',
        background:
          'About three quarters of the salt we eat comes with bought food such as bread, cheese, sausage and ready meals. More than 1.5 grams per 100 grams is a lot, and up to 0.3 grams is little. Changing one everyday product saves salt every day.',
      },
      de: {
        title: 'Das meiste Salz ist schon im Essen',
        purpose: 'Wer Etiketten vergleicht, spart Salz, ohne anders zu kochen.',
        background:
          'Rund drei Viertel unseres Salzes stecken in Gekauftem wie Brot, Käse, Wurst und Fertiggerichten. Mehr als 1,5 Gramm pro 100 Gramm sind viel, bis 0,3 Gramm wenig. Tauschst du ein Alltagsprodukt aus, sparst du jeden Tag Salz.',
      },
    },
  },
  {
    id: 'fruit-over-juice',
    infoCode: 'diet',
    texts: {
      en: {
        title: 'Eat fruit rather than drink it',
        purpose: 'Whole fruit fills you up more than its juice.',
        background:
          'A glass of juice holds the sugar of several fruits and little of their fibre. The World Health Organization counts it as free sugar, like that in soft drinks, while the sugar in whole fruit does not count. If you like juice, keep the glass small or top it up with water.',
      },
      de: {
        title: 'Obst lieber essen als trinken',
        purpose: 'Ganze Früchte sättigen besser als ihr Saft.',
        background:
          'Ein Glas Saft enthält den Zucker mehrerer Früchte, aber kaum ihre Ballaststoffe. Die Welt\u00ADgesundheits\u00ADorganisation zählt ihn wie den in Limonade zum freien Zucker, den Zucker in ganzem Obst dagegen nicht. Wenn du Saft magst, nimm ein kleines Glas oder mach eine Schorle daraus.',
      },
    },
  },
  {
    id: 'plant-oils',
    infoCode: 'diet',
    texts: {
      en: {
        title: 'Cook with oil rather than butter',
        purpose: 'A small swap in the pan is good for your cholesterol.',
        background:
          'Rapeseed and olive oil consist mostly of unsaturated fat. Butter, lard and coconut oil hold much more saturated fat, which raises LDL cholesterol. That is why nutrition guidelines favour the first two. Keep the bottle next to the cooker.',
      },
      de: {
        title: 'Lieber Öl als Butter',
        purpose: 'Ein kleiner Tausch in der Pfanne tut deinem Cholesterin gut.',
        background:
          'Raps- und Olivenöl bestehen überwiegend aus ungesättigten Fettsäuren. Butter, Schmalz und Kokosöl enthalten viel mehr gesättigte, und die erhöhen das LDL-Cholesterin. Deshalb raten Ernährungs\u00ADempfehlungen zu den ersten beiden. Stell die Flasche griffbereit in die Küche.',
      },
    },
  },
  {
    id: 'fibre-slowly',
    infoCode: 'fibre',
    texts: {
      en: {
        title: 'Add fibre a little at a time',
        purpose: 'Give your gut a chance to keep up.',
        background:
          'Gut bacteria ferment fibre, and a sudden large helping can leave you bloated. Make one change a week, such as oats, then wholemeal pasta, then lentils. Drink enough as well, because fibre soaks up water.',
      },
      de: {
        title: 'Ballaststoffe nach und nach steigern',
        purpose: 'So kommt dein Darm gut mit.',
        background:
          'Darmbakterien bauen Ballaststoffe ab, und eine plötzliche große Menge kann blähen. Ändere jede Woche eine Sache: erst Haferflocken, dann Vollkornnudeln, dann Linsen. Trink außerdem genug, denn Ballaststoffe binden Wasser.',
      },
    },
  },
  {
    id: 'first-ingredients',
    texts: {
      en: {
        title: 'The first ingredients tell you most',
        purpose: 'Size up a product in five seconds.',
        background:
          'Ingredients are listed by weight, the largest first. If sugar is among the first three in a muesli, there is probably plenty of it. It can also appear several times under other names, such as glucose syrup, dextrose or honey. The line “of which sugars” gives the total.',
      },
      de: {
        title: 'Die ersten Zutaten verraten am meisten',
        purpose: 'So schätzt du ein Produkt in fünf Sekunden ein.',
        background:
          'Zutaten stehen nach Gewicht geordnet auf der Packung, die größte Menge zuerst. Ist Zucker im Müsli unter den ersten drei, steckt wohl reichlich davon drin. Er kann auch mehrfach auftauchen, etwa als Glukosesirup, Dextrose oder Honig. Die Zeile „davon Zucker“ nennt die Summe.',
      },
    },
  },
  {
    id: 'serve-then-sit',
    infoCode: 'weight',
    isForAdults: true,
    texts: {
      en: {
        title: 'Serve a portion, then put the pack away',
        purpose: 'Let your appetite decide, and not the size of the pack.',
        background:
          'A review of some 70 trials found that people consistently eat more when they are offered larger portions or packs. Put what you would like in a bowl and leave the rest in the kitchen. If you are still hungry afterwards, have more.',
      },
      de: {
        title: 'Erst portionieren, dann die Packung wegstellen',
        purpose: 'So entscheidet dein Appetit und nicht die Packungsgröße.',
        background:
          'Laut einer Auswertung von rund 70 Studien essen Menschen durchweg mehr, wenn Portion oder Packung größer sind. Füll dir ab, was du möchtest, und lass den Rest in der Küche. Wenn du danach noch Hunger hast, nimm nach.',
      },
    },
  },
  {
    id: 'overnight-kilo',
    infoCode: 'weight',
    isForAdults: true,
    texts: {
      en: {
        title: 'An overnight kilo is mostly water',
        purpose: 'Going by the trend spares you worry over a single morning.',
        background:
          'A kilogram of body fat stores roughly 7,000 kilocalories, about three days’ food. A jump on the scale after a feast is therefore mostly water, which salt and carbohydrates hold back, and the meal itself. It usually settles within a few days.',
      },
      de: {
        title: 'Ein Kilo über Nacht ist vor allem Wasser',
        purpose: 'Der Blick auf den Trend erspart dir Sorgen wegen eines einzelnen Morgens.',
        background:
          'Ein Kilo Körperfett speichert ungefähr 7.000 Kilokalorien, also das Essen von etwa drei Tagen. Ein Sprung auf der Waage nach einem Festessen ist deshalb vor allem Wasser, das Salz und Kohlenhydrate binden, und die Mahlzeit selbst. Meist legt sich das in wenigen Tagen.',
      },
    },
  },
];
