export * from './breathing';
export * from './favourite';
export * from './practice-session';
