export * from './activityDay';
export * from './dayCount';
export * from './effort';
