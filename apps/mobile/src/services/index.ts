export * from './camera';
export type * from './date-time';
export type * from './device';
export * from './files';
export * from './notifications';
export * from './ServicesProvider';
export type * from './storage';
export * from './use-screen-privacy';
