interface Subject {
  /** Space-separated words that name the subject. */
  keywords: string;
  /** Comma-separated references. */
  bible: string;
  quran: string;
}

/** Well-known passages on common subjects. A word search alone would also find verses that merely contain the word. */
export const SUBJECTS: Subject[] = [
  {
    keywords: 'patience patient waiting perseverance endurance sabr',
    bible: 'Rom 12:12, Gal 6:9, Jas 1:3-4, Ps 27:14',
    quran: '2:153, 3:200, 2:45, 11:115',
  },
  {
    keywords: 'love loving',
    bible: '1 Cor 13:4-7, 1 John 4:7, John 15:12-13',
    quran: '30:21, 19:96, 3:31',
  },
  {
    keywords: 'hope hopeless future despair',
    bible: 'Jer 29:11, Rom 15:13, Lam 3:22-23',
    quran: '39:53, 94:5-6, 93:3-5',
  },
  {
    keywords: 'fear afraid scared courage brave',
    bible: 'Isa 41:10, Josh 1:9, Ps 27:1, 2 Tim 1:7',
    quran: '20:46, 3:139, 10:62',
  },
  {
    keywords: 'anxiety anxious worry worried worrying stress stressed',
    bible: 'Phil 4:6-7, Matt 6:34, 1 Pet 5:6-7',
    quran: '13:28, 9:51, 94:5-6',
  },
  {
    keywords: 'peace calm',
    bible: 'John 14:27, Isa 26:3, Matt 5:9',
    quran: '13:28, 25:63, 10:25',
  },
  {
    keywords: 'strength strong weak weakness encouragement motivation',
    bible: 'Phil 4:13, Isa 40:31, Ps 46:1',
    quran: '3:139, 3:160, 2:45',
  },
  {
    keywords: 'faith trust trusting believe belief doubt',
    bible: 'Heb 11:1, Prov 3:5-6, Mark 9:23',
    quran: '65:3, 8:2, 9:51',
  },
  {
    keywords: 'forgiveness forgive forgiving repentance guilt sin',
    bible: '1 John 1:9, Eph 4:32, Ps 103:12',
    quran: '39:53, 4:110, 42:43',
  },
  {
    keywords: 'mercy grace compassion',
    bible: 'Lam 3:22-23, Eph 2:8-9, Matt 5:7',
    quran: '39:53, 21:107, 23:118',
  },
  {
    keywords: 'grief grieving sad sadness comfort mourning loss death',
    bible: 'Ps 34:18, Matt 5:4, Rev 21:4, Ps 147:3',
    quran: '2:155-156, 93:3-5, 89:27-30',
  },
  {
    keywords: 'gratitude grateful thanks thankful thanksgiving',
    bible: '1 Thess 5:16-18, Ps 107:1, Ps 100:4',
    quran: '14:7, 2:152, 16:18',
  },
  {
    keywords:
      'wisdom wise knowledge learning study studying exam exams education',
    bible: 'Jas 1:5, Prov 4:7, Prov 2:6',
    quran: '20:114, 96:1-5, 2:269',
  },
  {
    keywords: 'work working diligence effort success laziness',
    bible: 'Col 3:23, Prov 16:3, Prov 14:23',
    quran: '53:39-41, 29:69, 94:7-8',
  },
  {
    keywords: 'money wealth business trade provision',
    bible: 'Prov 13:11, Phil 4:19, Heb 13:5',
    quran: '17:35, 62:10, 18:46',
  },
  {
    keywords: 'honesty honest truth lying integrity',
    bible: 'Prov 12:22, Prov 11:1, John 8:32',
    quran: '33:70, 9:119, 2:42',
  },
  {
    keywords: 'kindness kind charity giving generosity',
    bible: 'Eph 4:32, 2 Cor 9:7, Prov 19:17',
    quran: '2:261, 2:263, 55:60',
  },
  {
    keywords: 'family parents mother father children',
    bible: 'Exod 20:12, Prov 22:6, Ps 127:3',
    quran: '17:23-24, 31:14, 25:74',
  },
  {
    keywords: 'marriage husband wife wedding',
    bible: 'Gen 2:24, Mark 10:9, Prov 18:22',
    quran: '30:21, 25:74',
  },
  {
    keywords: 'friendship friend friends unity',
    bible: 'Prov 17:17, Eccl 4:9-10, Prov 27:17',
    quran: '49:10, 41:34, 49:13',
  },
  {
    keywords: 'prayer pray praying',
    bible: 'Matt 7:7, Phil 4:6, Jer 29:12',
    quran: '2:186, 2:45, 14:40',
  },
  {
    keywords: 'healing health sick sickness illness',
    bible: 'Jer 17:14, Ps 103:2-3, Ps 147:3',
    quran: '26:78-80, 10:57, 21:83',
  },
  {
    keywords: 'lonely loneliness alone',
    bible: 'Deut 31:8, Ps 23:4, Isa 41:10',
    quran: '2:186, 50:16, 93:3',
  },
  {
    keywords: 'joy happy happiness',
    bible: 'Ps 118:24, Phil 4:4, Prov 17:22',
    quran: '10:58, 16:97',
  },
  {
    keywords: 'anger angry temper',
    bible: 'Prov 15:1, Jas 1:19-20, Prov 16:32',
    quran: '3:134, 41:34, 7:199',
  },
  {
    keywords: 'humility humble pride',
    bible: 'Mic 6:8, Jas 4:10, Prov 11:2',
    quran: '31:18, 25:63, 17:37',
  },
  {
    keywords: 'justice fairness',
    bible: 'Mic 6:8, Isa 1:17, Amos 5:24',
    quran: '16:90, 5:8, 55:9',
  },
  {
    keywords: 'hardship suffering trouble trials difficulty failure',
    bible: 'Rom 8:28, John 16:33, 2 Cor 4:8-9',
    quran: '94:5-6, 2:155-156, 64:11',
  },
  {
    keywords: 'protection safety travel',
    bible: 'Ps 121:7-8, Ps 91:1-2, Prov 18:10',
    quran: '2:255, 113:1-5, 9:51',
  },
  {
    keywords: 'rest sleep tired',
    bible: 'Matt 11:28, Ps 4:8, Prov 3:24',
    quran: '78:9-11, 25:47',
  },
  {
    keywords: 'guidance direction decisions',
    bible: 'Prov 3:5-6, Ps 119:105, Ps 32:8',
    quran: '1:6-7, 93:7, 29:69',
  },
];
