export * from './catalogue';
export * from './categories';
export * from './exercise';
export * from './lookup';
export * from './motifs';
export * from './search';
