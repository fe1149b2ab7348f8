export { DISHES, INGREDIENTS } from './data';
export { estimateDish, estimateEntry, type DishEstimate } from './estimate';
export { findIngredient, nutrientsOf, type Food, type Nutrients } from './foods';
export { suggestChanges } from './makeItFit';
export type { MenuItemText, MenuMark } from './menuItem';
export type { DishEntry, Role } from './schema';
export { assessFoodText, sectionCourse, type FoodTextAssessment } from './text/assess';
export { foodWords } from './text/lexicon';
