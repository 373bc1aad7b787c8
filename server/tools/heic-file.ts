// Writes HEIC files for tests and benchmarks, which sharp cannot. Each 32-pixel block is one flat
// colour, stored without compression (H.265's PCM mode), so no encoder is needed: only the headers
// of ITU-T H.265 7.3 and the boxes of ISO 23008-12.
const BLOCK = 32;

type Bytes = Uint8Array | number[] | string;
type Colour = readonly [red: number, green: number, blue: number];

const bits = (value: number, count: number) => value.toString(2).padStart(count, '0');
const golomb = (...values: number[]) =>
  values.map((value) => bits(value + 1, 2 * Math.floor(Math.log2(value + 1)) + 1)).join('');
const pack = (text: string) =>
  Buffer.from((text.match(/.{1,8}/g) ?? []).map((byte) => parseInt(byte.padEnd(8, '0'), 2)));
const uint = (value: number, bytes: number) => pack(bits(value, 8 * bytes));
const join = (...parts: Bytes[]) => Buffer.concat(parts.map((part) => Buffer.from(part)));

// Main profile, level 6.
const PROFILE = bits(1, 8) + bits(0x60000000, 32) + '1001'.padEnd(48, '0') + bits(180, 8);

function unit(type: number, payload: Buffer): Buffer {
  const escaped = payload.toString('latin1').replace(/\0\0(?=[\0-\x03])/g, '\0\0\x03');
  return join([type << 1, 1], Buffer.from(escaped, 'latin1'));
}

function parameterSets(width: number, height: number, depth: number): Buffer[] {
  const oneFrame = '1' + golomb(0, 0, 0);
  const video = [bits(0x0c01ffff, 32), PROFILE, oneFrame, '000000', golomb(0), '00'];
  const sequence = [
    '00000001' + PROFILE,
    golomb(0, 1, width, height) + '0' + golomb(0, 0, 0) + oneFrame, // 4:2:0, 8 bits
    golomb(2, 0, 0, 3, 0, 0) + '000', // blocks are never split
    '1' + bits(depth - 1, 4).repeat(2) + golomb(2, 0) + '1', // PCM, unfiltered
    golomb(0) + '00000',
  ];
  const picture = ['11', '0000000', '111', '000', '11', '0000000000', '1', '00']; // all defaults
  return [video, sequence, picture].map((set, index) => unit(32 + index, pack(set.join('') + '1')));
}

// The arithmetic coder's range for its less likely symbol, as it grows surer block by block.
const UNLIKELY = [
  240, 227, 216, 205, 195, 185, 175, 166, 158, 150, 142, 135, 128, 122, 116, 110, 104, 99, 94, 89,
  85, 80, 76, 72, 69, 65, 62, 59, 56, 53, 50, 48, 45, 43, 41, 39, 37, 35, 33, 31, 30, 28, 27, 25,
  24, 23, 22, 21, 20, 19, 18, 17, 16, 15, 14, 14, 13, 12, 12, 11, 11, 10,
];
const SUREST = 9;
const endOfCode = (range: number) => pack(bits((range - 2) | 1, 9));

function block(index: number, [red, green, blue]: Colour, depth: number): Buffer {
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  const plane = (value: number, samples: number) => {
    const sample = bits(Math.min(255, Math.round(value)) >> (8 - depth), depth);
    return Buffer.alloc((samples * depth) / 8, pack(sample.repeat(8)));
  };
  return Buffer.concat([
    endOfCode((index === 0 ? 510 : 508) - (UNLIKELY[index] ?? SUREST)),
    plane(luma, BLOCK ** 2),
    plane(128 + (blue - luma) / 1.772, BLOCK ** 2 / 4),
    plane(128 + (red - luma) / 1.402, BLOCK ** 2 / 4),
  ]);
}

function box(type: string, ...content: Bytes[]) {
  const body = join(type, ...content);
  return join(uint(body.length + 4, 4), body);
}

interface Picture {
  /** Multiples of 32. */
  width: number;
  height: number;
  /** The colour at a place, given in fractions of the stored picture. */
  colourAt: (x: number, y: number) => Colour;
  /** Bits a sample. Fewer make a smaller file. */
  depth?: number;
  /** Anticlockwise, to show it upright. */
  quarterTurns?: number;
  icc?: Buffer;
}

export function heicFile({ width, height, colourAt, depth = 8, quarterTurns = 0, icc }: Picture) {
  const [columns, rows] = [width / BLOCK, height / BLOCK];
  const blocks = Array.from({ length: columns * rows }, (_, index) =>
    block(index, colourAt((index % columns) / columns, Math.floor(index / columns) / rows), depth),
  );
  const sliceHeader = pack('10' + golomb(0, 2, 0) + '1');
  const slice = unit(19, Buffer.concat([sliceHeader, ...blocks, endOfCode(510)]));
  const data = join(uint(slice.length, 4), slice);

  const sets = parameterSets(width, height, depth).map((set) =>
    join([0x80 | (set.readUInt8(0) >> 1), 0, 1], uint(set.length, 2), set),
  );
  const [noFlags, item] = [uint(0, 4), uint(1, 2)];
  const properties = [
    box('hvcC', [1], pack(PROFILE), [0xf0, 0, 0xfc, 0xfd, 0xf8, 0xf8, 0, 0, 0x0f, 3], ...sets),
    box('ispe', noFlags, uint(width, 4), uint(height, 4)),
    box('colr', 'nclx', [0, 1, 0, 13, 0, 6, 0x80]), // BT.601, full range
    ...(icc ? [box('colr', 'prof', icc)] : []),
    box('irot', [quarterTurns]),
  ];
  const all = [properties.length, ...properties.map((_, index) => 0x81 + index)];

  const head = (dataOffset: number) =>
    join(
      box('ftyp', 'heic', noFlags, 'mif1heic'),
      box(
        'meta',
        noFlags,
        box('hdlr', Buffer.alloc(8), 'pict', Buffer.alloc(13)),
        box('pitm', noFlags, item),
        box('iinf', noFlags, [0, 1], box('infe', [2, 0, 0, 0], item, [0, 0], 'hvc1\0')),
        box('iloc', noFlags, [0x44, 0, 0, 1], item, extent(dataOffset, data.length)),
        box('iprp', box('ipco', ...properties), box('ipma', noFlags, uint(1, 4), item, all)),
      ),
    );
  return join(head(head(0).length + 8), box('mdat', data));
}

const extent = (offset: number, length: number) =>
  join([0, 0, 0, 1], uint(offset, 4), uint(length, 4));
