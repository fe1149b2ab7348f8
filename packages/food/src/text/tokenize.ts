import { foldText } from '@menu-calories/core';

export interface Token {
  /** Folded, as written. Chinese and Japanese have one token for each character. */
  text: string;
  /** What the lexicon is keyed by: the same for a singular and its plural. */
  stem: string;
  kind: 'word' | 'number' | 'mark';
  /** It was unknown, and is the closest word that we know. */
  guessed?: true;
}

const CJK = '\\u3040-\\u30ff\\u3400-\\u9fff';
const TOKEN = new RegExp(`[${CJK}]|[^\\P{L}${CJK}]+|\\d+(?:[.,]\\d+)?|[,.;:()/+$"]`, 'gu');
const HAN = /[\u3400-\u9fff]/g;
export const HAS_CJK = new RegExp(`[${CJK}]`);

/** Pairs of a traditional or Japanese character and its simplified form, which the lexicon is keyed by. */
const VARIANT_PAIRS =
  '豬猪雞鸡鷄鸡鶏鸡鴨鸭鵝鹅魚鱼蝦虾蠔蚝蠣蛎鮑鲍魷鱿鱸鲈鱈鳕鯛鲷鰈鲽鯉鲤鯽鲫鯰鲶鯧鲳鮭鲑鱒鳟鯖鲭鰻鳗鱔鳝蜆蚬蟶蛏貝贝參参膽胆烏乌賊贼帶带瑤瑶鮮鲜' +
  '麵面麪面飯饭湯汤鍋锅燒烧滷卤魯卤燉炖燜焖臘腊腸肠鹹咸煙烟絲丝餅饼餃饺餛馄飩饨雲云捲卷蔥葱薑姜蘿萝蔔卜筍笋蓮莲蘭兰蘆芦紅红黃黄綠绿東东宮宫' +
  '獅狮頭头嚕噜醬酱鹽盐涼凉熱热雙双臺台灣湾廣广揚扬點点飲饮類类葉叶開开堅坚煉炼製制鬆松裡里裏里腳脚漢汉薩萨義意麥麦檸柠蘋苹鳳凤腦脑滿满' +
  '乾干醃腌燻熏撈捞燴烩蓋盖饅馒個个隻只兒儿無无純纯選选盤盘產产雜杂窩窝糰团團团絞绞塊块條条龍龙蠶蚕齋斋';
const SIMPLIFIED = new Map(VARIANT_PAIRS.match(/../gu)?.map((pair) => [pair[0], pair[1]]));

/** Plurals that mean something other than their singular. */
const PLURAL_ONLY = new Set(
  `fries greens chips sides mains sweets starters appetizers appetisers apps snacks tapas extras toppings sauces dressings salsas entrees
  plates specials dinners puddings treats breads reds spirits shots bubbles grills subs bites wings favorites favourites classics signatures brats ostriche pates peppers pastas paste molhos
  mais pois frais gras cas bas plats pains panes carnes glaces addons ons supplements upgrades sharers shareables sticks tips`.split(
    /\s+/,
  ),
);

export function stemOf(word: string): string {
  if (word.length < 4 || PLURAL_ONLY.has(word)) return word;
  const last = word[word.length - 1];
  if (last !== 's' && last !== 'e') return word;
  const singular = last === 's' && !word.endsWith('ss') ? word.slice(0, -1) : word;
  if (singular.length < 5 || !singular.endsWith('e')) return singular;
  if (singular.endsWith('ie')) return `${singular.slice(0, -2)}y`;
  return /(?:o|ch|sh)e$/.test(singular) ? singular.slice(0, -1) : singular;
}

/** `foldText`, with one spelling for the signs, shorthand and characters that have several. */
export function normalise(text: string): string {
  return foldText(text)
    .replace(HAN, (character) => SIMPLIFIED.get(character) ?? character)
    .replace(/['’`´]s\b/g, 's')
    .replace(/\bw\/o(?:ut)?\b/g, ' without ')
    .replace(/\bw\/|\bw\b/g, ' with ')
    .replace(/&|(?<=[a-z][ '’-]{1,2})n(?=[ '’-]{1,2}[a-z])/g, ' and ')
    .replaceAll('đ', 'd')
    .replaceAll('ı', 'i')
    .replaceAll('ø', 'o');
}

export function wordToken(text: string): Token {
  return { text, stem: stemOf(text), kind: 'word' };
}

/** Splits text that has been through `normalise`. */
export function splitTokens(normalised: string): Token[] {
  return (normalised.match(TOKEN) ?? []).map((text) => {
    if (text[0] > ';') return wordToken(text);
    return { text, stem: text, kind: text[0] >= '0' && text[0] <= '9' ? 'number' : 'mark' };
  });
}

export function tokenize(text: string): Token[] {
  return splitTokens(
    normalise(text)
      .replace(/(?<=[a-z])[10](?=[a-z])|\b[10](?=[a-z]{5})(?!piece|pound|ounce|person|slice|scoop)/g, (digit) =>
        digit === '1' ? 'l' : 'o',
      )
      .replace(/(?<=[a-z])[|!](?=[a-z])/g, 'l')
      .replace(/(?<=\d)\s?(?:''|[”″])/g, '"')
      .replace(/\s[-–—‐]\s|[|•·、・]/g, ',')
      .replace(/[。!?\n]/g, '.')
      .replace(/[€£¥₹]/g, '$')
      .replace(/[[【]/g, '(')
      .replace(/[\]】]/g, ')')
      .replaceAll('⁄', '/'),
  );
}
