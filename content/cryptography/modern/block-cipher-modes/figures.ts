import {createCipheriv} from 'node:crypto';
import {
  addCaption,
  addLegend,
  connectBoxes,
  createRaster,
  drawArray,
  drawCircle,
  drawLabel,
  drawLine,
  drawPolylineArrow,
  drawRaster,
  drawTextBox,
  formatBits,
  getAnchorPoint,
  getCenter,
  overlay,
  stackHorizontally,
  type Box,
  type Drawing,
  type RasterImage,
  type Tone,
} from '@kit';

const CIPHER_TABLE = [9, 4, 14, 1, 11, 2, 7, 12, 0, 15, 5, 8, 3, 10, 13, 6];
const MESSAGE = [0b0101, 0b0101, 0b1100, 0b0101];
const CBC_IV = 0b0110;
const FIRST_COUNTER_BLOCK = 0b0100;

const COLUMN_SPACING = 66;
const XOR_RADIUS = 9;

const IMAGE_SIZE = 100;
const TILE_SIZE = 4;
// Chosen so that their ECB blocks under AES_KEY contrast on a small screen.
const PADLOCK_GRAY = 29;
const BACKGROUND_GRAY = 227;
const AES_KEY = Buffer.from('000102030405060708090a0b0c0d0e0f', 'hex');
const AES_IV = Buffer.from('5c1e9a07d3b2486fe0817b3c94a6f52d', 'hex');

function formatBlock(block: number): string {
  return formatBits(block, 4);
}

function createBox(
  column: number,
  centerY: number,
  width = 46,
  height = 26,
): Box {
  return {
    x: column * COLUMN_SPACING - width / 2,
    y: centerY - height / 2,
    width,
    height,
  };
}

function createXorBox(column: number, centerY: number): Box {
  return createBox(column, centerY, 2 * XOR_RADIUS, 2 * XOR_RADIUS);
}

function drawBlock(block: number, box: Box, tone: Tone = 'neutral'): Drawing {
  return drawTextBox(formatBlock(block), box, {tone, font: 'mono'});
}

function drawCipher(box: Box): Drawing {
  return drawTextBox('E', box, {tone: 'accent', solid: true});
}

function drawXor(box: Box): Drawing {
  return overlay(
    drawCircle(getCenter(box), XOR_RADIUS, {fill: 'none', stroke: 'line'}),
    drawLine(getAnchorPoint(box, 'left'), getAnchorPoint(box, 'right')),
    drawLine(getAnchorPoint(box, 'top'), getAnchorPoint(box, 'bottom')),
  );
}

function connectInOrder(boxes: Box[]): Drawing[] {
  return boxes.slice(1).map((box, index) => connectBoxes(boxes[index], box));
}

/** An arrow from `outputBox` to the xor symbol in the next column. */
function drawFeedback(outputBox: Box, nextXorBox: Box): Drawing {
  const start = getAnchorPoint(outputBox, 'right');
  const end = getAnchorPoint(nextXorBox, 'left');
  const x = getCenter(outputBox).x + COLUMN_SPACING / 2;
  return drawPolylineArrow([start, {x, y: start.y}, {x, y: end.y}, end], {
    tone: 'success',
  });
}

function drawCbcMode(): Drawing {
  const xorY = 44;
  const ivBox = createBox(-1, xorY);
  const columns: Drawing[] = [];
  let previousBlock = CBC_IV;
  for (const [column, block] of MESSAGE.entries()) {
    const cipherInput = block ^ previousBlock;
    const cipherOutput = CIPHER_TABLE[cipherInput];
    const messageBox = createBox(column, 0);
    const xorBox = createXorBox(column, xorY);
    const inputBox = createBox(column, 88);
    const cipherBox = createBox(column, 136, 30);
    const outputBox = createBox(column, 184);
    columns.push(
      overlay(
        drawLabel(`m_{${column}}`, messageBox, 'top'),
        drawBlock(block, messageBox, 'primary'),
        drawXor(xorBox),
        drawBlock(cipherInput, inputBox),
        drawCipher(cipherBox),
        drawBlock(cipherOutput, outputBox, 'success'),
        drawLabel(`c_{${column}}`, outputBox, 'bottom'),
        connectInOrder([messageBox, xorBox, inputBox, cipherBox, outputBox]),
        column + 1 < MESSAGE.length &&
          drawFeedback(outputBox, createXorBox(column + 1, xorY)),
      ),
    );
    previousBlock = cipherOutput;
  }
  return addLegend(
    overlay(
      drawLabel('IV', ivBox, 'top'),
      drawBlock(CBC_IV, ivBox, 'warning'),
      connectBoxes(ivBox, createXorBox(0, xorY)),
      columns,
    ),
    [
      {tone: 'primary', label: 'wiadomość'},
      {tone: 'success', label: 'szyfrogram'},
    ],
  );
}

