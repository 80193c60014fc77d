export * from './core';
export * from './flowchart';
export * from './layout';
export * from './sequences';
export * from './plane';
export * from './plot';
export * from './raster';
export * from './structures';
