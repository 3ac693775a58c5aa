export * from './sleepAlarm';
