import type { Course } from '@menu-calories/core';
import { isForeign, present, type ItemReading } from '../text/mentions';
import { parseText } from '../text/phrases';
import { foodOf, namesCentrepiece, toHead, type Head } from './head';

const JAPANESE = /sushi|maki|nori|tempura|teriyaki|eel|wasabi|tobiko|masago|rice|avocado|cucumber|ponzu|soy/;

const WOK = /^(?:wok|stir fried|chinese|hunan|szechuan|sichuan|炒|爆)/;

const termOf = (phrase: string) => parseText(phrase).phrases[0].term;

/** Some words name one dish beside fruit and another beside meat: an apple pie, a chicken pie; a tuna roll, a bacon roll. */
export function inContext(head: Head, { name, description, section }: ItemReading, headingCourse?: Course): Head {
  const others = [name, description].flatMap(present).filter((mention) => mention !== head.mention);
  const foods = others.flatMap((mention) => (mention.field.kind === 'name' ? (foodOf(mention) ?? []) : []));
  const has = (...roles: string[]) => foods.some(({ role }) => roles.includes(role));
  const isSweet = headingCourse === 'dessert' || (has('sweet', 'fruit') && !has('protein'));
  const isSavoury =
    !isSweet &&
    (has('protein') || others.some((mention) => foodOf(mention)?.role === 'protein' && foodOf(mention)!.grams >= 70));
  const isJapanese =
    [...others, ...section.mentions].some(({ words }) => JAPANESE.test(words)) ||
    foods.some(({ contains }) => contains.includes('seafood'));

  const hasVegetable = foods.some(({ role, id }) => role === 'vegetable' && id !== 'pumpkin');

  const isFromWok = others.some(({ words }) => WOK.test(words)) && !name.mentions.some(isForeign);
  if (head.weak && namesCentrepiece(head) && isFromWok) return toHead(head.mention, termOf('stir fry'), [head.mention]);

  let meaning: string | undefined;
  switch (head.mention.words.replace(/s$/, '')) {
    case 'pie':
      if (
        isSavoury ||
        (!isSweet && (hasVegetable || (headingCourse ? headingCourse === 'main' : name.mentions.some(isForeign))))
      )
        meaning = 'savoury pie';
      break;
    case 'tart':
      if (isSavoury || (!isSweet && (hasVegetable || has('cheese')))) meaning = 'savoury tart';
      break;
    case 'cake':
      if (isSavoury) meaning = 'fritters';
      break;
    case 'roll':
      if (!isJapanese) meaning = isSweet ? 'pastry' : has('protein', 'cheese') ? 'sandwich' : undefined;
      break;
    case 'bun':
      if (isSweet) meaning = 'pastry';
  }
  return meaning ? toHead(head.mention, termOf(meaning)) : head;
}
