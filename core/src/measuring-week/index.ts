export * from './measuringWeek';
export * from './sittings';
export * from './weekProgress';
export * from './weekResult';
