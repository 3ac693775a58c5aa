export * from './bodyFat';
export * from './nights';
