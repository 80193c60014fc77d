export * from './legend';
export * from './panel';
export * from './stack';
export * from './steps';
