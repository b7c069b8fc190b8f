export * from './ballots';
export * from './documents';
export * from './election';
export * from './record';
