export * from './core';
export * from './flowchart';
