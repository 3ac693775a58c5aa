export * from './overlap';
export * from './sleepDays';
export * from './sleepSession';
export * from './sleepSummary';
export * from './typedSleep';
