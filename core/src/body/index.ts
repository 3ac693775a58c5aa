export * from './bmi';
export * from './bodyMeasurement';
