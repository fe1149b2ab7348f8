import { interpretPages } from '../menu/readMenu';
import { serveTasks } from '../workers/serveTasks';

const tasks = { ready: (): true => true, interpretPages };

export type InterpreterTasks = typeof tasks;

serveTasks(tasks);
