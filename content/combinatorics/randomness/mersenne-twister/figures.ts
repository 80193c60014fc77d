import {
  addLegend,
  drawBits,
  drawFlowchart,
  drawPlot,
  drawSteps,
  formatBits,
  type BitsOptions,
  type Coordinates,
  type Drawing,
} from '@kit';
import {
  MIDDLE_OFFSET,
  STATE_SIZE,
  combineWords,
  createState,
  temperWord,
  traceTempering,
  twistState,
} from './algorithm';

const SEED = 5489;
const WORD_BIT_COUNT = 32;
const PLOTTED_TWIST_COUNT = 1600;
const TWISTS_PER_SAMPLE = 5;
const TEMPERING_LABELS = [
  'słowo stanu',
  'po kroku z przesunięciem o 11 w prawo',
  'po kroku z przesunięciem o 7 w lewo',
  'po kroku z przesunięciem o 15 w lewo',
  'po kroku z przesunięciem o 18 w prawo',
];

const initialState = createState(SEED);
const twistedState = createState(SEED);
twistState(twistedState);

function drawWord(word: number, options: BitsOptions = {}): Drawing {
  return drawBits(formatBits(word, WORD_BIT_COUNT), {
    ...options,
    indexes: false,
  });
}

function drawFirstTwist(): Drawing {
  const [upper, lower] = initialState;
  const combined = combineWords(upper, lower);
  return drawSteps(
    [
      {
        label: 'x[0]: bierzemy najstarszy bit',
        drawing: drawWord(upper, {
          groups: [
            {length: 1, tone: 'warning'},
            {length: 31, tone: 'muted'},
          ],
        }),
      },
      {
        label: 'x[1]: bierzemy 31 młodszych bitów',
        drawing: drawWord(lower, {
          groups: [
            {length: 1, tone: 'muted'},
            {length: 31, tone: 'info'},
          ],
        }),
      },
      {
        label: 'sklejone y, przesunięte o 1 w prawo',
        drawing: drawWord(combined >>> 1, {
          groups: [
            {length: 1},
            {length: 1, tone: 'warning'},
            {length: 30, tone: 'info'},
          ],
        }),
      },
      {label: 'x[397]', drawing: drawWord(initialState[MIDDLE_OFFSET])},
      {
        label: 'nowe x[0]: xor dwóch poprzednich wierszy',
        drawing: drawWord(twistedState[0], {
          groups: [{length: WORD_BIT_COUNT, tone: 'success'}],
        }),
      },
    ],
    {columns: 1, numbered: false},
  );
}

function drawTempering(): Drawing {
  const stages = traceTempering(twistedState[0]);
  const steps = stages.map((word, stage) => {
    const difference = stage === 0 ? 0 : word ^ stages[stage - 1];
    const changedBits = formatBits(difference, WORD_BIT_COUNT);
    return {
      label: TEMPERING_LABELS[stage],
      drawing: drawWord(word, {
        tones: index => changedBits[index] === '1' && 'warning',
      }),
    };
  });
  return addLegend(drawSteps(steps, {columns: 1, numbered: false}), [
    {tone: 'warning', label: 'bit zmieniony w tym kroku'},
  ]);
}

function countSetBits(word: number): number {
  let count = 0;
  for (let bits = word; bits !== 0; bits >>>= 1) {
    count += bits & 1;
  }
  return count;
}

/** Pairs of (thousands of outputs, percent of set bits). Mutates `state`. */
function measureSetBits(state: Uint32Array): Coordinates[] {
  const samples: Coordinates[] = [];
  for (let twist = 0; twist < PLOTTED_TWIST_COUNT; twist++) {
    twistState(state);
    if (twist % TWISTS_PER_SAMPLE === 0) {
      const setBitCount = state.reduce(
        (sum, word) => sum + countSetBits(temperWord(word)),
        0,
      );
      samples.push([
        (twist * STATE_SIZE) / 1000,
        (100 * setBitCount) / (STATE_SIZE * WORD_BIT_COUNT),
      ]);
    }
  }
  return samples;
}

function drawSparseState(): Drawing {
  const singleBitState = new Uint32Array(STATE_SIZE);
  singleBitState[0] = 0x80000000;
  return drawPlot(
    {
      x: {range: [0, 1000], title: 'numer losowania w tysiącach'},
      y: {range: [0, 60], title: 'odsetek jedynek', format: y => `${y}%`},
    },
    [
      {polyline: measureSetBits(createState(SEED)), tone: 'success'},
      {polyline: measureSetBits(singleBitState), tone: 'danger'},
      {text: `ziarno ${SEED}`, at: [170, 55], tone: 'success'},
      {text: 'stan z jedną jedynką', at: [410, 15], tone: 'danger'},
    ],
  );
}

export const flowchart = drawFlowchart(
  [
    {if: 'p = 624', then: [{call: 'odśwież()'}]},
    'y ← x[p]\np ← p + 1',
    'y ← y xor (y >> 11)\ny ← y xor ((y << 7) and 0x9D2C5680)\ny ← y xor ((y << 15) and 0xEFC60000)\ny ← y xor (y >> 18)',
    {return: 'y'},
  ],
  {start: 'losuj()'},
);

export const firstTwist = drawFirstTwist();

export const tempering = drawTempering();

export const sparseState = drawSparseState();
