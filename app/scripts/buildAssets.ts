// Remakes the files in assets/ and public/ that come from the logo and from the Inter typeface.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import subsetFont from 'subset-font';
import { LOGO } from '../src/theme/logo';

const { resolve } = createRequire(import.meta.url);

/** Western and central European letters, and the punctuation the app uses. Other scripts come from the system's font. */
const CODE_POINTS = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x218, 0x21b],
] as const;
const CHARACTERS =
  CODE_POINTS.map(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, at) => String.fromCodePoint(first + at)).join(''),
  ).join('') + '–—‘’“”•…€−≤≥→▲▼';

await mkdir('assets/fonts', { recursive: true });
await copyFile(resolve('@expo-google-fonts/inter/LICENSE_FONT'), 'assets/fonts/LICENSE.txt');
for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
  const whole = await readFile(resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
  const subset = await subsetFont(whole, CHARACTERS, {
    targetFormat: 'sfnt',
    keepFeatures: ['kern', 'tnum'],
    noHinting: true,
  });
  await writeFile(`assets/fonts/Inter-${weight.slice(3)}.ttf`, subset);
}

async function drawLogo(file: string, size: number, margin: number, ground: string): Promise<void> {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="100%" height="100%" fill="${ground}"/>
    <g transform="translate(${margin - 2} ${margin})">
      <path d="${LOGO.green}" fill="#4fc77f"/><path d="${LOGO.lark}" fill="#ffd700"/><path d="${LOGO.stick}" fill="#fff"/>
    </g></svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(file);
}

await drawLogo('assets/icon.png', 1024, 20, '#004922');
await drawLogo('assets/icon-foreground.png', 1024, 48, 'none');
await drawLogo('assets/favicon.png', 48, 6, '#004922');
await drawLogo('public/icon-192.png', 192, 28, '#004922');
await drawLogo('public/icon-512.png', 512, 28, '#004922');
