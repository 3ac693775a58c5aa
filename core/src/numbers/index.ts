export * from './limits';
export * from './statistics';
export * from './typed';
export * from './units';
