import type { AnalysisKind, FailureCause } from '@menu-calories/core';
import type { IconName } from '../../components';
import type { Outcome } from '../../state';

export type Setback = Exclude<Outcome, { status: 'done' }>;
type Tip = readonly [IconName, string];

export interface Explanation {
  title: string;
  text: string;
  tips: readonly Tip[];
  /** Send the same picture again, take another, or take one for the menu reader. */
  next: 'retry' | 'retake' | 'scanMenu';
}

const STEADY: Tip = ['phone', 'Rest your elbows on the table and let the camera focus.'];
const LIGHT: Tip = ['flash', 'Switch on the light beside the shutter, or move nearer a lamp.'];
const FILL: Tip = ['frame', 'Fill the frame with one page, flat and square on.'];

const CAUSES: Record<FailureCause, Pick<Explanation, 'text' | 'tips'>> = {
  blurred: {
    text: 'The picture is too blurred.',
    tips: [STEADY, ['sun', 'Wipe the lens. More light also makes a sharper picture.']],
  },
  dark: { text: 'The picture is too dark.', tips: [LIGHT, ['sun', 'Keep your own shadow out of the picture.']] },
  text_too_small: {
    text: 'The text is too small to read.',
    tips: [
      ['zoomIn', 'Move closer, until you can read the dishes on your screen.'],
      ['plus', 'Take a large menu in parts with “Add a page”. It is still one analysis.'],
    ],
  },
  unreadable_script: {
    text: 'We can’t read the script on this menu.',
    tips: [['language', 'Ask for a menu in English, or scan the restaurant’s page in a delivery app.']],
  },
  no_dishes: {
    text: 'We found no dishes in this picture.',
    tips: [FILL, ['library', 'A screenshot from a delivery app works too.']],
  },
  is_menu: {
    text: 'This looks like a menu rather than a meal.',
    tips: [['scan', 'Scan it as a menu to get your Top 3.']],
  },
};

const NO_FOOD: Pick<Explanation, 'text' | 'tips'> = {
  text: 'We recognized no food in this picture.',
  tips: [['frame', 'Show the whole plate, from a little above.'], LIGHT],
};

const PENDING_TITLES: Partial<Record<Extract<Setback, { status: 'pending' }>['reason'], string>> = {
  offline: 'Needs connection',
  timeout: 'That took too long',
  consent: 'We need your permission',
  quota: 'No analyses left',
};

export function explainSetback(setback: Setback, kind: AnalysisKind): Explanation {
  if (setback.status === 'pending') {
    const title = PENDING_TITLES[setback.reason] ?? 'That didn’t work';
    return {
      title,
      text: setback.message,
      tips: [['history', 'Your picture is saved, so you can also retry from History.']],
      next: 'retry',
    };
  }
  const { errorCode, cause = 'no_dishes', message } = setback;
  if (errorCode === 'no_menu_found') return { title: 'Couldn’t read a menu', ...CAUSES[cause], next: 'retake' };
  if (errorCode === 'no_food_found') {
    const advice = cause === 'no_dishes' ? NO_FOOD : CAUSES[cause];
    return { title: 'Couldn’t find a meal', ...advice, next: cause === 'is_menu' ? 'scanMenu' : 'retake' };
  }
  return {
    title: `Couldn’t read this ${kind === 'menu' ? 'picture' : 'photo'}`,
    text: message,
    tips: [],
    next: 'retake',
  };
}
