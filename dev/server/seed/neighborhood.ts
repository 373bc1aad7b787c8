// Three days by the canal in Kreuzberg: more than one page of history.
import { SAMPLE_PLACES } from '../../sample-places';
import { threadsIn } from './script';

const thread = threadsIn(SAMPLE_PLACES.kreuzberg.cell);

export const NEIGHBORHOOD = [
  thread(76, [
    [
      'luca_r',
      'Hello! Moved in last week, still living out of boxes. What should I know?',
      { likes: 6 },
    ],
    [
      'aylin',
      'Welcome! The market on Maybachufer is Tuesdays and Fridays. Go at closing time and they nearly give the avocados away.',
      { re: 0, likes: 7 },
    ],
    [
      'oma_inge',
      'No glass in the bottle bank on Sundays. We hear everything.',
      { re: 0, likes: 9 },
    ],
    ['luca_r', 'Noted, both of you 😄', { likes: 2 }],
  ]),
  thread(71, [
    [
      'greta_grows',
      'I have more spider plant babies than windowsills. Free to anyone who brings a jar.',
      { likes: 4 },
    ],
    ['mei_lin', 'Will they survive someone who works nights and forgets things?'],
    ['greta_grows', 'They prefer it.', { re: 1, likes: 8 }],
    ['mei_lin', 'Two, please.'],
  ]),
  thread(62, [
    [
      'jonas_b',
      'Free bike check in the yard on Sunday: brakes, lights, that noise it makes.',
      { likes: 9 },
    ],
    ['marta_k', 'Mine makes three noises.'],
    ['jonas_b', 'Come early.', { re: 1, likes: 5 }],
  ]),
  thread(56, [
    ['sofia_v', 'Is anyone else without hot water?'],
    [
      'jonas_b',
      'Same here. There is a van and a hole at the corner, which looks related.',
      { likes: 1 },
    ],
    ['kwame', 'Asked the man in the hole. A valve, he says, and back by two.', { likes: 6 }],
    ['sofia_v', 'Thank you, and thanks to the man in the hole.', { re: 2, likes: 5 }],
  ]),
  thread(51, [
    [
      'marta_k',
      'Found on the bridge: three keys on a green crocodile. I left them at the Späti on the corner.',
      { likes: 5 },
    ],
    ['felix_rad', 'THAT IS MY CROCODILE', { re: 0, likes: 10 }],
    [
      'felix_rad',
      'Got them. There is a lemonade waiting for you behind the counter.',
      { likes: 4 },
    ],
  ]),
  thread(47, [
    [
      'oma_inge',
      'Hat jemand mein Paket angenommen? Auf dem Zettel steht nur „Nachbar“.',
      { likes: 3 },
    ],
    [
      'tomasz',
      'Liegt bei uns in der Bäckerei. Ich bringe es nach der Schicht hoch.',
      { re: 0, likes: 6 },
    ],
    ['oma_inge', 'Du bist ein Schatz. Es gibt Kuchen.', { likes: 5 }],
    ['tomasz', 'Ich arbeite in einer Bäckerei, Inge. Aber ja.', { likes: 9 }],
  ]),
  thread(32, [
    [
      'kwame',
      'We are two short for five-a-side tonight at seven. No talent needed, we have managed without so far.',
      { likes: 4 },
    ],
    ['luca_r', 'In, if I can find the box with my shoes.'],
    ['aylin', 'I will go in goal.', { likes: 2 }],
    ['kwame', 'That makes ten. Bring a light shirt and a dark one.'],
  ]),
  thread(28, [
    ['felix_rad', 'Unpopular opinion: the cobbles should go.', { likes: 3, dislikes: 6 }],
    ['oma_inge', 'The cobbles were here first.', { re: 0, likes: 8 }],
    ['sofia_v', 'They are the only thing that gets the baby to sleep.', { likes: 7 }],
    ['jonas_b', 'And half my customers. Wider tyres, Felix.', { likes: 4 }],
    ['felix_rad', 'I withdraw the motion.', { likes: 6 }],
  ]),
  thread(22, [
    [
      'mei_lin',
      'A fox just crossed at the lights. It waited for green.',
      { picture: 'fox', likes: 11 },
    ],
    ['tomasz', 'He comes past the bakery every morning. We call him the inspector.', { likes: 7 }],
    ['kwame', 'Biscuit would like it known that he is not afraid of him.', { likes: 3 }],
  ]),
  thread(9, [
    [
      'greta_grows',
      'We are planting the beds around the street trees on Saturday from eleven. I have bulbs, soil and six pairs of gloves.',
      { likes: 8 },
    ],
    ['sofia_v', 'Can children help, in the loose sense of help?'],
    ['greta_grows', 'They are in charge of worms.', { re: 1, likes: 6 }],
    ['tomasz', 'I will bring whatever is left from the morning.', { likes: 9 }],
    ['noor_mod', 'Lovely idea. Count me in for the first hour.', { likes: 2 }],
  ]),
  thread(7, [
    [
      'deals4u',
      'EARN 900 € A DAY FROM YOUR SOFA!!! Ask me how',
      { dislikes: 5, reports: ['spam', 'spam', 'other'] },
    ],
  ]),
  thread(5, [
    ['luca_r', 'Where do I take about thirty flattened boxes?'],
    ['aylin', 'Do not throw them out! My cousin moves next week.', { re: 0, likes: 2 }],
    ['luca_r', 'They are hers. One still says KITCHEN?? and I stand by it.', { likes: 5 }],
    ['aylin', 'She will come by tomorrow with the cargo bike.'],
    ['sofia_v', 'With my cargo bike, I now learn.', { re: 3, likes: 7 }],
  ]),
  thread(2.5, [
    [
      'mei_lin',
      'Whoever practises the cello in the back courtyard: you finally got the hard part. I cheered.',
      { likes: 10 },
    ],
    ['oma_inge', 'Since October I have been waiting for that note.', { likes: 8 }],
    ['felix_rad', 'I did not know the window was open. Thank you, I think.', { re: 0, likes: 11 }],
  ]),
  thread(1.2, [
    [
      'tomasz',
      'Twelve cinnamon buns came out ugly. Half price until they are gone.',
      { picture: 'buns', likes: 6 },
    ],
    ['kwame', 'Running.', { likes: 2 }],
    ['tomasz', 'Gone. That took six minutes.', { likes: 4 }],
  ]),
  thread(0.3, [
    ['marta_k', 'The canal right now', { picture: 'canal', likes: 8 }],
    ['aylin', 'Never gets old.', { likes: 3 }],
  ]),
  thread(0.1, [['jonas_b', 'Does anyone have a tall ladder I could borrow?', { likes: 2 }]]),
];
