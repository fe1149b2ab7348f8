import { estimateDish, foodWords } from '@menu-calories/food';
import { interpretPages } from '../menu/interpretPages';
import { serveTasks } from '../workers/serveTasks';

/** Builds the food indexes while the OCR models load, so that the first diner does not wait for them. */
function ready(): void {
  estimateDish({ name: 'Soup' });
  foodWords();
}

const tasks = { ready, interpretPages };

export type InterpreterTasks = typeof tasks;

serveTasks(tasks);
