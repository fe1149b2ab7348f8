import type { DishEntry } from '../../../schema';
import { BAKERY } from './bakery';
import { DESSERTS } from './desserts';
import { DRINKS } from './drinks';
import { PLAIN_FOODS } from './plainFoods';

export { BASICS_COMPONENTS } from './components';

export const BASICS_DISHES: DishEntry[] = [...DESSERTS, ...BAKERY, ...DRINKS, ...PLAIN_FOODS];
