export * from './measuringWeek';
