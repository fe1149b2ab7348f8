import type { Course, ExclusionKey } from '@menu-calories/core';
import type { Grams } from '../schema';

/** A kind of dish, for when a name or heading says no more than that. */
export interface Family {
  /** What a note calls it. */
  name: string;
  words: string;
  course: Course;
  /** The plainest version. Its protein gives way to whatever the menu names. */
  parts: Grams;
  /** Other dishes go inside or on top of it: a "chicken Caesar wrap" is a wrap. */
  carrier?: true;
  /** With no other word in the name, it is the plain version: "Fries", unlike "Soup". */
  plainAlone?: true;
  /** What one may hold when the menu does not say what is in it. */
  hides: readonly ExclusionKey[];
}

const ANY = ['pork', 'seafood', 'dairy', 'nuts'] as const;

// prettier-ignore
const families = {
  burger: { name: 'burger', words: 'burger, hamburger, cheeseburger, steakburger, smashburger, hamburguesa, hamburguer, 汉堡, バーガー', course: 'main', carrier: true, plainAlone: true, hides: ['pork', 'dairy'], parts: { burgerBun: 85, beefPatty: 150, mayonnaise: 18, lettuce: 15, tomato: 30 } },
  slider: { name: 'sliders', words: 'slider', course: 'main', carrier: true, plainAlone: true, hides: ['pork', 'dairy'], parts: { burgerBun: 110, beefPatty: 150, mayonnaise: 20 } },
  sandwich: {
    name: 'sandwich',
    words: `sandwich, sandwiche, sando, sammie, sarnie, butty, bap, hoagie, grinder, hero, subs, panini, panino, toastie, melt, club, handheld,
      deli, po boy, bocadillo, bocata, montadito, tramezzino, tartine, sanduiche, sandes, broodje, tosti, belegte brotchen, 三明治, サンド, サンドイッチ`,
    course: 'main', carrier: true, hides: ANY, parts: { subRoll: 110, chicken: 120, mayonnaise: 22, lettuce: 15, tomato: 30 },
  },
  wrap: { name: 'wrap', words: 'wrap, piadina, durum, 卷饼', course: 'main', carrier: true, hides: ['pork', 'dairy', 'nuts'], parts: { flourTortilla: 100, chicken: 120, mayonnaise: 25, lettuce: 40, tomato: 30 } },
  pizza: { name: 'pizza', words: 'pizza, pizze, pizzen, pizzette, pinsa, calzone, stromboli, 披萨, 比萨, ピザ, ピッツァ', course: 'main', carrier: true, hides: ['pork', 'seafood', 'dairy'], parts: { pizzaCrust: 220, tomatoSauce: 80, mozzarella: 110 } },
  flatbread: { name: 'flatbread', words: 'flatbread, flammkuchen', course: 'main', carrier: true, hides: ['pork', 'dairy'], parts: { pizzaCrust: 140, tomatoSauce: 50, mozzarella: 70 } },
  salad: { name: 'salad', words: 'salad, ensalada, salade, insalata, insalate, insalatone, salat, salate, salada, 沙拉, 沙律, サラダ', course: 'main', carrier: true, hides: ANY, parts: { mixedGreens: 140, tomato: 50, cucumber: 40, vinaigrette: 50 } },
  soup: { name: 'soup', words: 'soup, bisque, chowder, potage, veloute, consomme, sopa, caldo, soupe, zuppa, zuppe, minestra, suppe, suppen, soep, soepen, shorba, 汤, 羹, スープ, 汁', course: 'starter', carrier: true, hides: ANY, parts: { soup: 350, oil: 6 } },
  taco: { name: 'tacos', words: 'taco, タコス', course: 'main', carrier: true, hides: ['pork', 'seafood', 'dairy'], parts: { cornTortilla: 85, chicken: 150, salsa: 50, oil: 10 } },
  burrito: { name: 'burrito', words: 'burrito, chimichanga', course: 'main', carrier: true, hides: ['pork', 'dairy'], parts: { flourTortilla: 110, chicken: 130, mexicanRice: 130, beans: 110, cheese: 40, salsa: 50 } },
  quesadilla: { name: 'quesadilla', words: 'quesadilla', course: 'main', carrier: true, plainAlone: true, hides: ['pork', 'dairy'], parts: { flourTortilla: 110, cheese: 100, oil: 10, sourCream: 30 } },
  enchilada: { name: 'enchiladas', words: 'enchilada', course: 'main', carrier: true, hides: ['pork', 'dairy'], parts: { cornTortilla: 80, chicken: 120, enchiladaSauce: 120, cheese: 55, oil: 10 } },
  fajita: { name: 'fajitas', words: 'fajita', course: 'main', hides: ['seafood', 'dairy'], parts: { chicken: 200, bellPepper: 100, onion: 80, oil: 25, flourTortilla: 130 } },
  nachos: { name: 'nachos', words: 'nachos', course: 'starter', carrier: true, plainAlone: true, hides: ['pork', 'dairy'], parts: { tortillaChips: 140, cheese: 100, salsa: 70, sourCream: 40 } },
  omelette: { name: 'omelette', words: 'omelette, omelet, omelett, omelete, omlette, scramble, scrambler, frittata, オムレツ', course: 'main', carrier: true, hides: ['pork', 'dairy'], parts: { egg: 170, oil: 14 } },
  breakfast: { name: 'cooked breakfast', words: 'breakfast, brunch, skillet, benedict, benny, desayuno, petit dejeuner, colazione, fruhstuck, ontbijt, cafe da manha, 早餐, 朝食', course: 'main', hides: ['pork', 'dairy'], parts: { friedEgg: 100, homeFries: 150, bread: 60, oil: 10 } },
  pancake: { name: 'pancakes', words: 'pancake, hotcake, flapjack, waffle, french toast, griddle, crepe, galette, pannenkoek, pannenkoeken, pfannkuchen, gaufre', course: 'main', carrier: true, plainAlone: true, hides: ['pork', 'dairy', 'nuts'], parts: { pancake: 220, syrup: 45, butter: 12 } },
  bagel: { name: 'bagel', words: 'bagel', course: 'main', carrier: true, plainAlone: true, hides: ['dairy'], parts: { bagel: 115 } },
  pasta: {
    name: 'pasta',
    words: `pasta, pastas, paste, pates, primi, primi piatti, massas, nudeln, spaghetti, linguine, linguini, fettuccine, fettuccini, tagliatelle,
      tagliolini, pappardelle, penne, rigatoni, fusilli, farfalle, bucatini, orecchiette, paccheri, cavatappi, cavatelli, capellini,
      angel hair, ziti, trofie, garganelli, strozzapreti, mafaldine, gemelli, ravioli, tortellini, tortelloni, agnolotti, gnocchi, 意面, 意大利面, パスタ, スパゲッティ`,
    course: 'main', carrier: true, hides: ANY, parts: { pasta: 300, tomatoSauce: 160, oliveOil: 18 },
  },
  risotto: { name: 'risotto', words: 'risotto, risotti, リゾット', course: 'main', carrier: true, hides: ANY, parts: { rice: 300, butter: 25, parmesan: 25 } },
  noodles: { name: 'noodle dish', words: 'noodle, fideos, tallarines, nouilles, 面, 麺, 米粉, 河粉, 米线', course: 'main', hides: ['pork', 'seafood', 'nuts'], parts: { noodles: 320, chicken: 110, vegetables: 100, oil: 25, soySauce: 25 } },
  noodleSoup: { name: 'noodle soup', words: 'noodle soup, ramen, pho, udon, 汤面, 拉面, ラーメン, うどん', course: 'main', hides: ['pork', 'seafood'], parts: { noodles: 260, stock: 500, chicken: 110, vegetables: 60, oil: 10 } },
  rice: { name: 'rice dish', words: 'rice dishes, fried rice, biryani, paella, arroces, donburi, 炒饭, 盖饭, 饭类, 丼', course: 'main', hides: ['pork', 'seafood', 'nuts'], parts: { rice: 340, chicken: 120, vegetables: 80, oil: 25 } },
  bowl: { name: 'bowl', words: 'bowl, poke, poke bowl, rice bowl, grain bowl, cuenco', course: 'main', hides: ANY, parts: { rice: 220, chicken: 130, vegetables: 140, vinaigrette: 40 } },
  curry: { name: 'curry', words: 'curry, masala, kari, 咖喱, カレー', course: 'main', hides: ['seafood', 'dairy', 'nuts'], parts: { chicken: 170, currySauce: 230, rice: 220 } },
  stirFry: { name: 'stir-fry', words: 'stir fry, wok, from the wok, 小炒, 热菜', course: 'main', hides: ['pork', 'seafood', 'nuts'], parts: { chicken: 180, vegetables: 180, stirFrySauce: 60, oil: 25, rice: 200 } },
  stew: { name: 'stew', words: 'stew, casserole, hot pot, tagine, guiso, cazuela, ragout, eintopf, stoofpot, ensopado, 煲, 锅, 鍋', course: 'main', hides: ['pork', 'seafood', 'dairy'], parts: { braisedBeef: 170, vegetables: 130, potato: 120, stock: 180, oil: 15 } },
  sushi: { name: 'sushi roll', words: 'sushi, maki, uramaki, temaki, futomaki, hosomaki, nigiri, roll, sushi roll, special roll, hand roll, 寿司, 巻き', course: 'main', hides: ['seafood', 'dairy'], parts: { sushiRice: 150, salmonRaw: 60, nori: 3, avocado: 25 } },
  dumpling: { name: 'dumplings', words: 'dumpling, dim sum, bao, momo, empanada, 饺, 饺子, 包子, 点心', course: 'starter', hides: ['pork', 'seafood'], parts: { dumplingWrapper: 80, groundChicken: 90, cabbage: 30, oil: 8 } },
  wings: { name: 'wings', words: 'wings, alitas', course: 'starter', plainAlone: true, hides: ['dairy'], parts: { chickenWing: 240, hotSauce: 40, oil: 15 } },
  hotDog: { name: 'hot dog', words: 'hot dog, dog, frank, perrito', course: 'main', carrier: true, plainAlone: true, hides: ['pork', 'dairy'], parts: { hotDogBun: 60, hotDogSausage: 95, ketchup: 20 } },
  steak: { name: 'steak', words: 'steak, steaks and chops, from the grill, grill, grills, parrilla, grillades, carnes, viandes, carni, fleischgerichte, vleesgerechten', course: 'main', plainAlone: true, hides: ['pork', 'dairy'], parts: { steak: 220, oil: 12 } },
  ribs: { name: 'ribs', words: 'ribs, riblets', course: 'main', hides: ['pork'], parts: { porkRibs: 280, bbqSauce: 60 } },
  skewer: { name: 'skewers', words: 'skewer, kebab, kabob, kabab, brochette, brocheta, pincho, spiedini, spiess, espetada, 串焼き', course: 'main', hides: ['pork', 'dairy'], parts: { chicken: 200, vegetables: 60, oil: 12 } },
  fries: { name: 'fries', words: 'fries, tots, fried potatoes, poutine', course: 'side', carrier: true, plainAlone: true, hides: ['pork', 'dairy'], parts: { fries: 170 } },
  dip: { name: 'dip', words: 'dip', course: 'starter', hides: ['seafood', 'dairy', 'nuts'], parts: { hummus: 150, tortillaChips: 80 } },
  bread: { name: 'bread', words: 'breads, bakery, baked goods, naan, panes, pains, brot', course: 'side', plainAlone: true, hides: ['dairy', 'nuts'], parts: { bread: 100, oil: 8 } },
  pastry: { name: 'pastry', words: 'pastry, donut, doughnut, muffin, scone, danish, viennoiserie, cookie, bolleria, geback', course: 'dessert', carrier: true, hides: ['dairy', 'nuts'], parts: { croissant: 80, sugar: 18 } },
  cake: { name: 'cake', words: 'cake, cheesecake, cupcake, brownie, gateau, kuchen, torte, bolo, taart, 蛋糕, ケーキ', course: 'dessert', carrier: true, hides: ['dairy', 'nuts'], parts: { spongeCake: 110, frosting: 50 } },
  pie: { name: 'pie', words: 'pie, tart, tarte, tarta, crostata, cobbler, crumble', course: 'dessert', hides: ['dairy', 'nuts'], parts: { shortcrust: 65, fruit: 100, sugar: 25 } },
  iceCream: { name: 'ice cream', words: 'ice cream, sundae, gelato, gelati, helado, glaces, eisbecher, sorvete, ijs, 冰淇淋, アイス', course: 'dessert', carrier: true, hides: ['dairy', 'nuts'], parts: { iceCream: 160 } },
  shake: { name: 'milkshake', words: 'shake, milkshake, malt, frappe, batido, malteada, licuado, 奶昔', course: 'drink', carrier: true, hides: ['dairy', 'nuts'], parts: { iceCream: 240, milk: 160, syrup: 25 } },
  smoothie: { name: 'smoothie', words: 'smoothie, lassi, スムージー', course: 'drink', carrier: true, hides: ['dairy', 'nuts'], parts: { fruit: 250, orangeJuice: 180 } },
  softDrink: { name: 'soft drink', words: 'soft drink, soda, juice, lemonade, refresco, agua fresca, jugo, zumo, succo, saft, suco, sumo, frisdrank, 果汁, ジュース', course: 'drink', carrier: true, hides: [], parts: { lemonade: 350 } },
  hotDrink: { name: 'hot drink', words: 'coffee, tea, te, lipton, infusion, tisane, latte, cappuccino, mocha, macchiato, americano, chai, hot drinks, caffe, caffetteria, kaffee, koffie, thee, tee, 咖啡, 茶, コーヒー', course: 'drink', carrier: true, hides: ['dairy'], parts: { coffee: 250, sugar: 8 } },
  beer: { name: 'beer', words: 'beer, corona, cana, cerveza de barril, estrella, mahou, pacifico, tecate, dos equis, coors, budweiser, michelob, blue moon, yuengling, carlsberg, amstel, moretti, tsingtao, asahi, sapporo, kirin, singha, kingfisher, paulaner, erdinger, leffe, duvel, super bock, sagres, helles, weizen, ale, lager, ipa, stout, pilsner, pils, porter, cider, draft, draught, on tap, cerveza, biere, birra, birre, bier, biere pression, cerveja, bieren, 啤酒, ビール', course: 'drink', hides: [], parts: { beer: 470 } },
  wine: { name: 'glass of wine', words: 'wine, wine list, riesling, spatlese, pinot, sauvignon, cabernet, shiraz, syrah, tempranillo, sangiovese, barolo, barbera, nebbiolo, primitivo, montepulciano, vermentino, albarino, verdejo, sancerre, chablis, moscato, zinfandel, grenache, brut, crianza, by the glass, reds, sparkling, bubbles, vino, vini, vin, wein, weine, vinho, wijn, wijnen, 葡萄酒, ワイン', course: 'drink', hides: [], parts: { wine: 175 } },
  cocktail: { name: 'cocktail', words: 'cocktail, mocktail, collins, fizz, julep, gimlet, paloma, sazerac, toddy, bellini, meloncello, amari, grappe, martini, margarita, mojito, daiquiri, spritz, sangria, spirits, liquor, shots, aperitif, aperitivi, digestif, digestivi, coctel, cocteles, licores, longdrink, spirituosen, 鸡尾酒, カクテル, サワー', course: 'drink', hides: [], parts: { spirit: 55, syrup: 25, sodaWater: 100 } },
  main: {
    name: 'main course',
    words: `mains, favorites, favourites, classics, signatures, poultry, main, main course, main dishes, main plates, entrees, large plates, big plates, plates, specialties, specialities, specials,
      dinners, platos fuertes, platos principales, principales, segundos, especialidades, platillos, plats, plats principaux, plat du jour,
      secondi, secondi piatti, hauptgerichte, hauptspeisen, hauptgang, pratos principais, pratos, hoofdgerechten, 主菜, 主食, 招牌菜, メイン`,
    course: 'main', hides: ANY, parts: { chicken: 170, rice: 180, vegetables: 100, oil: 25 },
  },
  starter: {
    name: 'starter',
    words: `starters, appetizers, appetisers, apps, small plates, shareables, sharers, to start, for the table, snacks, bar snacks, nibbles, tapas,
      raciones, mezze, meze, raw bar, first course, entrantes, entradas, aperitivos, antojitos, botanas, para picar, primeros, hors d oeuvres,
      nos entrees, les entrees, per cominciare, antipasti, stuzzichini, vorspeisen, vorspeise, petiscos, voorgerechten, borrelhapjes, hapjes, 前菜, 凉菜, 冷菜, 小吃, 开胃菜, おつまみ, 一品料理`,
    course: 'starter', hides: ANY, parts: { chicken: 90, bread: 60, vegetables: 70, oil: 22 },
  },
  side: {
    name: 'side dish',
    words: `sides, side dishes, side orders, on the side, accompaniments, fixins, guarniciones, acompanamientos, accompagnements, garnitures,
      contorni, beilagen, acompanhamentos, bijgerechten, 配菜, 小菜, サイドメニュー`,
    course: 'side', hides: ANY, parts: { potato: 90, vegetables: 70, oil: 14 },
  },
  dessert: {
    name: 'dessert',
    words: `dessert, sweets, puddings, treats, sweet treats, afters, something sweet, postre, dulces, dolci, dolce, nachspeisen, nachtisch,
      sussspeisen, sobremesa, doces, nagerechten, toetjes, 甜品, 甜点, デザート, 甘味`,
    course: 'dessert', hides: ['dairy', 'nuts'], parts: { spongeCake: 100, cream: 35, sugar: 20 },
  },
  drink: {
    name: 'drink',
    words: `drink, beverage, refreshments, cold drinks, libations, bebida, boisson, bevande, bibite, getranke, getrank, alkoholfreie getranke,
      dranken, drankjes, 饮料, 饮品, 酒水, 酒类, ドリンク, 飲み物, お飲物`,
    course: 'drink', hides: ['dairy'], parts: { lemonade: 330 },
  },
  extra: {
    name: 'extra',
    words: `extras, add ons, addons, add ins, additions, toppings, sauces, dressings, dipping sauces, condiments, enhancements, upgrades,
      adicionales, complementos, salsas, supplements, aggiunte, salse, saucen, sossen, adicionais, molhos, sauzen, 加料, トッピング`,
    course: 'extra', hides: ANY, parts: { vinaigrette: 35 },
  },
} satisfies Record<string, Family>;

/** These only say which course a dish belongs to. */
export function isCourse(id: FamilyId): id is Course {
  return FAMILIES[id].course === id;
}

export type FamilyId = keyof typeof families;
export const FAMILIES: Readonly<Record<FamilyId, Family>> = families;
