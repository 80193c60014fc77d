export {drawPhoto, drawRaster, type RasterOptions} from './drawRaster';
export {
  createRaster,
  cropRaster,
  getGray,
  getRgb,
  type RasterImage,
  type Rgb,
} from './rasterImage';
