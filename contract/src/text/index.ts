export * from './buildSearchKey';
export * from './normalizeIdentity';
export * from './normalizeText';
