export * from './habitCheck';
export * from './userHabit';
