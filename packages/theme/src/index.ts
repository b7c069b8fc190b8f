export * from './colors';
export * from './css-variables';
export * from './metrics';
export * from './seal';
export * from './text';
