export * from './export-formats';
export * from './export-renderer';
export * from './period';
export * from './report-summary';
