export * from './id';
export * from './kinds';
export * from './origin';
export * from './stamp';
