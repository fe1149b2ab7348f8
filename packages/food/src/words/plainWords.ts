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
  veggie vegetable veg protein dish style recipe rare well done sunny poached easy unsweetened sweetened diet zero decaf bottle glass pint pitcher
  fresco fresca casero casera caseros plancha parrilla horno picado salsa filete pechuga muslo plato racion dulce verde rojo roja blanco negro
  frais fraiche maison cuit cuite emince pave supreme assiette chaud froid vert blanc rouge noir fresche freschi filetto petto piatto fatto
  bianco bianca rosso rossa nero frisch frische frischer frischem hausgemacht hausgemachte hausgemachtem sosse brust teller scheiben
  caseiro molho file prato vers verse huisgemaakte saus
`;

/** Words that say nothing of what is in a dish, and hide nothing. */
export const FILLER_WORDS = `
  a an the our your my its it is are was be to at by for from as all any some more most very just also then than this that these those
  we you they s up out off per other another made make house home classic original traditional famous signature favorite favourite popular best
  new old fashioned real authentic premium gourmet artisan quality perfect perfectly delicious tasty simple basic standard everyday daily day
  today hand slow lightly generous extra added size sized menu item items number no table guest person people price market contains contain
  la le les el los las lo il un una une uno unos der die das dem den ein eine einem het een os um uma su sus nuestro nuestra notre nostra
  casa clasico clasica classique classico classica klassisch tradicional bio cal kcal calories unless noted freedelivery freerefill non
`;

/** Ordinary words, listed so that they are not mistaken for a misread food: "better" is not "butter". */
export const OTHER_WORDS = `
  about above across after again along always amazing american anything around awesome back barn basin batch bay beach beacon beast
  beautiful before behind below better between beyond bitter blast blaze block bliss bold bomb bone boss bottom bottomless bounty boy brand
  brewery bright bring broken brother brothers buffet build built burst butcher butterfly butterflied button cabin canyon castle celebration
  center centre champion change charge chef chief choices city close coast coastal colour common company complete corner country county
  cowboy craft crafted crazy create creation crown custom cutter delight delivery design dream dressed drive early eight either enjoy enough
  every everything exotic experience extreme fabulous factory fantasy farmer farmers farmhouse fashion father feature featured featuring
  festival field fiesta finest first flight floor follow forest forget found fresher friday friend friendly friends garage general gift good
  grandma grandpa great hammer happy harbor harbour harvest heart heaven heavenly heavy heritage high holiday honest horse hour hours hunger
  hungry hunter imported inside inspired island jungle keeper kick king kitchen lady lake large later latter layer layers legend legendary letter
  lover lovers lovely lucky lumberjack madness magic mama mango master matter meeting melting mighty million minute minutes mission modern
  monday month morning mother mountain mouth munch never night north nothing ocean offer offered only open outside packed paired palace papa
  paradise park pasture peasant perfection picked place placed planet please pleasure plenty pocket point port potter power prepared pressed
  pride primal prince princess pub queen quick rainbow raised ranchero ready rebel right river road rocket room round royal rustic salon
  saturday savor school scream season secret selected selection seven shack shaker shaped share shore short should simmer sister skipper slam
  smart smooth something south southern southwest spark spring sprinkled square stand start station steam stone store storm story stream street
  strong summer sunday sunrise sunset surprise taste tasted tavern temple texas thing three through thunder thursday time together touch town
  treasure treat tropical tuesday twist twisted under unique urban valley value variety village volcano waiter walker water wednesday week
  weekend western where which while winner winter within wonder wonderful world worth would yard yummy
`;

/** Aliases that mean something else far more often than they mean the food, in another language or in English. */
export const FALSE_FRIENDS =
  'the, pan, bar, sale, room, pain, brand, house, special, side, hot, plain, green, red, white, wild, rare, die, en, pie de, mar, sin, con, son, an, as, come, dress, fond, col, door, back, light, original, classic, regular';
