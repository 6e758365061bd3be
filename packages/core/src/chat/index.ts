export * from './conversation';
export * from './message';
export * from './mini-plan';
export * from './plan-form';
