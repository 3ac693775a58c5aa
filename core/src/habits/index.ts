export * from './adoptedHabit';
export * from './catalogue';
export * from './habitCheck';
export * from './habitDays';
export * from './schedule';
export * from './streak';
export * from './targets';
export * from './userHabit';
