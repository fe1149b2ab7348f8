import sharp from 'sharp';
import { packagedOcrFolder } from '../services/models/ocrModels';
import { renderMenu } from './renderMenu';

/** Settings that keep a test off the network. */
export const LOCAL_MODELS = { MODEL_DIR: packagedOcrFolder()! };

export const SMALL_MENU_DISHES = ['Pulled Pork Sandwich', 'Baked Salmon', 'Lentil Curry', 'Grilled Chicken'];

/** A menu that is quick to read, for tests that are about something else. */
export async function renderSmallMenu(names = SMALL_MENU_DISHES) {
  const items = names.map((name, index) => ({ name, price: `$${12 + index}` }));
  return sharp(await renderMenu([{ heading: 'Mains', items }]))
    .resize(500)
    .jpeg()
    .toBuffer();
}
