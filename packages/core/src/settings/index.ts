export * from './relock';
export * from './reminder-time';
export * from './settings';
