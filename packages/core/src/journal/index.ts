export * from './analysis';
export * from './distortions';
export * from './emotions';
export * from './entry-content';
export * from './entry-validation';
export * from './journal-entry';
export * from './period-title';
