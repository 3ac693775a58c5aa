export * from './comparison';
export * from './highlight';
export * from './reviewedWeek';
export * from './weekComparisons';
export * from './weeklyStep';
