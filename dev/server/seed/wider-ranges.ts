// The District, City and Region around the sample Neighborhood.
import { enclosingCell, type Precision } from '@hereabouts/common';
import { SAMPLE_PLACES } from '../../sample-places';
import { threadsIn } from './script';

const around = (range: Precision) => threadsIn(enclosingCell(SAMPLE_PLACES.kreuzberg.cell, range));
const district = around(5);
const city = around(4);
const region = around(3);

export const WIDER_RANGES = [
  district(27, [
    ['sofia_v', 'Looking for a dentist who is good with a suspicious four-year-old.', { likes: 1 }],
    [
      'mei_lin',
      'The practice above the pharmacy at Südstern. They have a fish tank and endless patience.',
      { re: 0, likes: 5 },
    ],
  ]),
  district(11, [
    [
      'jonas_b',
      'Repair café at the library on Thursday, five to eight. Toasters, lamps, trousers.',
      { likes: 7 },
    ],
    ['oma_inge', 'A radio from 1968?'],
    ['jonas_b', 'People will fight over who gets to open it.', { re: 1, likes: 6 }],
  ]),
  district(4, [
    ['luca_r', 'Settle something for me: best falafel within walking distance?', { likes: 2 }],
    [
      'aylin',
      'Sonnenallee, the place with no sign and the longest queue.',
      { re: 0, likes: 8, dislikes: 1 },
    ],
    [
      'kwame',
      'The Sudanese one with the peanut sauce, and I will not be taking questions.',
      { re: 0, likes: 9, dislikes: 1 },
    ],
    ['deals4u', 'Only an idiot would queue for that.', { re: 1, dislikes: 4, reports: ['abuse'] }],
    ['luca_r', 'Two lunches it is.', { likes: 6 }],
  ]),
  district(0.7, [
    [
      'felix_rad',
      'Kottbusser Damm is shut towards Hermannplatz. Bikes get through, buses do not.',
      { likes: 5 },
    ],
    ['mei_lin', 'That explains my last twenty minutes. Thanks.', { likes: 2 }],
  ]),

  city(30, [
    ['marta_k', 'What is your favourite free view of the city?', { likes: 4 }],
    ['felix_rad', 'Drachenberg at sunset. The stairs are the ticket.', { re: 0, likes: 9 }],
    ['oma_inge', 'Top deck of the M29, front seat. Nearly free.', { re: 0, likes: 10 }],
    ['greta_grows', 'Viktoriapark, when the waterfall is on.', { likes: 5 }],
  ]),
  city(8, [
    [
      'mei_lin',
      'The blood banks are low this week, O negative most of all. It takes an hour and you get a sandwich.',
      { likes: 11 },
    ],
    ['kwame', 'Booked for tomorrow.', { likes: 6 }],
  ]),
  city(1.5, [
    [
      'aylin',
      'Ringbahn is stuck between Ostkreuz and Treptower Park. Take the U8 if you can.',
      { likes: 7 },
    ],
    ['luca_r', 'Does this happen often?'],
    ['tomasz', 'Welcome to Berlin.', { re: 1, likes: 11 }],
    ['aylin', 'Moving again!', { likes: 3 }],
  ]),
  city(0.4, [
    [
      'kwame',
      'Perfect wind on Tempelhofer Feld. I count forty kites.',
      { picture: 'kites', likes: 6 },
    ],
  ]),

  region(49, [
    [
      'sofia_v',
      'Day trip ideas without a car? Two small children, about an hour of goodwill each.',
      { likes: 3 },
    ],
    [
      'greta_grows',
      'Train to Lübbenau, then a punt through the Spreewald. Gherkins on arrival.',
      { re: 0, likes: 7 },
    ],
    [
      'jonas_b',
      'The treetop walk in Beelitz. There is a lift for the pushchair.',
      { re: 0, likes: 5 },
    ],
  ]),
  region(14, [
    [
      'felix_rad',
      'Riding from Potsdam to Werder and back on Sunday. Slow pace, two cake stops.',
      { likes: 6 },
    ],
    ['tomasz', 'Make it three and I am there.', { likes: 4 }],
  ]),
  region(3, [
    [
      'marta_k',
      'Clear sky and no moon tonight. If you can get out of town, look up.',
      { likes: 9 },
    ],
    [
      'noor_mod',
      'Saw the Milky Way out there for the first time last year. Take a flask.',
      { re: 0, likes: 4 },
    ],
  ]),
];
