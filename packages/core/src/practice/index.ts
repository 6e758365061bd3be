export * from './breathing';
export * from './favourite';
export * from './interrupted-exercise';
export * from './mood-change';
export * from './practice-session';
export * from './session-texts';
