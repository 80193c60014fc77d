import {decode} from 'fast-png';
// JSON is the one data format that tsx, Jest and esbuild all import. Each photo
// has its own function, so that an example page bundles only the one it uses.
import camera from '../../../assets/photos/camera.json';
import cat from '../../../assets/photos/cat.json';
import coffee from '../../../assets/photos/coffee.json';
import type {RasterImage} from '../raster';

function decodePhoto({pngBase64}: {pngBase64: string}): RasterImage {
  const bytes = Uint8Array.from(atob(pngBase64), character =>
    character.charCodeAt(0),
  );
  const {width, height, channels, data} = decode(bytes);
  if (channels !== 1 && channels !== 3) {
    throw new Error(`A photo must have 1 or 3 channels, got ${channels}.`);
  }
  return {width, height, channels, data: Uint8ClampedArray.from(data)};
}

export function loadCameraPhoto(): RasterImage {
  return decodePhoto(camera);
}

export function loadCatPhoto(): RasterImage {
  return decodePhoto(cat);
}

export function loadCoffeePhoto(): RasterImage {
  return decodePhoto(coffee);
}
