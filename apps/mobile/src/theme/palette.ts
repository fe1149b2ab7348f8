const light = {
  canvas: '#FFF4E6',
  /** Tracks and wells on the canvas. */
  well: '#F4E5CF',
  surface: '#FFFFFF',
  /** Quiet panels and buttons inside a card. */
  inset: '#FBF2E5',
  hairline: '#EEE4D6',
  /** The edge of a control that has nothing else to show where it is. */
  outline: '#8C8374',
  ink: '#2B2B30',
  body: '#57545E',
  muted: '#67636D',
  accent: '#FF8BAE',
  onAccent: '#2B2B30',
  accentText: '#B0305A',
  accentWash: '#FFF0F4',
  good: '#1F6F50',
  goodWash: '#E8F8F1',
  warning: '#7A5600',
  warningWash: '#FFF2C7',
  danger: '#B03347',
  dangerWash: '#FDECEE',
  /** The part of a bar that is already eaten. */
  spent: '#C4B8A6',
  kcal: '#FF8BAE',
  protein: '#81C7FF',
  mint: '#8FE3C6',
  yellow: '#FFD64A',
  lavender: '#C7B3FF',
  /** The toast: ink and canvas swapped. */
  inverse: '#2B2B30',
  onInverse: '#FFF4E6',
  inverseAccent: '#FF8BAE',
  glass: 'rgba(255, 255, 255, 0.86)',
  scrim: 'rgba(30, 26, 32, 0.55)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  canvas: '#1B181C',
  well: '#3B353C',
  surface: '#29252B',
  inset: '#363138',
  hairline: '#403A42',
  outline: '#8F8794',
  spent: '#766E7A',
  ink: '#FFF4E6',
  body: '#D9D1D3',
  muted: '#B5ADB6',
  accentText: '#FFA3BF',
  accentWash: '#432A35',
  good: '#8FE3C6',
  goodWash: '#1F3A31',
  warning: '#FFDD75',
  warningWash: '#3D3216',
  danger: '#FF9FA9',
  dangerWash: '#45252A',
  inverse: '#FFF4E6',
  onInverse: '#2B2B30',
  inverseAccent: '#B0305A',
  glass: 'rgba(41, 37, 43, 0.9)',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const PALETTES = { light, dark } as const;

/** Text colour and fill of each tinted pill or notice. */
export const TONES = {
  neutral: { text: 'body', fill: 'inset' },
  plain: { text: 'body', fill: 'surface' },
  accent: { text: 'accentText', fill: 'accentWash' },
  good: { text: 'good', fill: 'goodWash' },
  warning: { text: 'warning', fill: 'warningWash' },
  danger: { text: 'danger', fill: 'dangerWash' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
