import {drawPlot, drawTable, type Coordinates, type Drawing} from '@kit';

const DISTANCES = [100, 0.4, 0.3, 0.4, 0.3, 0.4, 0.2];
const REPEATED_TERM = 0.1;
/** Every double from `REPEATED_TERM` up is an integer after this scaling. */
const INTEGER_SCALE = 2 ** 56;
const KAHAN_SUM_COLUMN = 2;
const NAIVE_SUM_COLUMN = 4;

interface SumState {
  correctedTerm: number;
  kahanSum: number;
  compensation: number;
  naiveSum: number;
}

const INITIAL_STATE: SumState = {
  correctedTerm: 0,
  kahanSum: 0,
  compensation: 0,
  naiveSum: 0,
};

/** `roundValue` simulates a lower precision after each operation. */
function addTerm(
  state: SumState,
  term: number,
  roundValue = (value: number): number => value,
): SumState {
  const correctedTerm = roundValue(term + state.compensation);
  const kahanSum = roundValue(state.kahanSum + correctedTerm);
  const increment = roundValue(kahanSum - state.kahanSum);
  return {
    correctedTerm,
    kahanSum,
    compensation: roundValue(correctedTerm - increment),
    naiveSum: roundValue(state.naiveSum + term),
  };
}

function roundToThreeDigits(value: number): number {
  return Number(value.toPrecision(3));
}

function drawTrace(): Drawing {
  const rows: number[][] = [];
  let state = INITIAL_STATE;
  for (const distance of DISTANCES) {
    state = addTerm(state, distance, roundToThreeDigits);
    const {correctedTerm, kahanSum, compensation, naiveSum} = state;
    rows.push([distance, correctedTerm, kahanSum, compensation, naiveSum]);
  }
  const lastRow = rows.length - 1;
  return drawTable(rows, {
    headers: ['składnik', 'y', 's', 'c', 'zwykła suma'],
    align: 'right',
    tones: {
      [`${lastRow},${KAHAN_SUM_COLUMN}`]: 'success',
      [`${lastRow},${NAIVE_SUM_COLUMN}`]: 'danger',
    },
  });
}

function computeRelativeError(sum: number, termCount: number): number {
  const exactSum = BigInt(REPEATED_TERM * INTEGER_SCALE) * BigInt(termCount);
  const error = BigInt(sum * INTEGER_SCALE) - exactSum;
  return Math.abs(Number(error) / Number(exactSum));
}

function drawErrorGrowth(): Drawing {
  const naiveErrors: Coordinates[] = [];
  const kahanErrors: Coordinates[] = [];
  for (const termCount of [10, 100, 1e3, 1e4, 1e5, 1e6]) {
    let state = INITIAL_STATE;
    for (let i = 0; i < termCount; i++) {
      state = addTerm(state, REPEATED_TERM);
    }
    const {naiveSum, kahanSum} = state;
    naiveErrors.push([termCount, computeRelativeError(naiveSum, termCount)]);
    kahanErrors.push([termCount, computeRelativeError(kahanSum, termCount)]);
  }
  return drawPlot(
    {
      x: {range: [10, 1e6], log: true, title: 'liczba składników'},
      y: {range: [1e-17, 1e-10], log: true, title: 'błąd względny'},
    },
    [
      {
        polyline: naiveErrors,
        markers: true,
        tone: 'danger',
        label: 'zwykła suma',
      },
      {
        polyline: kahanErrors,
        markers: true,
        tone: 'success',
        label: 'suma Kahana',
      },
    ],
  );
}

export const trace = drawTrace();

export const errorGrowth = drawErrorGrowth();
