import { mealTasks } from '../meal/tasks';
import { ocrTasks } from '../ocr/tasks';

/**
 * Everything that a worker can be asked to do, by name. A task takes and returns values that can be posted between
 * threads. Workers get replaced, so a task loads what it needs on first use (see `loadOnce`).
 */
export const tasks = {
  ...ocrTasks,
  ...mealTasks,
};

export type Tasks = typeof tasks;
