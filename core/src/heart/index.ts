export * from './chartSpans';
export * from './emergencyNumber';
export * from './heartRateDay';
export * from './homeLimit';
export * from './pressureCategory';
export * from './pressureReading';
export * from './pressureSummary';
export * from './warning';
