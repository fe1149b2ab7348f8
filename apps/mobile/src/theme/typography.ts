import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { Sora_800ExtraBold } from '@expo-google-fonts/sora/800ExtraBold';
import { Dimensions, Platform, useWindowDimensions, type TextStyle } from 'react-native';
import type { ColorName } from './palette';

export const FONT_FILES = { Sora_400Regular, Sora_600SemiBold, Sora_700Bold, Sora_800ExtraBold };

const IN_BROWSER = Platform.OS === 'web';

interface Face {
  style: TextStyle;
  color: ColorName;
  /** Large type grows less than small type, as the system's own does, so that long words still fit. */
  maxScale: number;
}

function face(
  font: keyof typeof FONT_FILES,
  size: number,
  line: number,
  color: ColorName,
  { maxScale = size >= 26 ? 1.3 : size >= 18 ? 1.6 : 2, ...extra }: TextStyle & { maxScale?: number } = {},
): Face {
  // A phone scales text by itself. A browser's text size reaches only lengths in rem, which React Native's types lack.
  const scalable = (px: number): number => (IN_BROWSER ? (`min(${px / 16}rem, ${px * maxScale}px)` as never) : px);
  const style = {
    fontFamily: IN_BROWSER ? `${font}, system-ui, sans-serif` : font,
    fontSize: scalable(size),
    lineHeight: scalable(line),
    letterSpacing: size * (size >= 18 ? -0.02 : -0.01),
    ...extra,
  };
  return { style, color, maxScale };
}

export const TYPE = {
  display: face('Sora_800ExtraBold', 34, 41, 'ink'),
  title: face('Sora_800ExtraBold', 28, 35, 'ink'),
  heading: face('Sora_700Bold', 20, 26, 'ink'),
  figure: face('Sora_800ExtraBold', 18, 24, 'ink'),
  strong: face('Sora_700Bold', 16, 22, 'ink'),
  body: face('Sora_400Regular', 15, 23, 'body'),
  input: face('Sora_600SemiBold', 16, 22, 'ink'),
  label: face('Sora_600SemiBold', 14, 20, 'ink'),
  small: face('Sora_400Regular', 13, 19, 'body'),
  caption: face('Sora_600SemiBold', 12, 17, 'muted'),
  note: face('Sora_400Regular', 12, 17, 'body'),
  eyebrow: face('Sora_700Bold', 12, 17, 'accentText', { letterSpacing: 0.6, textTransform: 'uppercase' }),
  tab: face('Sora_600SemiBold', 11, 15, 'muted', { maxScale: 1.2 }),
} as const;

export type TextVariant = keyof typeof TYPE;

const readBrowserScale = (): number =>
  IN_BROWSER ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;
let browserScale = readBrowserScale();
Dimensions.addEventListener('change', () => (browserScale = readBrowserScale()));

/** How much the diner has enlarged text: 1 by default, 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * browserScale;
}

/** True where text is so large for the screen that things side by side must stack instead. */
export function useStackedLayout(): boolean {
  return useWindowDimensions().width / useTextScale() < 290;
}
