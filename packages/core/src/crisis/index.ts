export * from './detect-crisis-risk';
export * from './safety-plan';
