export type * from './types/ballot';
export type * from './types/board';
export * from './types/configuration';
export type * from './types/record';
export type * from './types/tally';
export * from './types/verification';
