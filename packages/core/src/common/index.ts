export * from './date-labels';
export * from './local-date';
export * from './record';
export * from './text';
