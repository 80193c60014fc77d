import sharp from 'sharp';

const GAP = 12;
const GAP_COLOR = '#9CA3AF';

/** Writes `images` side by side as one PNG file. */
export async function joinImages(
  images: Buffer[],
  file: string,
): Promise<void> {
  await sharp(images, {
    join: {across: images.length, shim: GAP, background: GAP_COLOR},
  })
    .png()
    .toFile(file);
}
