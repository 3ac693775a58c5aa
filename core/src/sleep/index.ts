export * from './overlap';
export * from './sleepDays';
export * from './sleepSession';
