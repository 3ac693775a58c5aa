export * from './calendar';
export * from './moment';
export * from './period';
export * from './zone';
