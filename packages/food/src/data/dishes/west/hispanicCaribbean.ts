import type { DishEntry } from '../../../schema';

/** Cuban, Puerto Rican and Dominican dishes. */
// prettier-ignore
export const HISPANIC_CARIBBEAN_DISHES: DishEntry[] = [
  { name: 'Cuban sandwich', aliases: 'cubano, sandwich cubano, Cuban panini, medianoche', course: 'main', parts: { porkShoulder: 95, ham: 65, swissCheese: 45, subRoll: 120, pickle: 25, mustard: 10, butter: 10 }, sides: { potatoChips: 28 } },
  { name: 'Pan con lechón', course: 'main', parts: { porkShoulder: 145, subRoll: 120, onion: 35, oil: 6 } },
  { name: 'Pan con bistec', aliases: 'jibarito', course: 'main', parts: { steak: 130, subRoll: 115, onion: 35, potatoChips: 14, mayonnaise: 16 }, swap: 'steak', mayContain: { dairy: 'often comes with cheese' } },
  { name: 'Tripleta', course: 'main', parts: { steak: 65, porkShoulder: 65, ham: 50, swissCheese: 35, subRoll: 125, mayonnaise: 22, potatoChips: 14 } },
  { name: 'Ropa vieja', course: 'main', parts: { braisedBeef: 165, tomatoSauce: 90, bellPepper: 45, onion: 35, oliveOil: 8 }, sides: { rice: 170, blackBeans: 110, friedPlantain: 60 }, swap: 'braisedBeef' },
  { name: 'Vaca frita', course: 'main', parts: { braisedBeef: 165, onion: 65, oil: 16, limeJuice: 12 }, sides: { rice: 170, blackBeans: 110, friedPlantain: 60 }, swap: 'braisedBeef' },
  { name: 'Picadillo', course: 'main', parts: { groundBeef: 165, tomatoSauce: 75, olives: 16, raisins: 10, onion: 30 }, sides: { rice: 170, blackBeans: 110 }, swap: 'groundBeef', mayContain: { pork: 'the meat often includes pork' } },
  { name: 'Bistec de palomilla', aliases: 'palomilla', course: 'main', parts: { sirloin: 180, onion: 60, oil: 14 }, sides: { rice: 170, blackBeans: 110, friedPlantain: 60 }, swap: 'sirloin' },
  { name: 'Pernil', aliases: 'lechón asado, masas de puerco, masitas de puerco, carne frita', course: 'main', parts: { porkShoulder: 210, onion: 35 }, sides: { rice: 170, beans: 110, friedPlantain: 60 } },
  { name: 'Pollo guisado', aliases: 'fricasé de pollo', course: 'main', parts: { chickenThigh: 190, tomatoSauce: 100, potato: 70, oil: 8 }, sides: { rice: 170, beans: 110 }, swap: 'chickenThigh' },
  { name: 'Mofongo', aliases: 'mofongo relleno, trifongo', course: 'main', parts: { plantain: 250, porkRind: 22, oliveOil: 28, garlic: 8, chickenStock: 60 } },
  { name: 'Mangú', aliases: 'mangú con los tres golpes, tres golpes', course: 'main', parts: { plantain: 230, butter: 16, salami: 55, quesoFresco: 50, friedEgg: 46, redOnion: 25, oil: 10 } },
  { name: 'Pastelón', course: 'main', parts: { friedPlantain: 170, groundBeef: 115, mozzarella: 45, egg: 25, tomatoSauce: 45 }, swap: 'groundBeef' },
  { name: 'Asopao', course: 'main', parts: { chicken: 120, rice: 170, chickenStock: 290, tomatoSauce: 50, olives: 10, oil: 8 }, swap: 'chicken', mayContain: { pork: 'often made with ham' } },
  { name: 'Alcapurrias', course: 'starter', parts: { plantain: 70, taro: 55, groundBeef: 50, oil: 20 }, swap: 'groundBeef', pieces: 2, mayContain: { pork: 'the meat often includes pork' } },
  { name: 'Arroz con gandules', aliases: 'moro de guandules', course: 'side', parts: { rice: 170, peas: 35, ham: 14, oil: 10 } },
  { name: 'Moros y cristianos', aliases: 'congrí, arroz moro, moros', course: 'side', parts: { rice: 140, blackBeans: 65, oil: 9 }, mayContain: { pork: 'often made with bacon' } },
  { name: 'Tostones', aliases: 'fried green plantains', course: 'side', parts: { plantain: 130, oil: 18, garlic: 4 } },
  { name: 'Yuca con mojo', course: 'side', parts: { cassava: 180, oliveOil: 16, garlic: 6, onion: 20 }, mayContain: { pork: 'often made with lard' } },
];
