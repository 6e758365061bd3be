export * from './backup-error';
export * from './backup-file';
export * from './backup-settings';
export * from './recovery-code';
