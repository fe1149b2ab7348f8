// Draws the app icon, splash mark and favicon into assets/: a menu card whose chosen line carries a score ring.
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PINK = '#FF8BAE';
const INK = '#2B2B30';

const MARK = `
  <g transform="rotate(-6 512 512)">
    <rect x="252" y="196" width="480" height="620" rx="72" fill="#FFF4E6"/>
    <g stroke-linecap="round" stroke-width="40">
      <path d="M412 304h160" stroke="${INK}"/>
      <path d="M340 420h304M340 620h150M340 716h110" stroke="#E3CFB0"/>
      <path d="M340 520h200" stroke="#B0305A"/>
    </g>
  </g>
  <circle cx="684" cy="684" r="150" fill="${INK}"/>
  <g fill="none" stroke-width="44" stroke-linecap="round">
    <circle cx="684" cy="684" r="84" stroke="#57545E"/>
    <path d="M684 600a84 84 0 1 1-82 66" stroke="#8FE3C6"/>
  </g>`;

const tile = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="${PINK}"/>${MARK}`;

const PICTURES = [
  { name: 'icon', size: 1024, body: tile(0) },
  // Android masks an adaptive icon down to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, body: `<g transform="translate(184 184) scale(.64)">${MARK}</g>` },
  { name: 'splash', size: 512, body: tile(512) },
  { name: 'favicon', size: 64, body: tile(230) },
];

for (const { name, size, body } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="${size}" height="${size}">${body}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
