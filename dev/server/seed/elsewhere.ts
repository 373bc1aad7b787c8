// Small talk in the cells around the sample places and in other cities, so that the map has life.
import {
  cellBounds,
  cellCenter,
  enclosingCell,
  encodeGeohash,
  PRECISIONS,
  type Geohash,
} from '@hereabouts/common';
import { createHash } from 'node:crypto';
import { SAMPLE_PLACES } from '../../sample-places';
import { NEIGHBOURS } from './members';
import type { Line, Thread } from './script';

type Exchange = string[];

const ENGLISH: Exchange[] = [
  ['Is the post office open today?', 'Until six, and there is no queue for once.'],
  ['Free bookshelf on the pavement by the bus stop. Solid wood.'],
  [
    'Grey cat with one white paw in our yard. Anyone missing her?',
    'That is Miso. She is not lost, she has two families.',
  ],
  ['Anyone up for a slow run tomorrow at seven?', 'How slow?', 'We get overtaken by prams.'],
  ['What is the music coming from the park?', 'A brass band rehearsing. They take requests.'],
  ['The new café on the corner has opened. Good coffee, wobbly tables.'],
  ['Could someone lend me a drill for an hour?', 'Yes, and the right plugs for these walls.'],
  ['Double rainbow to the east, go and look!'],
  ['Our choir needs tenors. Or people willing to stand where tenors stand.'],
  ['Thank you to whoever carried my shopping up the stairs this morning.'],
];
const SPANISH: Exchange[] = [
  ['¿Alguien sabe si el mercado abre hoy por la tarde?', 'Sí, hasta las ocho.'],
  ['Regalo limones, que el árbol se ha venido arriba.', '¡Me pido tres!'],
  ['Esta noche hay cine en la plaza. Traed silla.'],
  ['¿La mejor tortilla del barrio?', 'La de mi madre. Después, la del bar de la esquina.'],
];
const FRENCH: Exchange[] = [
  ['Quelle boulangerie est ouverte le lundi ?', 'Celle en face du square.'],
  ['Vide-greniers dimanche dans la rue, venez tôt.'],
  ['Trouvé un doudou lapin devant l’école. Il attend sur la grille.', 'Vous sauvez notre soirée !'],
];

const CITIES: Record<string, [cell: Geohash, talk: Exchange[]]> = {
  madrid: [SAMPLE_PLACES.madrid.cell, SPANISH],
  mexicoCity: [encodeGeohash(19.42, -99.16), SPANISH],
  buenosAires: [encodeGeohash(-34.59, -58.43), SPANISH],
  paris: [encodeGeohash(48.87, 2.37), FRENCH],
  montreal: [encodeGeohash(45.52, -73.58), FRENCH],
  hamburg: [encodeGeohash(53.56, 9.96), ENGLISH],
  london: [encodeGeohash(51.54, -0.06), ENGLISH],
  newYork: [encodeGeohash(40.68, -73.97), ENGLISH],
  nairobi: [encodeGeohash(-1.29, 36.79), ENGLISH],
  singapore: [encodeGeohash(1.29, 103.83), ENGLISH],
  melbourne: [encodeGeohash(-37.8, 144.98), ENGLISH],
};

/** Looks random, and is the same for a room every time. */
const luck = (room: Geohash) => createHash('sha256').update(room).digest().readUInt16BE();

function rotated<Item>(items: Item[], by: number): Item[] {
  return [...items.slice(by % items.length), ...items.slice(0, by % items.length)];
}

function smallTalk(room: Geohash, talk: Exchange[], exchanges: number): Thread[] {
  return rotated(talk, luck(room))
    .slice(0, Math.max(0, exchanges))
    .map((texts, index) => ({
      room,
      hoursAgo: 0.5 + index * 1.5 + (luck(room) % 60) / 60,
      lines: rotated(NEIGHBOURS, luck(room) + index * 3).flatMap((author, turn): Line[] =>
        texts[turn] ? [[author, texts[turn]]] : [],
      ),
    }));
}

/** The further from the centre, the quieter. */
function surroundings(centre: Geohash, reach: number): Thread[] {
  const { lat, lon } = cellCenter(centre);
  const { n, s, e, w } = cellBounds(centre);
  const steps = Array.from({ length: 2 * reach + 1 }, (_, index) => index - reach);

  return steps.flatMap((north) =>
    steps.flatMap((east) => {
      const room = encodeGeohash(lat + north * (n - s), lon + east * (e - w), centre.length);
      const exchanges = reach + 1 + (luck(room) % 4) - Math.round(Math.hypot(north, east) * 1.7);
      return room === centre ? [] : smallTalk(room, ENGLISH, exchanges);
    }),
  );
}

const { kreuzberg, prenzlauerBerg } = SAMPLE_PLACES;
const REACH = { 6: 3, 5: 2, 4: 1, 3: 1 };

export const ELSEWHERE = [
  ...smallTalk(prenzlauerBerg.cell, ENGLISH, 5),
  ...PRECISIONS.flatMap((range) => [
    ...surroundings(enclosingCell(kreuzberg.cell, range), REACH[range]),
    ...Object.values(CITIES).flatMap(([cell, talk]) => {
      const room = enclosingCell(cell, range);
      return smallTalk(room, talk, 1 + (luck(room) % 3));
    }),
  ]),
];
