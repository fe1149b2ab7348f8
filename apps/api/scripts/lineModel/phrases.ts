/** Model-written wording for the practice pages. Lists are separated by "|". */
const list = (text: string): string[] => text.split('|');

export interface Language {
  /** Words that join ingredients in a name or a description. */
  links: string[];
  and: string;
  /** Ways to open a clause of a description. */
  openers: string[];
  headings: string[];
  notes: string[];
  smallPrint: string[];
  prose: string[];
  add: string;
  sizes: string[];
}

// prettier-ignore
export const ENGLISH: Language = {
  links: list('with|with|w/|w.|in|on|&|and|or|over'),
  and: 'and',
  openers: list('served with|topped with|tossed in|with|stuffed with|marinated in|cooked in a rich|on a bed of|finished with|your choice of|slow cooked|fresh|our famous|house made|tender pieces of|a blend of|lightly battered|two|served on a toasted|smothered in|sautéed with|a classic made from|drizzled with|comes with|layers of|deep fried'),
  headings: list("Starters|Appetizers|Mains|Entrées|Salads|Soups|Soups & Salads|Sides|Desserts|Drinks|Burgers|Sandwiches|Pizza|Pasta|From the Grill|Small Plates|House Specials|Chef's Favorites|Breakfast|Lunch Specials|Kids Menu|Seafood|Chicken|Beef|Lamb|Pork|Vegetarian|Noodles|Fried Rice|Curries|To Share|Something Sweet|Signature Rolls|Tacos|Wraps|Bowls|Combination Platters|Hot Drinks|Beer|Wine|Cocktails|Add-ons|Breads|Biryani|Tandoori|Eggs & Omelettes|Lo Mein|Chop Suey|Egg Foo Young|Sweet & Sour|The Classics|Land|Sea|Greens|Handhelds|First Things First|Wings|Hot Dogs|Steaks & Chops|Raw Bar|Enchiladas|Burritos|Fajitas|Dim Sum|Ramen"),
  notes: list('All served with fries or a side salad|Served with rice and beans|(with white rice)|Choice of chicken, beef, pork or tofu. Shrimp add $3|All sandwiches come with chips and a pickle. Substitute soup or salad for 2.00|Available 11am to 3pm|Served w. egg roll & fried rice|Made fresh daily|Choose any two sides|Dressings: ranch, blue cheese, honey mustard, balsamic|12 and under, includes a drink|Gluten free base available|Includes bread and butter'),
  smallPrint: list("Consuming raw or undercooked meats, poultry, seafood or eggs may increase your risk of foodborne illness|Please tell your server about any allergies|An 18% gratuity is added to parties of six or more|Prices are subject to change without notice|Adults need around 2000 kcal a day|(V) Vegetarian (VG) Vegan (GF) Gluten free (N) Contains nuts|Open daily 11:00 am - 10:00 pm|Free delivery on orders over $25|Order online|www.example.com|Tel: (555) 010-2345|128 Market Street, Springfield|Follow us|We cater!|Dine in or take out|Hot & Spicy|All major cards accepted|Taxes extra|Thank you|Mon - Fri|Since 1987|Ask about our daily specials|Gift cards available|Happy Hour|Menu|Dinner Menu|Kitchen & Bar|Authentic Cuisine|Free WiFi|Scan me|No MSG|100% Halal|Buy 1 get 1 free"),
  prose: list('our|family|has|been|welcoming|guests|since|the|first|day|we|believe|in|local|farms|and|good|company|every|visit|should|feel|like|home|for|events|of|any|size|please|ask|a|member|team|about|town|river|history|people|who|work|with|us|to|make|your|evening|special|report|system|number|between|street|north|account|page'),
  add: 'add',
  sizes: list('Small|Large|Half|Full|Regular|Cup|Bowl|Pt.|Qt.|10"|14"|Single|Double|Lunch|Dinner'),
};

