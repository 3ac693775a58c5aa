export * from './companionState';
export * from './nextStep';
export * from './subScores';
