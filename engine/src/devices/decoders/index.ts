export * from './colmi';
export * from './colmiFraming';
export * from './fields';
export * from './miScale';
export * from './pressure';
export * from './scale';
export * from './simple';
