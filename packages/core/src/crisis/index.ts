export * from './safety-plan';
