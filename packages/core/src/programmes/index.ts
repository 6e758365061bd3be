export * from './catalogue';
export * from './lookup';
export * from './programme';
export * from './programme-progress';
export * from './programme-status';
