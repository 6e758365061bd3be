export * from './entitlement';
export * from './free-tier';
export * from './prices';
