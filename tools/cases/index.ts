export * from './defineCases';
export * from './findMismatch';
export * from './formatLines';
export * from './random';