function drawCtrColumn(block: number, column: number): Drawing {
  const counterBlock = FIRST_COUNTER_BLOCK + column;
  const keystream = CIPHER_TABLE[counterBlock];
  const counterBox = createBox(column, 0);
  const cipherBox = createBox(column, 48, 30);
  const keystreamBox = createBox(column, 96);
  const messageBox = createBox(column, 150);
  const outputBox = createBox(column, 198);
  return overlay(
    drawBlock(counterBlock, counterBox, 'warning'),
    drawCipher(cipherBox),
    drawBlock(keystream, keystreamBox),
    drawXor(createXorBox(column, 123)),
    drawBlock(block, messageBox, 'primary'),
    drawBlock(block ^ keystream, outputBox, 'success'),
    connectInOrder([counterBox, cipherBox, keystreamBox]),
    connectBoxes(messageBox, outputBox),
    column === 0 && [
      drawLabel('N ‖ i', counterBox, 'left'),
      drawLabel('strumień', keystreamBox, 'left'),
      drawLabel('wiadomość', messageBox, 'left'),
      drawLabel('szyfrogram', outputBox, 'left'),
    ],
  );
}

function getPadlockGray(x: number, y: number): number {
  const distanceFromAxis = Math.abs(x + 0.5 - IMAGE_SIZE / 2);
  const shackleRadius = Math.hypot(distanceFromAxis, Math.min(y + 0.5 - 34, 0));
  const isShackle = y < 48 && shackleRadius > 14 && shackleRadius < 26;
  const isBody = distanceFromAxis < 34 && y >= 48 && y < 92;
  const isKeyhole = distanceFromAxis < 6 && y >= 60 && y < 80;
  return isShackle || (isBody && !isKeyhole) ? PADLOCK_GRAY : BACKGROUND_GRAY;
}

/** The pixel's byte offset when each 4 × 4 tile is stored as one AES block. */
function getPixelOffset(x: number, y: number): number {
  const tileIndex =
    Math.floor(y / TILE_SIZE) * (IMAGE_SIZE / TILE_SIZE) +
    Math.floor(x / TILE_SIZE);
  return (
    tileIndex * TILE_SIZE ** 2 + (y % TILE_SIZE) * TILE_SIZE + (x % TILE_SIZE)
  );
}

function encryptPadlock(algorithm: string, iv: Buffer | null): RasterImage {
  const plaintext = Buffer.alloc(IMAGE_SIZE ** 2);
  for (let y = 0; y < IMAGE_SIZE; y++) {
    for (let x = 0; x < IMAGE_SIZE; x++) {
      plaintext[getPixelOffset(x, y)] = getPadlockGray(x, y);
    }
  }
  const ciphertext = createCipheriv(algorithm, AES_KEY, iv).update(plaintext);
  return createRaster(
    IMAGE_SIZE,
    IMAGE_SIZE,
    (x, y) => ciphertext[getPixelOffset(x, y)],
  );
}

function drawImage(image: RasterImage, caption: string): Drawing {
  return addCaption(drawRaster(image, {crisp: true}), caption);
}

export const toyCipher = drawArray(CIPHER_TABLE.map(formatBlock), {
  indexes: CIPHER_TABLE.map((_, block) => formatBlock(block)),
  indexSide: 'top',
  columns: 4,
  cellWidth: 64,
  cellHeight: 28,
  font: 'mono',
});

export const encryptedImage = stackHorizontally(
  [
    drawImage(createRaster(IMAGE_SIZE, IMAGE_SIZE, getPadlockGray), 'oryginał'),
    drawImage(encryptPadlock('aes-128-ecb', null), 'ECB'),
    drawImage(encryptPadlock('aes-128-cbc', AES_IV), 'CBC'),
  ],
  {gap: 10},
);

export const cbcMode = drawCbcMode();

export const ctrMode = overlay(MESSAGE.map(drawCtrColumn));
