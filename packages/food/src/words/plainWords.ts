/** Kitchen words that name no ingredient. They count as food text, and a name that holds them is still understood. */
export const KITCHEN_WORDS = `
  fresh freshly homemade housemade handmade homestyle scratch organic seasonal local wild farm natural aged dry dried cured pickled marinated
  seasoned spiced herbed toasted melted sliced diced chopped shredded shaved minced ground grated crushed crumbled mashed smashed whipped
  tossed topped layered rolled wrapped filled dipped drizzled dusted coated rubbed brushed basted simmered cooked served garnished finished
  infused folded piled carved pulled cut cracked scrambled fluffy crisp tender juicy flaky savory savoury sweet sour tangy zesty mild rich
  warm cold iced frozen soft hard thick golden red green white black yellow brown dark baby young whole grain multigrain skinless salted
  fillet filet breast thigh leg loin tenderloin shank shoulder cutlet medallion patty rack tail claw chunk strip wedge spear floret leaf leaves
  sauce dressing glaze drizzle reduction puree emulsion jus broth seasoning spice rub marinade blend mix medley crust dough shell topping filling
  flavor flavour flavored garnish portion serving order scoop stack pot pan oven fire flame wood charcoal hickory mesquite applewood cedar plank
  angus wagyu kobe prime choice certified usda grass fed freerange freerun atlantic pacific alaskan norwegian scottish gulf heirloom vine sea garden
  reserva botella bottiglia bouteille flasche jarra fry shucked barbecue barbeque bbq lump sundried squeezed peppered chop loaf slab ring ball stick chip link bone skin spread powder zest peel ripe ripened
  fired pressed brewed blended sprinkled covered prepared preserved fermented seeded skewered butterflied deboned julienne browned burnt smash
  diver line caught heritage rustic country farmhouse steakhouse pub bistro extra virgin sharp chunky fine dijonnaise mignonette cajun creole
  bananaleaf bananaleaves curryleaves limeleaves lotusleaf bayleaf halfshell riceflour
  veggie vegetable veg protein dish style recipe rare well done sunny poached easy unsweetened sweetened diet zero decaf bottle glass pint pitcher
  fresco fresca casero casera caseros plancha parrilla horno picado salsa filete pechuga muslo plato racion dulce verde rojo roja blanco negro
  frais fraiche maison cuit cuite emince pave supreme assiette chaud froid vert blanc rouge noir fresche freschi filetto petto piatto fatto
  bianco bianca rosso rossa nero frisch frische frischer frischem hausgemacht hausgemachte hausgemachtem sosse brust teller scheiben
  白 红 黄 青 黑 大 小 中 香 脆 嫩 鲜 甜 酸 咸 冰 热 凉 干 手 切 丝 片 块 丁 条 拌 汁 酱 椒 味 式 风味 招牌 特色 特制 秘制 家常 精品 经典 传统 手工 时 清 原味 铁板 砂锅
  の 生 塩 風 国产 自家制 定番 盛り
  banado banada banados banadas cubierto cubierta preparado preparada marinado marinada horneado horneada hecho hecha servido servida
  acompanado acompanada aderezo cama trozos laminas cubos tiras mezcla toque base rico rica delicioso deliciosa suave crujiente tierno jugoso
  estilo receta especialidad ingredientes temporada guarnicion rodajas finas fina cocido cocida dorado dorada caliente frio fria mixtas
  accompagne garni nappe marine lit morceaux tranches copeaux fondant croustillant saison assortiment facon recette fines gratinees petits
  servito servita letto scaglie fette cotto cotta croccante stagione condito ripiena nostrano selezione fonduto gusto dop igp
  art serviert gemischter gemischte gemischtem beilage hausgemachter feine feiner feinem zarte zarter knackig wurzig dazu stucke streifen
  servido acompanhado tempero temperado fatias pedacos moda geserveerd diverse verschillende stukjes plakjes
  caseiro molho file prato vers verse huisgemaakte saus
`;

/** Words that say nothing of what is in a dish, and hide nothing. */
export const FILLER_WORDS = `
  a an the our your my its it is are was be to at by for from as all any some more most very just also then than this that these those
  we you they s up out off per other another made make house home classic original traditional famous signature favorite favourite popular best
  new old fashioned real authentic premium gourmet artisan quality perfect perfectly delicious tasty simple basic standard everyday daily day
  today hand slow lightly generous extra added size sized menu item items number no table guest person people price market contains contain
  la le les el los las lo il un una une uno unos der die das dem den ein eine einem het een os um uma su sus nuestro nuestra notre nostra
  que muy mas para por este esta nuestros nuestras encima recien dans ses son nos vos per nel nella sul sulla delle degli dei della
  aus vom zum zur nach unser unsere einer nas dos das uit onze eleccion persona personne personen
  casa clasico clasica classique classico classica klassisch tradicional bio cal kcal calories unless noted freedelivery freerefill non
`;

/** Names that the English word list lacks, so that they are not mistaken for a misread food. */
export const OTHER_WORDS = `
  america arizona aztec birmingham brooklyn buckingham cameron cancun carolina catalina chatham cheltenham chicago dakota durango durham faroe graham
  gotham hampshire honeynut hampton hamilton italia italy laredo louisiana manhattan maria montana montreal nottingham oaxaca portland roman
  romagna saigon siberian sonoma texan texas tuscany vermont virginia
`;

/** Aliases that mean something else far more often than they mean the food, in another language or in English. */
export const FALSE_FRIENDS =
  'the, pan, bar, sale, room, pain, brand, house, special, side, hot, plain, green, red, white, wild, rare, die, en, pie de, mar, sin, con, son, an, as, come, dress, fond, col, door, back, light, original, classic, regular, grain, leaves, patty, patties, wedge, cons, medallions, don, chip, ball, stick, ring, late';
