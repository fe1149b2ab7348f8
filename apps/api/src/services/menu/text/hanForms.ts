import type { Run } from '../layout/run';
import { textOf } from '../layout/run';

/** Simplified characters of menus, each followed by its traditional form. */
const PAIRS =
  '面麵饭飯汤湯饺餃猪豬鸡雞鸭鴨鹅鵝鱼魚虾蝦红紅烧燒鲜鮮卤滷鲁魯酱醬丝絲贡貢烫燙类類宝寶丽麗当當脚腳馄餛饨飩肠腸饼餅锅鍋凉涼冻凍热熱绿綠乌烏龙龍咸鹹盐鹽葱蔥姜薑' +
  '萝蘿卜蔔笋筍兰蘭苏蘇荞蕎麦麥黄黃炖燉烩燴焖燜炝熗腊臘肾腎脑腦颈頸贝貝蚝蠔蛎蠣鱿魷鲈鱸鳕鱈鲑鮭鳗鰻鲷鯛鲍鮑鲔鮪鳝鱔鲭鯖参參条條块塊团糰圆圓点點饮飲馒饅馅餡线線' +
  '双雙综綜杂雜锦錦铁鐵盘盤笼籠东東广廣湾灣泽澤岛島国國韩韓义義罗羅汉漢凤鳳柠檸苹蘋枣棗莲蓮茎莖叶葉芦蘆荟薈寿壽乐樂号號价價带帶单單颗顆个個两兩时時传傳统統经經' +
  '风風宫宮咕咕药藥归歸补補养養浓濃软軟无無头頭腿腿柜櫃员員样樣选選热熱馆館厅廳电電话話专專订訂购購请請内內饵餌粤粵蚵蚵烟煙熏燻酿釀肃肅云雲干乾';
const TRADITIONAL_OF = new Map(
  PAIRS.match(/../g)!
    .filter(([simplified, traditional]) => simplified !== traditional)
    .map(([simplified, traditional]) => [simplified, traditional]),
);
const TRADITIONAL = new Set(TRADITIONAL_OF.values());
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
/** A simplified page has next to no traditional characters, so even a small share gives the script away. */
const TRADITIONAL_SHARE = 0.12;

/**
 * A recogniser trained mostly on simplified Chinese reads a traditional character as its simplified twin about half
 * of the time. A page is set in one script, so the twins that it did read as traditional settle the rest.
 */
export function restoreTraditional(runs: Run[]): Run[] {
  const chars: string[] =
    runs
      .map((run) => textOf(run.letters))
      .join('')
      .match(/[\u3040-\u9fff]/g) ?? [];
  const traditional = chars.filter((char) => TRADITIONAL.has(char)).length;
  const simplified = chars.filter((char) => TRADITIONAL_OF.has(char)).length;
  const isJapanese = chars.filter((char) => KANA.test(char)).length > traditional / 4;
  if (isJapanese || traditional < 3 || traditional < TRADITIONAL_SHARE * (traditional + simplified)) return runs;
  return runs.map((run) => ({
    ...run,
    letters: run.letters.map((letter) => ({ ...letter, char: TRADITIONAL_OF.get(letter.char) ?? letter.char })),
  }));
}
