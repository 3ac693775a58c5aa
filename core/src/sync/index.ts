export * from './batches';
export * from './messages';
export * from './signIn';