// prettier-ignore
export const OTHER_LANGUAGES: Language[] = [
  {
    links: list('con|de|a la|al|en|y'), and: 'y', add: 'extra', sizes: list('Chico|Grande|Media|Ración|Orden'),
    openers: list('acompañado de|con|relleno de|bañado en|servido con|delicioso|a elegir|preparado con'),
    headings: list('Entradas|Ensaladas|Sopas|Carnes|Mariscos|Postres|Bebidas|Especialidades|Para compartir|Tacos|Arroces|Desayunos|De la casa|Raciones'),
    notes: list('Todos los platos incluyen arroz y frijoles|Orden de tres piezas|Servidos con papas fritas'),
    smallPrint: list('Precios con IVA incluido|Servicio a domicilio|Síguenos en redes|Gracias por su visita|Consulte los alérgenos|Carta'),
    prose: list('nuestra|familia|desde|el|la|los|para|con|gusto|tradición|en|cada|mesa|que|y|de'),
  },
  {
    links: list('au|aux|de|à la|et|sauce'), and: 'et', add: 'supplément', sizes: list('Petite|Grande|Seul|Menu|33cm'),
    openers: list('servi avec|accompagné de|base|sur lit de|garni de|et sa|au choix'),
    headings: list('Entrées|Nos Salades|Plats|Viandes|Poissons|Desserts|Boissons|Nos Pizzas|Les Crêpes|Formules|À partager'),
    notes: list('Tous nos plats sont servis avec frites et salade|Base crème fraîche|Selon arrivage'),
    smallPrint: list('Prix nets, service compris|Ouvert 7j/7|Livraison gratuite|Sur place ou à emporter|La Carte|12 rue du Marché'),
    prose: list('notre|maison|vous|accueille|depuis|le|la|les|pour|avec|plaisir|et|de|produits|région'),
  },
  {
    links: list('mit|mit|in|vom|und|auf'), and: 'und', add: 'extra', sizes: list('klein|groß|0,3l|0,5l|26cm'),
    openers: list('mit|dazu|in|mit frischen|überbacken mit|serviert mit|vom Grill mit'),
    headings: list('Vorspeisen|Suppen|Salate|Hauptgerichte|Vom Grill|Fischgerichte|Beilagen|Nachspeisen|Getränke|Für unsere kleinen Gäste|Voorgerechten|Hoofdgerechten'),
    notes: list('Zu allen Gerichten servieren wir einen Salat|Alle Pizzen mit Tomaten und Käse'),
    smallPrint: list('Alle Preise inkl. MwSt.|Montag Ruhetag|Speisekarte|Guten Appetit|1 mit Farbstoff, 2 mit Konservierungsstoff|Hauptstraße 12'),
    prose: list('wir|freuen|uns|auf|Ihren|Besuch|und|die|der|Familie|seit|Jahren|für|Sie|Gäste'),
  },
  {
    links: list('al|alla|con|di|e|ai'), and: 'e', add: 'aggiunta', sizes: list('Piccola|Media|Maxi'),
    openers: list('con|servito con|su letto di|ripieni di|in salsa di'),
    headings: list('Antipasti|Primi Piatti|Secondi|Contorni|Dolci|Pizze|Insalate|Bevande|Le Speciali'),
    notes: list('Pasta fatta in casa|Tutti i secondi sono serviti con patate'),
    smallPrint: list('Coperto 2,00|Prodotto surgelato|Trattoria|Via Roma 8|Buon appetito'),
    prose: list('la|nostra|cucina|dal|il|per|con|passione|tradizione|e|di|famiglia'),
  },
];

// prettier-ignore
export const NAME_WORDS = {
  before: list("Classic|House|Grilled|Spicy|Crispy|Loaded|Smoked|Fried|Homemade|Grandma's|The|Big|Original|Double|Special|Roasted|Southern|Baja|Mini|Ultimate|Signature|Pan Seared|Wood-Fired|Old Fashioned|Half|8 oz|Jumbo|Fresh|Royal"),
  after: list('Platter|Special|Combo|Deluxe|Basket|Bowl|Plate|Supreme|Royale|Dinner|Roll|Melt|Style|(6)|(2 pcs)|(8pc)|for Two|Delight'),
  fanciful: list("Lumberjack|Godfather|Sunrise|Volcano|Hangover|Big Kahuna|Dragon|Cowboy|Four Seasons|Happy Family|Number One|Rancher|Red Devil|Highway|Farmhouse|Captain's Choice|Triple Threat|Garden|Western|Monte Carlo|Tokyo|Brooklyn|Firecracker|Early Bird|Regina|Romana|Paysanne|Campesino|Athen|Plain|Mixed|Works"),
  syllables: list('ka|ro|mi|tan|pho|la|gu|zi|ne|sha|ba|ku|ti|mo|ran|del|chi|vo|pa|ya|sim|kot|lu|ve|dor|an|ji'),
  marks: list('(V)|(GF)|(VG)|(N)|*|V|GF|GF DF|(v, gf)|(A,C,G)|1,3,7|🌶|★|NEW'),
  sizes: list('(300g)|(6 pcs)|8 oz|(2)|250 gr|12"|(4 pz)|7oz / 10oz'),
  badges: list('New!|Signature|Popular|Chef recommends|Best seller|Plant based|Must try|Seasonal'),
};

// prettier-ignore
export const HAN = {
  cooking: list('红烧|宫保|麻辣|清蒸|干煸|糖醋|香煎|椒盐|鱼香|咖喱|招牌|蒜蓉|酸辣|三鲜|'),
  foods: list('牛肉|鸡丁|排骨|豆腐|虾仁|鱼片|茄子|肉丝|青菜|羊肉|叉烧|海鲜|蛋|鸭'),
  forms: list('面|饭|汤|炒饭|水饺|粥|煲|米粉|定食|丼|||'),
  headings: list('面类|饭类|汤类|小菜|凉菜|热菜|主食|饮料|招牌菜|点心'),
};

// prettier-ignore
export const APP_WORDS = {
  header: list('4.7 ★ (1,200+ ratings) • 1.2 mi|$0 delivery fee|25-35 min|Delivery|Pickup|Group Order|Open now • Closes at 10:00 PM|Min. order £12.00|Pricing & fees|American • Burgers • $$|Save 20% on orders over $30|See more|Store info|Search this menu|Deliver in 20 - 30 min|Allergens and more|Reviews|Members save on every order'),
  tabs: list('Featured Items|Most Ordered|Popular|Picked for you|Offers|Order it again|Top rated|Recommended'),
  badges: list('Popular|#1 Most liked|92% (120)|Bestseller|Customisable|Buy 1, get 1 free|ADD|Sold out|Great price|4.3 (87)'),
  footer: list('Home|Browse|Orders|Account|View basket|Checkout|Search'),
  totals: list('Subtotal|Delivery fee|Service fee|Tax|Total'),
};
