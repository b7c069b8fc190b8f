export * from './amendments';
export * from './ballots';
export * from './documents';
export * from './election';
export * from './forgery';
export * from './possession';
export * from './record';
