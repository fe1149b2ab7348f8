import sharp from 'sharp';

/** A pepperoni pizza on a wooden table, as a JPEG of the size that the app uploads. */
export function drawPizza() {
  const at = (radius: number, turn: number) => [
    radius * Math.cos(2 * Math.PI * turn),
    radius * Math.sin(2 * Math.PI * turn),
  ];
  const ring = (count: number, radius: number, draw: (x: number, y: number) => string) =>
    Array.from({ length: count }, (_, index) => at(radius, (index + 0.5) / count))
      .map(([x, y]) => draw(x, y))
      .join('');
  const slice = (x: number, y: number) =>
    `<circle cx="${x}" cy="${y}" r="52" fill="#b3301c" stroke="#8a2113" stroke-width="6"/>`;
  const cut = (x: number, y: number) => `<path d="M0 0L${x} ${y}" stroke="#a9692a" stroke-width="7"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="-800 -600 1600 1200">
    <rect x="-800" y="-600" width="1600" height="1200" fill="#6b4628"/>
    <circle r="570" fill="#f4f1ea"/><circle r="510" fill="#d59a4c"/><circle r="455" fill="#c8431f"/>
    <circle r="435" fill="#f3cd6b"/>${ring(12, 340, slice)}${ring(6, 170, slice)}${ring(8, 510, cut)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
