// Draws the sandbox's product pictures into apps/server/assets/sample-products.
import path from 'node:path';
import sharp from 'sharp';
import { root } from './run.ts';

const tones = {
  gold: ['#FFF1B8', '#E9BE4B', '#B5821A', '#7A5408'],
  silver: ['#FFFFFF', '#CDD4DD', '#939DAB', '#5C6675'],
};
type Metal = keyof typeof tones;

function bar(metal: Metal, weight: string, purity: string, scale: number): string {
  const [light, , , deep] = tones[metal];
  const stamp = (y: number, size: number, text: string): string =>
    [
      [2, light],
      [0, deep],
    ]
      .map(
        ([shift, fill]) =>
          `<text x="0" y="${y + Number(shift)}" font-size="${size}" font-family="serif" font-weight="bold" text-anchor="middle" fill="${fill}">${text}</text>`,
      )
      .join('');
  return `<g transform="translate(400 385) rotate(-9) scale(${scale})"><rect x="-150" y="-236" width="310" height="496" rx="38" fill="${deep}"/><rect x="-155" y="-250" width="310" height="496" rx="38" fill="url(#metal)"/>
    <rect x="-130" y="-225" width="260" height="446" rx="22" fill="url(#face)" stroke="${deep}" stroke-opacity=".5" stroke-width="3"/>
    <path d="M-26-185h52l24 24v52l-24 24h-52l-24-24v-52z" fill="none" stroke="${deep}" stroke-width="5"/><path d="M-11-158h22l6 20h-34zM-31-132h22l6 20h-34zM9-132h22l6 20h-34z" fill="${deep}"/>
    ${stamp(10, 74, weight)}${stamp(85, 38, metal.toUpperCase())}${stamp(140, 46, purity)}${stamp(195, 20, 'SAMPLE')}</g>`;
}

function ring(metal: Metal, stone: boolean): string {
  const [light, , dark, deep] = tones[metal];
  const bands = Array.from(
    { length: 36 },
    (_, step) =>
      `<ellipse cx="400" cy="${450 - step * 2}" rx="205" ry="140" fill="none" stroke="${step < 3 ? deep : 'url(#metal)'}" stroke-width="22"/>`,
  ).join('');
  const gem = `<ellipse cx="400" cy="552" rx="92" ry="72" fill="url(#face)" stroke="${deep}" stroke-width="3"/><ellipse cx="400" cy="550" rx="70" ry="52" fill="url(#turquoise)"/>`;
  return `${bands}<ellipse cx="400" cy="378" rx="205" ry="140" fill="none" stroke="${dark}" stroke-width="22"/><ellipse cx="400" cy="378" rx="205" ry="140" fill="none" stroke="${light}" stroke-width="15"/>${stone ? gem : ''}`;
}

function pendant(): string {
  const [, mid, dark, deep] = tones.gold;
  const petals = Array.from(
    { length: 12 },
    (_, index) =>
      `<ellipse cx="400" cy="425" rx="20" ry="55" transform="rotate(${index * 30} 400 490)" fill="none" stroke="${deep}" stroke-opacity=".7" stroke-width="4"/>`,
  ).join('');
  const chain = [
    [dark, 13],
    [mid, 7],
  ]
    .map(
      ([colour, width]) =>
        `<path d="M170 0Q270 250 400 315Q530 250 630 0" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="14 15" stroke-linecap="round"/>`,
    )
    .join('');
  return `${chain}<rect x="384" y="295" width="32" height="60" rx="14" fill="url(#metal)"/><circle cx="403" cy="498" r="150" fill="${deep}"/><circle cx="400" cy="490" r="150" fill="url(#metal)"/><circle cx="400" cy="490" r="130" fill="url(#face)"/>${petals}`;
}

const pictures: [string, Metal, string][] = [
  ['gold-1', 'gold', bar('gold', '1 g', '995', 0.95)],
  ['gold-10', 'gold', bar('gold', '10 g', '995', 1.2)],
  ['silver-100', 'silver', bar('silver', '100 g', '999', 1.25)],
  ['gold-ring', 'gold', ring('gold', false)],
  ['silver-ring', 'silver', ring('silver', true)],
  ['gold-pendant', 'gold', pendant()],
];

for (const [name, metal, drawing] of pictures) {
  const [light, mid, dark] = tones[metal];
  const stops = (...colours: unknown[]): string =>
    colours.map((colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800"><radialGradient id="ground" cy=".3" r=".9">${stops('#FBF6EA', '#DCCFB4')}</radialGradient>
    <linearGradient id="metal" y2=".3">${stops(dark, light, mid, dark, mid)}</linearGradient><linearGradient id="face" y2="1">${stops(light, mid, light, mid, dark)}</linearGradient>
    <radialGradient id="turquoise" cx=".35" cy=".3">${stops('#9BEBE4', '#1E9AA0')}</radialGradient><filter id="shadow" x="-30%" y="-30%" width="160%" height="170%"><feDropShadow dy="26" stdDeviation="20" flood-color="#4A3A17" flood-opacity=".4"/></filter>
    <rect width="800" height="800" fill="url(#ground)"/><g filter="url(#shadow)">${drawing}</g></svg>`;
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 82, mozjpeg: true })
    .toFile(path.join(root, 'apps/server/assets/sample-products', `${name}.jpg`));
}
