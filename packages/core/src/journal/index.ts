export * from './analysis';
export * from './distortions';
export * from './emotions';
export * from './journal-entry';
