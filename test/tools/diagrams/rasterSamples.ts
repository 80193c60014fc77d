import {
  createRaster,
  cropRaster,
  drawPhoto,
  drawRaster,
  getGray,
  overlay,
  translate,
} from '@kit';
import {
  loadCameraPhoto,
  loadCatPhoto,
  loadCoffeePhoto,
} from '@tools/kit/photos';

const camera = loadCameraPhoto();
const binary = createRaster(camera.width, camera.height, (x, y) =>
  getGray(camera, x, y) > 102 ? 255 : 0,
);

export const threshold = overlay(
  drawPhoto(camera),
  translate(drawPhoto(binary, {crisp: true}), 168, 0),
);

export const colorPhotos = overlay(
  drawPhoto(loadCatPhoto()),
  translate(drawPhoto(loadCoffeePhoto()), 168, 0),
);

export const enlargedDetail = drawRaster(
  cropRaster(camera, {x: 60, y: 36, width: 16, height: 8}),
  {width: 192},
);
