import { interpretPages } from '../menu/interpretPages';
import { serveTasks } from '../workers/serveTasks';

const tasks = { ready: (): true => true, interpretPages };

export type InterpreterTasks = typeof tasks;

serveTasks(tasks);
