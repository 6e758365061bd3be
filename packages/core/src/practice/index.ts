export * from './breathing';
export * from './favourite';
export * from './mood-change';
export * from './practice-session';
export * from './session-texts';
