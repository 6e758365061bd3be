export * from './crisis-contact';
export * from './detect-crisis-risk';
export * from './phone-number';
export * from './safety-plan';
