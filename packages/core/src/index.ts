export * from './api';
export * from './dish';
export * from './entitlement';
export * from './fitScore';
export * from './limits';
export * from './ranges';
export * from './ranking';
export * from './text';
