import { register } from 'tsx/esm/api';

register();
const { serveTasks } = await import('../serveTasks.ts');
const { trialTasks } = await import('./trialTasks.ts');
serveTasks(trialTasks);
