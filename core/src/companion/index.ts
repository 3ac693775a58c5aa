export * from './companionState';
export * from './nextStep';
export * from './reaction';
export * from './subScores';
