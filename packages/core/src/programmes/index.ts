export * from './programme-progress';
