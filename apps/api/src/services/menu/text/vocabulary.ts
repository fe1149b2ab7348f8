/** The words of menus that are not food. Patterns match text folded by `foldText`. */

/** Matches any of the entries, which white space separates, as whole words; "_" is a space inside an entry. */
export function wordPattern(entries: string, before = '(?<![a-z])', after = '(?![a-z])'): RegExp {
  return new RegExp(`${before}(?:${entries.trim().split(/\s+/).join('|').replaceAll('_', ' ?')})${after}`);
}

export const LINK_WORDS =
  'with w and or in on of over the a an to for from de del con y e o al la el en et au aux du sur avec di alla ai allo alle mit und vom auf oder dazu met van com da do';

export const ENDS_IN_LINK = new RegExp(`(?:[&+/-]|(?<![a-z.])(?:${LINK_WORDS.replaceAll(' ', '|')})|w\\.)$`);
export const STARTS_WITH_LINK = wordPattern(
  'with w[./] and or in on of over & de con y et avec di mit und dazu met com',
  '^',
);

export const DESCRIBES = wordPattern(`
  served topped tossed marinated cooked choice comes includes? finished drizzled smothered layered filled covered made accompanied garnished seasoned
  our your choose pieces blend bed available substitute can_be servid[oa]s? acompanad[oa]s? banad[oa]s? preparad[oa]s? elegir eleccion servie?s? accompagnee?s? garnie?s? choix
  serviert dazu wahlweise servit[oi] geserveerd`);

export const ADD_ON = wordPattern(
  `add add-?ons? adds extra sub substitute upgrade make_(?:it|any) side_of_(?:sauce|dressing|gravy) supplements? suppl agrega\\w* anade\\w* aggiunta adicional \\+ 加`,
  '^[^a-z+加]{0,2}',
);

/** The title of a list of things to choose from. */
export const CONDIMENTS = wordPattern('dressings sauces toppings dips aderezos salsas', '^(?:[a-z]+ ){0,2}', '$');

export const SIZE_WORDS = wordPattern(
  `(?:(?:small|medium|large|regular|half|full|single|double|cup|bowl|pint|quart|glass|bottle|each|dozen|sm|med|md|lg|lrg|reg|pt|qt|s|m|l|xl|lunch|dinner|entree|side|size|order|price|chic[oa]|median[oa]|grande|sencill[oa]|doble|media|racion|petite?|moyenne|klein|mittel|gross|piccola|小|中|大)[\\s./|()\\d]*)+`,
  '^[^a-z小中大]*',
  '$',
);

export const SMALL_PRINT = wordPattern(`
  www \\.com \\.net \\.co\\.uk https? @\\w+ tel phone fax call email follow facebook instagram wifi online delivery deliver pick_?up take_?(?:out|away) dine_in catering cater reservations?
  open hours daily closed (?:mon|tues|wednes|thurs|fri|satur|sun)days? mon fri \\d_?[ap]m street avenue ave blvd road suite gratuity tax(?:es)? vat gst service_charge prices? subject
  consuming undercooked foodborne illness allerg\\w+ intoleran\\w+ please thank welcome enjoy restaurant\\w* menu since established est adults_need (?:executive|head|sous)_chef proprietor manager server staff cards? coupon discount offer
  ratings? reviews? fees? min mins mi km checkout cart orders? ordered search liked popular bestseller customi[sz]able sold_out promo save
  iva precios? domicilio gracias siguenos horario propina prix livraison ouvert emporter rue panier frais preise mwst offnungszeiten ruhetag \\w+strasse uhr speisekarte coperto
  地址 電話 电话 專線 外帶 外带 內用 内用 桌號 桌号 營業 营业 合計 合计 税込`);

/** The rows that close a basket or a receipt. */
export const TOTALS = wordPattern(
  `sub-?_?total\\w* sous-?_?total zwischensumme total\\w* summe gesamt\\w* (?:sales_)?tax vat tva mwst iva (?:delivery|service)_(?:fee|charge) frais_de tip gratuity cash change balance amount_due visa mastercard 小計 小计 合計 合计`,
  '^[^a-z]{0,2}(?:grand |order |item |net )?',
);

export const NUTRITION_LABEL = wordPattern(
  `nutrition\\w* serving_size servings_per daily_values? total_fat saturate[sd] trans_fat cholesterol sodium carbohydrates? dietary_fib\\w+ per_100_?(?:g|ml) nahrwert\\w* valeurs_nutri\\w+ net_w(?:eigh)?t`,
);

export const RECIPE_LINE = wordPattern(
  'tbsps? tsps? tablespoons? teaspoons? preheat directions instructions method prep_time cook_time \\d_cups? whisk simmer',
);

/** Headings of delivery apps that repeat dishes from the real sections. */
export const SHOWCASE = wordPattern(
  'popular\\w* populaires? featured most_(?:ordered|liked) picked_for recommended top_rated best_?sellers? order_(?:it_)?again offers beliebt\\w*',
);
