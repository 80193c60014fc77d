import {
  drawPolylineArrow,
  drawRect,
  drawText,
  getAnchorPoint,
  getCenter,
  offsetPoint,
  overlay,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';
import {ALPHABET, getRotorName} from './algorithm';

export const FORWARD_TONE = 'primary';
export const RETURN_TONE = 'success';

const CONTACT_WIDTH = 10.4;
const CONTACT_HEIGHT = 16;
const LAST_ROW = 4;

interface Circuit {
  rotorNumbers: readonly number[];
  /** Either path may be a prefix of the complete one. */
  forwardPath: readonly string[];
  returnPath: readonly string[];
}

/** Draws five rows of fixed contacts, each above one of the machine's parts. */
export function drawCircuit(
  {rotorNumbers, forwardPath, returnPath}: Circuit,
  partHeight: number,
): Drawing {
  const rowHeight = CONTACT_HEIGHT + partHeight;

  function getContactBox(row: number, letter: string): Box {
    return {
      x: ALPHABET.indexOf(letter) * CONTACT_WIDTH,
      y: row * rowHeight,
      width: CONTACT_WIDTH,
      height: CONTACT_HEIGHT,
    };
  }

  function getContactTone(row: number, letter: string): Tone | null {
    if (forwardPath[row] === letter) {
      return FORWARD_TONE;
    }
    return returnPath[LAST_ROW - row] === letter ? RETURN_TONE : null;
  }

  function drawContact(row: number, letter: string): Drawing {
    const box = getContactBox(row, letter);
    const tone = getContactTone(row, letter);
    return overlay(
      tone && drawRect(box, {tone, solid: true, stroke: 'none', radius: 3}),
      drawText(letter, getCenter(box), {
        font: 'mono',
        size: 12,
        color: tone ? 'surface' : 'text-secondary',
      }),
    );
  }

  function drawPart(name: string, row: number): Drawing {
    const box = {
      x: 0,
      y: row * rowHeight + CONTACT_HEIGHT,
      width: ALPHABET.length * CONTACT_WIDTH,
      height: partHeight,
    };
    return overlay(
      drawRect(box, {tone: 'neutral', stroke: 'none', radius: 4}),
      drawText(name, offsetPoint(getAnchorPoint(box, 'left'), -4, 0), {
        size: 11,
        anchor: 'right',
      }),
      [...ALPHABET].map(letter => drawContact(row, letter)),
    );
  }

  function drawWire(from: Box, to: Box, tone: Tone): Drawing {
    const isDownward = from.y < to.y;
    return drawPolylineArrow(
      [
        getAnchorPoint(from, isDownward ? 'bottom' : 'top'),
        offsetPoint(
          getAnchorPoint(to, isDownward ? 'top' : 'bottom'),
          0,
          isDownward ? -3 : 3,
        ),
      ],
      {tone, dashed: !isDownward},
    );
  }

  function drawReflection(): Drawing {
    const [from, to] = [forwardPath[LAST_ROW], returnPath[0]].map(letter =>
      getAnchorPoint(getContactBox(LAST_ROW, letter), 'bottom'),
    );
    const depth = partHeight - 7;
    return drawPolylineArrow(
      [from, offsetPoint(from, 0, depth), offsetPoint(to, 0, depth), to],
      {tone: FORWARD_TONE},
    );
  }

  const rotorNames = rotorNumbers.map(
    rotorNumber => `wirnik ${getRotorName(rotorNumber)}`,
  );
  return overlay(
    ['łącznica', ...rotorNames.reverse(), 'reflektor'].map(drawPart),
    forwardPath
      .slice(1)
      .map((letter, row) =>
        drawWire(
          getContactBox(row, forwardPath[row]),
          getContactBox(row + 1, letter),
          FORWARD_TONE,
        ),
      ),
    returnPath.length > 0 && drawReflection(),
    returnPath
      .slice(1)
      .map((letter, index) =>
        drawWire(
          getContactBox(LAST_ROW - index, returnPath[index]),
          getContactBox(LAST_ROW - index - 1, letter),
          RETURN_TONE,
        ),
      ),
  );
}
