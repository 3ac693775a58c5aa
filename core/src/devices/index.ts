export * from './device';
export * from './deviceClock';
export * from './household';
