import type { Dice } from './dice';

export type WordRole = 'name' | 'description' | 'heading' | 'other' | 'figure';

/** An HTML page, to be drawn `width` CSS pixels wide. */
export interface PracticePage {
  html: string;
  width: number;
  isPhoto: boolean;
}

// Fontsource packages, by the job that menus give them.
// prettier-ignore
export const TYPEFACES = {
  text: ['open-sans', 'lato', 'roboto', 'montserrat', 'poppins', 'raleway', 'nunito', 'arimo', 'tinos', 'eb-garamond', 'lora', 'playfair-display', 'roboto-slab', 'roboto-condensed', 'barlow-condensed', 'josefin-sans', 'libre-baskerville', 'comic-neue', 'courier-prime', 'carlito'],
  display: ['oswald', 'bebas-neue', 'anton', 'cinzel', 'kalam', 'patrick-hand', 'caveat', 'lobster', 'dancing-script', 'permanent-marker', 'alfa-slab-one', 'courgette'],
};

export const fontFamily = (typeface: string): string => `font-family:'${typeface.replaceAll('-', ' ')}',sans-serif;`;

/** Wraps each word with its role, which is how a line that OCR finds later gets its label. */
export function words(role: WordRole, text: string, style = ''): string {
  const spans = text.split(' ').map((word) => `<w>${word.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</w>`);
  return `<span data-role="${role}" style="${style}">${spans.join(' ')}</span>`;
}

export const block = (style: string, ...children: string[]): string =>
  `<div style="${style}">${children.join('')}</div>`;

/** A blotchy patch where a menu would have a photograph. */
export function picture(dice: Dice, style: string): string {
  const blots = dice.times(4, 8, () => {
    const [x, y, hue, reach] = [dice.whole(0, 100), dice.whole(0, 100), dice.whole(0, 110), dice.whole(15, 50)];
    return `radial-gradient(circle at ${x}% ${y}%,hsl(${hue} 70% 45%),transparent ${reach}%)`;
  });
  return block(`flex:none;border-radius:8px;background:${blots.join()},#b98;${style}`);
}
