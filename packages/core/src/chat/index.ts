export * from './conversation';
export * from './mini-plan';
