import sharp from 'sharp';
import {createRaster, drawPhoto, drawRaster, getGray, type Drawing} from '@kit';
import {
  loadCameraPhoto,
  loadCatPhoto,
  loadCoffeePhoto,
} from '@tools/kit/photos';

const ramp = createRaster(2, 1, x => 100 + 100 * x);

/** Returns RGB values, decoded by a different library than the encoder. */
async function decodeImage({shapes}: Drawing): Promise<number[]> {
  const [{href}] = shapes.filter(shape => shape.type === 'image');
  const png = Buffer.from(href.replace('data:image/png;base64,', ''), 'base64');
  return [...(await sharp(png).raw().toBuffer())];
}

test('the data URI holds the pixels as a PNG', async () => {
  const image = createRaster(2, 1, x => [10 + x, 20, 30]);
  expect(await decodeImage(drawRaster(image))).toEqual([
    10, 20, 30, 11, 20, 30,
  ]);
});

test('a small image is enlarged without smoothing', async () => {
  const values = await decodeImage(drawRaster(ramp, {width: 8}));
  const firstRow = values.filter((_, index) => index % 3 === 0).slice(0, 24);
  expect(firstRow).toEqual([...Array(12).fill(100), ...Array(12).fill(200)]);
});

test('pixel values are rounded and clamped', () => {
  expect([...createRaster(3, 1, x => [-5, 7.6, 300][x]).data]).toEqual([
    0, 8, 255,
  ]);
});

test('coordinates outside the image read the nearest edge pixel', () => {
  expect([getGray(ramp, -1, -1), getGray(ramp, 5, 3)]).toEqual([100, 200]);
});

test('drawPhoto sets the kind photo', () => {
  expect(drawPhoto(ramp).kind).toBe('photo');
});

test('the photos have their documented sizes', () => {
  expect([loadCameraPhoto(), loadCatPhoto(), loadCoffeePhoto()]).toMatchObject([
    {width: 156, height: 156, channels: 1},
    {width: 156, height: 120, channels: 3},
    {width: 156, height: 120, channels: 3},
  ]);
});
