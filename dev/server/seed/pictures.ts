// The sample members' photos, drawn in code.
import sharp from 'sharp';

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
/** Looks random, and is the same every time. */
const scatter = (index: number, range: number) =>
  Math.round((Math.abs(Math.sin(index + 1) * 9973) % 1) * range);

function backdrop(...colours: string[]): string {
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>`;
}

function house(left: number, ground: number, floors: number, wall: string): string {
  const top = ground - floors * 70 - 30;
  const windows = times(floors * 3, (index) => {
    const [x, y] = [left + 22 + (index % 3) * 44, top + 30 + Math.floor(index / 3) * 70];
    const glow = scatter(left + index, 10) > 6 ? 0.9 : 0.12;
    return `<rect x="${x}" y="${y}" width="22" height="36" fill="#fde68a" opacity="${glow}"/>`;
  });
  return `<path d="M${left} ${ground}V${top}l24-34h106l24 34V${ground}z" fill="${wall}"/>${windows}`;
}

const canal = `${backdrop('#5b7fc7', '#d9a8b5', '#ffc98f', '#ffc98f')}
  <circle cx="1010" cy="690" r="190" fill="#fff4dc" opacity=".25"/>
  <circle cx="1010" cy="690" r="105" fill="#fff7e6"/>
  <g id="bank">
    ${times(5, (n) => house(n * 154 - 20, 800, 3 + scatter(n + 3, 3), n % 2 ? '#46506b' : '#394360'))}
    ${times(3, (n) => house(1220 + n * 154, 800, 3 + n, n % 2 ? '#394360' : '#46506b'))}
    <path d="M740 800v-44q245-60 490 0v44h-70q-175-90-350 0z" fill="#2c3550"/>
  </g>
  <rect y="800" width="1600" height="400" fill="#56789f"/>
  <use href="#bank" transform="matrix(1 0 0 -.6 0 1280)" opacity=".3"/>
  ${times(7, (n) => `<rect x="${870 + n * 17}" y="${850 + n * 42}" width="${280 - n * 34}" height="14" rx="7" fill="#ffdcae"/>`)}
  <path d="M330 1040q20 50 90 46t60-50q-8-30 4-44l24 6q-14-40-44-22t-14 62q-70 20-120 2z" fill="#fff"/>`;

const fox = `${backdrop('#0d1533', '#33407a', '#33407a')}
  ${times(50, (n) => `<circle cx="${scatter(n, 1200)}" cy="${scatter(n + 99, 520)}" r="3" fill="#fff" opacity=".7"/>`)}
  <circle cx="240" cy="220" r="70" fill="#f8f3d9"/>
  ${times(8, (n) => house(n * 154 - 16, 1000, 4 + scatter(n, 2), n % 2 ? '#1b2347' : '#232d57'))}
  <rect y="1000" width="1200" height="600" fill="#2a2f40"/>
  ${times(6, (n) => `<path d="M${90 + n * 185} 1170h100l${n * 36 - 70} 300h-135z" fill="#c9cfdd"/>`)}
  <path d="M1010 700v420" stroke="#0b1020" stroke-width="20"/>
  <rect x="950" y="520" width="120" height="230" rx="28" fill="#0b1020"/>
  <circle cx="1010" cy="583" r="36" fill="#4a1d24"/><circle cx="1010" cy="686" r="36" fill="#4ade80"/>
  <circle cx="1010" cy="686" r="90" fill="#4ade80" opacity=".16"/>
  <path d="M440 1230l-50 120M470 1230l30 120M640 1230l-24 120M670 1220l66 120" stroke="#3b2014" stroke-width="26" stroke-linecap="round"/>
  <path d="M430 1160q-150-70-290 50 160 80 290-10z" fill="#ea7326"/>
  <path d="M140 1210q34-30 72-46-16 40 6 74-40-8-78-28z" fill="#fff7ed"/>
  <ellipse cx="555" cy="1190" rx="160" ry="70" fill="#ea7326"/>
  <path d="M650 1150l40-70 4-80 50 56 36-50 12 84 90 56-110 40-80 44z" fill="#f2843a"/>
  <path d="M882 1146l-110 40-80 44q4-80 70-84z" fill="#fff7ed"/>
  <circle cx="782" cy="1114" r="8"/><circle cx="880" cy="1145" r="11"/>`;

const KITE_COLOURS = ['#ef4444', '#f59e0b', '#8b5cf6', '#ec4899', '#0f766e'];
function kite(index: number): string {
  const [x, y] = [60 + index * 92, 70 + scatter(index, 270)];
  return `<path d="M${x} ${y}Q${x - 20} 450 ${x - 90} 540" fill="none" stroke="#fff" opacity=".7"/>
    <path d="M${x - 90} 540v22" stroke="#1e293b" stroke-width="7" stroke-linecap="round"/>
    <path d="M0-34l24 26L0 40-24-8z" fill="${KITE_COLOURS[index % KITE_COLOURS.length] ?? ''}"
      transform="translate(${x} ${y}) rotate(${scatter(index + 7, 50)}) scale(${0.7 + scatter(index + 3, 7) / 10})"/>`;
}
const kites = `${backdrop('#4d9be6', '#e3f2ff')}
  ${times(5, (n) => `<rect x="${n * 340 + 30}" y="${150 + scatter(n + 40, 220)}" width="220" height="44" rx="22" fill="#fff" opacity=".6"/>`)}
  ${times(55, (n) => `<circle cx="${n * 30}" cy="505" r="${14 + scatter(n, 16)}" fill="#4c8659"/>`)}
  <rect y="505" width="1600" height="135" fill="#86b95f"/>
  <path d="M780 505h40l280 135H500z" fill="#a8afb8"/>${times(17, kite)}`;

function bun(index: number): string {
  const [x, y] = [320 + (index % 4) * 320, 290 + Math.floor(index / 4) * 310];
  return `<g transform="translate(${x} ${y}) rotate(${scatter(index, 360)}) skewX(${scatter(index + 20, 24)})">
    <circle r="128" fill="#b9772f"/><circle r="116" fill="#e0a458"/>
    <path d="M0 0a16 16 0 0 1 32 0a36 36 0 0 1-72 0a56 56 0 0 1 112 0a78 78 0 0 1-156 0a98 98 0 0 1 150-80"
      fill="none" stroke="#7a3d16" stroke-width="13" stroke-linecap="round"/>
    ${times(12, (n) => `<circle cx="${scatter(index * 12 + n, 150) - 75}" cy="${scatter(index * 31 + n + 500, 150) - 75}" r="5" fill="#fff"/>`)}
  </g>`;
}
const buns = `${backdrop('#a9805a', '#8a6444')}
  <rect x="90" y="70" width="1420" height="1060" rx="50" fill="#3f434b"/>
  <rect x="135" y="115" width="1330" height="970" rx="14" fill="#f3e6cf"/>${times(12, bun)}`;

export const PICTURES = {
  canal: { size: [1600, 1200], shapes: canal, alt: 'The sun sets behind a bridge over the canal' },
  fox: {
    size: [1200, 1600],
    shapes: fox,
    alt: 'A fox on a crossing at night, with the light green',
  },
  kites: { size: [1600, 640], shapes: kites, alt: 'Kites of many colours over an old airfield' },
  buns: { size: [1600, 1200], shapes: buns, alt: 'Twelve lopsided cinnamon buns on a tray' },
} as const;
export type PictureName = keyof typeof PICTURES;

export function drawPicture(name: PictureName): Promise<Buffer> {
  const { size, shapes } = PICTURES[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size[0]}" height="${size[1]}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
