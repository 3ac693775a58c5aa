export * from './heartRateDay';
export * from './pressureCategory';
export * from './pressureReading';
export * from './warning';
