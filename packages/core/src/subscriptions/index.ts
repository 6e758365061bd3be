export * from './entitlement';
export * from './free-tier';
