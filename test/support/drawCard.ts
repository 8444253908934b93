// Draws paper scorecards and photographs them, badly if asked, so that the reader is tested on cards it has never seen.
import { onto } from '@parlark/server/scorecards/reader/geometry';
import { resample } from '@parlark/server/scorecards/reader/picture';
import { span, sum } from '@parlark/rules/numbers';
import sharp from 'sharp';
import { PARS, STROKE_INDEXES } from './golf';

/** 42 and 43. */
export const SAM = [5, 4, 2, 6, 5, 7, 3, 5, 5, 4, 4, 6, 3, 5, 8, 3, 6, 4];
export const ANN = [10, 6, 1, 11, 5, 12, 4, 9, 6, 13, 5, 7, 14, 6, 5, 4, 15, 5];

const print = (text, x, y, size, { ink = '#111', font = 'sans-serif' } = {}) =>
  `<text x="${x}" y="${y + size * 0.36}" font-size="${size}" font-family="${font}" text-anchor="middle" fill="${ink}">${text}</text>`;

/** What the card says, line by line: the club's figures, with a line for each player where `order` has `player`. */
function linesOf({ players, pars, order, banded }) {
  const scores = Object.entries(players);
  const yards = (longer) => pars.map((par, at) => par * 150 - 290 + ((at * 37) % 60) + longer);
  const band = (paper, ink) => (banded ? { paper, ink } : {});
  const club = {
    holes: { label: 'Hole', values: span(1, 18), sums: ['Out', 'In'], ...band('#14532d', '#fff') },
    blue: { label: 'Blue', values: yards(25), ...band('#2750a8', '#fff') },
    white: { label: 'White', values: yards(0) },
    par: { label: 'Par', values: pars, ...band('#cfdccf', '#111') },
    index: { label: 'Index', values: STROKE_INDEXES, sums: ['', ''] },
  };
  return order.map((name) => {
    if (name !== 'player') return club[name];
    const [label = '', values = []] = scores.shift() ?? [];
    return { label, values, isPlayer: true };
  });
}

/**
 * `players` is `{ name: [what is written for each hole] }`, and `write` draws one such entry. The two nines are in one
 * table, or `stacked` in two; with `isDown` the whole layout is mirrored so that the holes run down the page.
 */
export function drawCard({
  players,
  pars = PARS,
  order = ['holes', 'blue', 'white', 'par', 'index', 'player', 'player', 'player', 'player'],
  totals = {},
  isDown = false,
  stacked = false,
  banded = true,
  rule = '#333',
  pitch = 60,
  depth = { club: isDown ? 80 : 44, player: isDown ? 110 : 64 },
  typeSize = 24,
  font,
  write = (text, x, y) => print(text, x, y, typeSize * 1.2, { font }),
}) {
  const lines = linesOf({ players, pars, order, banded });
  const depthOf = ({ isPlayer }) => (isPlayer ? depth.player : depth.club);
  const [margin, labelRoom, totalRoom] = [50, pitch * (isDown ? 1 : 2.4), pitch * (isDown ? 1 : 1.4)];
  const shapes = [];
  const extent = { along: 0, across: 0 };

  function cell(along, across, length, line, text, isWritten) {
    const [x, y, width, height] = isDown
      ? [across, along, depthOf(line), length]
      : [along, across, length, depthOf(line)];
    const box = `x="${x}" y="${y}" width="${width}" height="${height}"`;
    shapes.unshift(`<rect ${box} fill="${line.paper ?? 'none'}" stroke="${rule}" stroke-width="1.5"/>`);
    const middle = [x + width / 2, y + height / 2];
    if ((text ?? '') !== '')
      shapes.push(isWritten ? write(text, ...middle) : print(text, ...middle, typeSize, { ink: line.ink, font }));
    extent.along = Math.max(extent.along, along + length + margin);
    extent.across = Math.max(extent.across, across + depthOf(line) + margin);
  }

  for (const nine of span(0, pars.length / 9 - 1)) {
    const start = margin + labelRoom + (stacked ? 0 : nine * (9 * pitch + totalRoom));
    let across = margin + (stacked ? nine * (sum(lines.map(depthOf)) + margin) : 0);
    for (const line of lines) {
      const values = span(0, 8).map((hole) => line.values[nine * 9 + hole] ?? null);
      const total = (line.sums ?? totals[line.label])?.[nine] ?? (values.every(Number.isInteger) ? sum(values) : '');
      if (stacked || nine === 0) cell(margin, across, labelRoom, line, line.label);
      values.forEach((value, hole) => cell(start + hole * pitch, across, pitch, line, value, line.isPlayer));
      cell(start + 9 * pitch, across, totalRoom, line, total, line.isPlayer);
      across += depthOf(line);
    }
  }
  const [width, height] = (isDown ? [extent.across, extent.along] : [extent.along, extent.across]).map(Math.round);
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="#fff"/>${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/**
 * The card on a dark table, as a JPEG. `lean` is how much narrower the top and the left are than their opposite sides,
 * `fold` how far the ends rise from a crease down the middle, and `shadow` how much light one corner loses.
 */
export async function photograph(
  card,
  { degrees = 0, lean = [0, 0], fold = 0, shadow = 0, blur = 0.5, side = 1600 } = {},
) {
  const table = '#3a3a3a';
  const padded = await sharp(card)
    .extend({ top: 200, bottom: 200, left: 200, right: 200, background: table })
    .toBuffer();
  const { data, info } = await sharp(padded).flatten().greyscale().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const [top, left] = lean.map((narrower) => narrower / (1 - narrower) / 2);
  const view = onto([
    { x: -top, y: -left },
    { x: 1 + top, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 + left },
  ]);
  const { pixels } = resample({ width, height, pixels: data }, width, height, (photoX, photoY) => {
    const { x, y } = view(photoX / width, photoY / height);
    return { x: x * width, y: y * height + fold * width * Math.sin(Math.abs(x - 0.5) * 3) };
  });
  const light = (at) =>
    0.88 - shadow * Math.min(1, Math.max(0, 12 * ((at % width) / width + at / pixels.length - 1.1)));
  const lit = Uint8Array.from(pixels, (shade, at) => shade * light(at));
  const turned = await sharp(lit, { raw: { width, height, channels: 1 } })
    .rotate(degrees, { background: table })
    .tiff({ compression: 'none' })
    .toBuffer();
  return sharp(turned).resize(side, side, { fit: 'inside' }).blur(blur).jpeg({ quality: 75 }).toBuffer();
}
