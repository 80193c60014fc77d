import {drawPlane, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {MAX_SEED, runTrials, type Trial} from './algorithm';

const MAX_LARGE_POINT_COUNT = 100;

/** One point a step up to 10 points, then 10 up to 100, then 100. */
function getBatchSize(pointCount: number): number {
  if (pointCount < 10) {
    return 1;
  }
  return pointCount < 100 ? 10 : 100;
}

function describeTrial({x, y, isHit}: Trial): string {
  const point = `(${formatDecimal(x, 3)}; ${formatDecimal(y, 3)})`;
  const sum = formatDecimal(x * x + y * y, 3);
  return isHit
    ? `Punkt ${point} trafia w koło, bo x² + y² ≈ ${sum} nie przekracza 1.`
    : `Punkt ${point} chybia, bo x² + y² ≈ ${sum} przekracza 1.`;
}

function describeBatch(batch: Trial[], previousCount: number): string {
  if (batch.length === 1) {
    return describeTrial(batch[0]);
  }
  const hitCount = batch.filter(trial => trial.isHit).length;
  const lastNumber = previousCount + batch.length;
  return `Losujemy punkty od ${previousCount + 1} do ${lastNumber}. Trafienia w tej serii: ${hitCount} na ${batch.length}.`;
}

function drawTrials(trials: Trial[]): Drawing {
  const radius = trials.length <= MAX_LARGE_POINT_COUNT ? 3.5 : 1.5;
  const hits = trials.filter(trial => trial.isHit);
  const misses = trials.filter(trial => !trial.isHit);
  const isSingleTrial =
    trials.length > 0 && getBatchSize(trials.length - 1) === 1;
  return drawPlane({x: [0, 1.1], y: [0, 1.1], grid: false, maxHeight: 280}, [
    {
      rect: [
        [0, 0],
        [1, 1],
      ],
      fill: 'none',
      tone: 'neutral',
    },
    {arc: [0, 0], radius: 1, degrees: [0, 90], tone: 'primary'},
    isSingleTrial && {
      segment: [[0, 0], trials[trials.length - 1]],
      tone: 'warning',
      dashed: true,
    },
    {points: hits, radius, strokeWidth: 0, tone: 'success'},
    {points: misses, radius, strokeWidth: 1, tone: 'danger', hollow: true},
  ]);
}

export default defineExample({
  title: 'Liczba π metodą Monte Carlo',
  fields: {
    pointCount: defineIntegerField({
      label: 'Liczba punktów',
      default: 1000,
      min: 1,
      max: 2000,
      random: false,
    }),
    seed: defineIntegerField({
      label: 'Ziarno',
      default: 31415,
      min: 1,
      max: MAX_SEED,
    }),
  },
  presets: {
    'Dziesięć punktów': {pointCount: 10},
    'Dwa tysiące punktów': {pointCount: 2000},
  },
  pseudocode: [
    'k ← 0',
    'dla i = 1, 2, …, n wykonuj',
    '  x ← losuj()',
    '  y ← losuj()',
    '  jeżeli x · x + y · y ≤ 1 to',
    '    k ← k + 1',
    'zwróć 4 · k / n',
  ],
  *run({pointCount, seed}): Steps<Trial[]> {
    const trials = runTrials(pointCount, seed);
    yield {
      state: [],
      line: 1,
      message:
        'Ćwiartka koła zajmuje π/4 pola kwadratu. Sprawdzimy, jaka część punktów w nią trafi.',
      counters: {Punkty: 0, Trafienia: 0, Wynik: '–'},
    };
    let count = 0;
    while (count < pointCount) {
      const batch = trials.slice(count, count + getBatchSize(count));
      const message = describeBatch(batch, count);
      count += batch.length;
      const lastTrial = trials[count - 1];
      yield {
        state: trials.slice(0, count),
        line: batch.some(trial => trial.isHit) ? [3, 4, 5, 6] : [3, 4, 5],
        message,
        counters: {
          Punkty: count,
          Trafienia: lastTrial.hitCount,
          Wynik: formatDecimal(lastTrial.estimate, 4),
        },
      };
    }
    const {hitCount, estimate} = trials[pointCount - 1];
    const result = formatDecimal(estimate, 4);
    const error = formatDecimal(Math.abs(estimate - Math.PI), 4);
    yield {
      state: trials,
      line: 7,
      message: `Otrzymujemy π ≈ 4 · ${hitCount} / ${pointCount} ≈ ${result}. Błąd wynosi około ${error}.`,
    };
  },
  draw: drawTrials,
  legend: {success: 'trafienie', danger: 'chybienie'},
  programs: {
    parseInput(text) {
      const [pointCount, seed] = readNumbers(text);
      return {pointCount, seed};
    },
    formatOutput: trials => trials[trials.length - 1].estimate.toFixed(6),
  },
});
