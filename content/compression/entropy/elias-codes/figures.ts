import {
  addLegend,
  addTitle,
  drawBits,
  drawPlot,
  drawSteps,
  stackVertically,
  type BitGroup,
  type Drawing,
  type PlotMark,
  type Tone,
} from '@kit';
import {
  SAMPLE,
  encodeDelta,
  encodeGamma,
  encodeOmega,
  joinFields,
  type Encoder,
  type Field,
} from './algorithm';

const FIELD_SAMPLE = 1000;
const BIT_WIDTH = 17;
const MAX_EXPONENT = 16;

const ROLE_TONES: Record<Field['role'], Tone> = {
  length: 'warning',
  value: 'primary',
  terminator: 'accent',
};

const codewords = SAMPLE.map(encodeGamma);

function getBitGroups(currentIndex: number): BitGroup[] {
  const decodedBits = joinFields(codewords.slice(0, currentIndex).flat());
  const groups: BitGroup[] = [
    {length: decodedBits.length, tone: 'muted'},
    ...codewords[currentIndex].map(({role, bits}) => ({
      length: bits.length,
      tone: ROLE_TONES[role],
    })),
  ];
  return groups.filter(({length}) => length > 0);
}

export const decoding = addLegend(
  drawSteps(
    codewords.map(([zeros], index) => ({
      label: `k = ${zeros.bits.length}, x = ${SAMPLE[index]}`,
      drawing: drawBits(joinFields(codewords.flat()), {
        groups: getBitGroups(index),
        indexes: false,
      }),
    })),
    {columns: 1},
  ),
  [
    {tone: ROLE_TONES.length, label: 'k zer'},
    {tone: ROLE_TONES.value, label: 'zapis dwójkowy x'},
  ],
);

function drawCodeword(
  title: string,
  encode: Encoder,
  labels: string[],
): Drawing {
  const codeword = encode(FIELD_SAMPLE);
  const bits = joinFields(codeword);
  const groups = codeword.map((field, index) => ({
    length: field.bits.length,
    label: labels[index],
    tone: ROLE_TONES[field.role],
  }));
  return addTitle(
    drawBits(bits, {groups, indexes: false, maxWidth: BIT_WIDTH * bits.length}),
    `${title}: ${bits.length} bitów`,
  );
}

export const fields = stackVertically(
  [
    drawCodeword('gamma', encodeGamma, ['9 zer', 'liczba 1000']),
    drawCodeword('delta', encodeDelta, ['gamma liczby 10', 'bez wiodącej 1']),
    drawCodeword('omega', encodeOmega, ['3', '9', 'liczba 1000', 'stop']),
  ],
  {gap: 16},
);

function createLengthSeries(name: string, encode: Encoder): PlotMark {
  return {
    steps: Array.from({length: MAX_EXPONENT + 1}, (_, exponent) => ({
      x: 2 ** exponent,
      y: joinFields(encode(2 ** exponent)).length,
    })),
    name,
    dashed: encode === encodeOmega,
  };
}

export const lengths = drawPlot(
  {
    x: {
      range: [1, 2 ** MAX_EXPONENT],
      log: true,
      ticks: [1, 4, 32, 256, 2048, 16384],
      title: 'kodowana liczba (skala logarytmiczna)',
    },
    y: {range: [0, 35], title: 'długość słowa w bitach'},
    height: 220,
  },
  [
    createLengthSeries('gamma', encodeGamma),
    createLengthSeries('delta', encodeDelta),
    createLengthSeries('omega', encodeOmega),
  ],
);
