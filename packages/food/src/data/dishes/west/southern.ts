import type { DishEntry, IngredientTable } from '../../../schema';

// prettier-ignore
export const SOUTHERN_COMPONENTS: IngredientTable = {
  creoleBase: { name: 'Creole vegetables', aliases: 'holy trinity', role: 'vegetable', grams: 80, of: { onion: 45, bellPepper: 25, celery: 22, oil: 8 } },
};

/** Barbecue, Southern, soul food, Cajun and Creole dishes. */
// prettier-ignore
export const SOUTHERN_DISHES: DishEntry[] = [
  { name: 'Barbecue ribs', aliases: 'ribs, BBQ ribs, baby back ribs, baby backs, spare ribs, St. Louis ribs, pork ribs, rack of ribs, rib tips, riblets, costillas, costillas BBQ, travers de porc, costine, Rippchen', course: 'main', parts: { porkRibs: 290, bbqSauce: 75 }, sides: { fries: 140, coleslaw: 90 }, swap: 'porkRibs' },
  { name: 'Beef ribs', aliases: 'dino rib, beef back ribs', course: 'main', parts: { shortRib: 270, bbqSauce: 50 }, sides: { bakedBeans: 120, coleslaw: 90 } },
  { name: 'Smoked brisket', aliases: 'brisket, beef brisket, brisket plate, Texas brisket', course: 'main', parts: { brisket: 220, bbqSauce: 45 }, sides: { bakedBeans: 120, coleslaw: 90, bread: 30 }, swap: 'brisket' },
  { name: 'Burnt ends', course: 'main', parts: { brisket: 200, bbqSauce: 65, brownSugar: 10 }, sides: { bakedBeans: 120, coleslaw: 90 }, swap: 'brisket', mayContain: { pork: 'often cut from pork belly' } },
  { name: 'Pulled pork', aliases: 'pulled pork plate, chopped pork, smoked pork', course: 'main', parts: { pulledPork: 220, bbqSauce: 55 }, sides: { bakedBeans: 120, coleslaw: 90, bread: 30 }, swap: 'pulledPork' },
  { name: 'Barbecue chicken', aliases: 'BBQ chicken, smoked chicken, pulled chicken', course: 'main', parts: { roastChicken: 235, bbqSauce: 65 }, sides: { fries: 130, coleslaw: 90 }, swap: 'roastChicken' },
  { name: 'Barbecue platter', aliases: 'BBQ platter, BBQ combo, BBQ plate, two meat plate, three meat plate, smokehouse combo, pitmaster platter', course: 'main', parts: { brisket: 110, porkRibs: 120, smokedSausage: 85, bbqSauce: 60 }, sides: { bakedBeans: 120, coleslaw: 90, cornbread: 55 } },
  { name: 'Smoked sausage plate', aliases: 'hot links, sausage plate', course: 'main', parts: { smokedSausage: 190, bbqSauce: 35 }, sides: { bakedBeans: 120, potatoSalad: 110 } },
  { name: 'Fried chicken', aliases: 'southern fried chicken, buttermilk fried chicken, fried chicken dinner, broasted chicken, pollo frito, poulet frit, frango frito', course: 'main', parts: { friedChicken: 300 }, sides: { mashedPotato: 160, coleslaw: 90 }, pieces: 3, mayContain: { dairy: 'often dipped in milk or buttermilk' } },
  { name: 'Nashville hot chicken', aliases: 'hot chicken, Nashville chicken', course: 'main', parts: { friedChicken: 280, buttermilk: 15, chiliOil: 22, bread: 35, pickle: 20 }, sides: { fries: 120 }, mayContain: { pork: 'often made with lard' } },
  { name: 'Chicken and waffles', aliases: 'chicken n waffles, fried chicken and waffle', course: 'main', parts: { friedChicken: 210, waffle: 150, mapleSyrup: 55, butter: 14 } },
  { name: 'Chicken-fried steak', aliases: 'country fried steak', course: 'main', parts: { sirloin: 150, breading: 95, sausageGravy: 110 }, sides: { mashedPotato: 180, greenBeans: 80 }, swap: 'sirloin' },
  { name: 'Chicken-fried chicken', aliases: 'country fried chicken', course: 'main', parts: { chickenBreast: 155, breading: 90, sausageGravy: 110 }, sides: { mashedPotato: 180, greenBeans: 80 }, swap: 'chickenBreast' },
  { name: 'Chicken and dumplings', aliases: 'chicken n dumplins', course: 'main', parts: { chicken: 115, biscuit: 100, chickenStock: 200, bechamel: 70, carrot: 30 }, swap: 'chicken' },
  { name: 'Smothered pork chops', aliases: 'fried pork chops', course: 'main', parts: { porkChop: 210, breading: 45, gravy: 120, onion: 45 }, sides: { rice: 160, collards: 80 }, mayContain: { dairy: 'often dipped in milk or buttermilk' } },
  { name: 'Fried catfish', aliases: 'catfish, catfish platter', course: 'main', parts: { catfish: 190, breading: 80, tartarSauce: 30 }, sides: { fries: 130, coleslaw: 80 }, swap: 'catfish', mayContain: { dairy: 'often dipped in milk or buttermilk' } },
  { name: 'Shrimp and grits', aliases: 'shrimp n grits', course: 'main', parts: { shrimp: 135, grits: 260, cheddar: 35, butter: 22, cream: 30, bacon: 22 }, swap: 'shrimp' },
  { name: 'Gumbo', aliases: 'chicken and sausage gumbo, gumbo ya-ya', course: 'main', parts: { chicken: 75, smokedSausage: 60, stock: 210, creoleBase: 70, okra: 30, flour: 16, oil: 14, rice: 120 }, swap: 'chicken', mayContain: { seafood: 'often made with shrimp or seafood stock', dairy: 'often cooked with butter' } },
  { name: 'Seafood gumbo', aliases: 'shrimp gumbo', course: 'main', parts: { shrimp: 80, crab: 35, fishStock: 220, creoleBase: 70, okra: 35, flour: 16, oil: 14, rice: 120 }, swap: 'shrimp', mayContain: { pork: 'often made with pork sausage', dairy: 'often cooked with butter' } },
  { name: 'Jambalaya', course: 'main', parts: { rice: 280, chicken: 85, smokedSausage: 75, shrimp: 55, creoleBase: 80, cannedTomato: 70, oil: 10 }, swap: 'chicken', mayContain: { dairy: 'often cooked with butter' } },
  { name: 'Étouffée', aliases: 'crawfish étouffée, shrimp étouffée', course: 'main', parts: { crayfish: 135, creoleBase: 80, butter: 32, flour: 16, fishStock: 150, rice: 190 }, swap: 'crayfish' },
  { name: 'Shrimp Creole', course: 'main', parts: { shrimp: 150, tomatoSauce: 180, creoleBase: 80, rice: 190 }, swap: 'shrimp', mayContain: { dairy: 'often cooked with butter' } },
  { name: 'New Orleans barbecue shrimp', aliases: 'New Orleans BBQ shrimp', course: 'main', parts: { shrimp: 180, butter: 50, worcestershire: 20, garlic: 8 }, sides: { baguette: 80 }, swap: 'shrimp' },
  { name: 'Red beans and rice', course: 'main', parts: { kidneyBeans: 240, rice: 190, smokedSausage: 90, creoleBase: 50, lard: 6 } },
  { name: 'Cajun pasta', aliases: 'Cajun chicken pasta, jambalaya pasta, blackened chicken pasta, rattlesnake pasta', course: 'main', parts: { pasta: 280, chicken: 110, alfredoSauce: 170, bellPepper: 45, parmesan: 12, oil: 10 }, swap: 'chicken', mayContain: { pork: 'often made with pork sausage' } },
  { name: 'Dirty rice', course: 'side', parts: { rice: 160, groundPork: 30, chickenLiver: 20, creoleBase: 30 } },
  { name: 'Boudin', aliases: 'boudin balls', course: 'starter', parts: { groundPork: 75, rice: 70, liver: 15, breading: 45, remoulade: 25 }, pieces: 4, mayContain: { dairy: 'often dipped in milk or buttermilk' } },
  { name: 'Fried alligator', aliases: 'gator bites, alligator bites', course: 'starter', parts: { alligator: 140, breading: 70, remoulade: 35 }, mayContain: { dairy: 'often dipped in milk or buttermilk' } },
  { name: 'Fried green tomatoes', course: 'starter', parts: { tomato: 170, breading: 80, buttermilk: 15, remoulade: 35 }, pieces: 4 },
  { name: 'Hush puppies', aliases: 'corn fritters', course: 'side', parts: { cornmeal: 50, flour: 15, buttermilk: 35, egg: 12, oil: 20 }, pieces: 5 },
  { name: 'Fried okra', course: 'side', parts: { okra: 100, breading: 55 }, mayContain: { dairy: 'often dipped in milk or buttermilk' } },
  { name: 'Collard greens', aliases: 'collards, turnip greens, southern greens, braised greens', course: 'side', parts: { collards: 170, ham: 18, oil: 6 } },
  { name: "Hoppin' John", aliases: 'black-eyed peas and rice', course: 'side', parts: { blackEyedPeas: 120, rice: 90, bacon: 12 } },
  { name: 'Cheese grits', aliases: 'cheesy grits', course: 'side', parts: { grits: 210, cheddar: 28, butter: 10 } },
  { name: 'Pimento cheese', aliases: 'pimiento cheese', course: 'starter', parts: { cheddar: 70, mayonnaise: 30, creamCheese: 20, roastedPepper: 18, crackers: 45 } },
  { name: 'Brunswick stew', aliases: 'burgoo', course: 'starter', parts: { pulledPork: 55, chicken: 40, corn: 45, butterBeans: 45, cannedTomato: 110, bbqSauce: 22, stock: 60 }, mayContain: { seafood: 'often made with Worcestershire sauce, which has anchovy' } },
];
