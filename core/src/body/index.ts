export * from './bmi';
export * from './bodyMeasurement';
export * from './bodySeries';
export * from './normBands';
export * from './trend';
export * from './weeklyRate';
export * from './weightGoal';
