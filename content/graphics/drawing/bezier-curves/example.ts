import {formatLines} from '@cases';
import {overlay, type Point} from '@kit';
import {
  defineExplorer,
  definePointsField,
  defineSliderField,
  formatDecimal,
  readNumbers,
} from '@player';
import {
  SAMPLE_CONTROL_POINTS,
  evaluateBezier,
  flattenBezier,
} from './algorithm';
import {drawConstruction, plane} from './drawing';

/** Groups `coordinates` (x, y, x, y, ...) into points. */
function createPoints(coordinates: number[]): Point[] {
  return Array.from({length: coordinates.length / 2}, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
}

export default defineExplorer({
  title: 'Algorytm de Casteljau',
  fields: {
    t: defineSliderField({
      label: 'Parametr t',
      default: 0.5,
      min: 0,
      max: 1,
      step: 0.01,
    }),
    segmentCount: defineSliderField({
      label: 'Liczba odcinków k',
      default: 32,
      min: 1,
      max: 48,
    }),
    controlPoints: definePointsField({
      label: 'Punkty kontrolne',
      default: SAMPLE_CONTROL_POINTS,
      x: [1, 11],
      y: [1, 9],
      minCount: 2,
      maxCount: 6,
    }),
  },
  presets: {
    Parabola: {controlPoints: createPoints([1, 1, 6, 9, 11, 1])},
    Fala: {controlPoints: createPoints([1, 3, 4, 9, 8, 1, 11, 7])},
    Pętla: {controlPoints: createPoints([4, 1, 11, 9, 1, 9, 8, 1])},
    Ostrze: {controlPoints: createPoints([2, 1, 10, 9, 2, 9, 10, 1])},
  },
  run({controlPoints, t, segmentCount}) {
    const degree = controlPoints.length - 1;
    const construction = evaluateBezier(controlPoints, t);
    const {x, y} = construction.curvePoint;
    return {
      state: {
        construction,
        polyline: flattenBezier(controlPoints, segmentCount),
      },
      message: `Dla t = ${formatDecimal(t, 2)} krzywa stopnia ${degree} przechodzi przez punkt B = (${formatDecimal(x, 2)}; ${formatDecimal(y, 2)}).`,
      counters: {Rundy: degree, Interpolacje: (degree * (degree + 1)) / 2},
    };
  },
  draw: ({construction, polyline}, stage) =>
    overlay(
      drawConstruction(stage.input.controlPoints, polyline, construction),
      stage.editPoints('controlPoints', plane.toDrawing),
    ),
  legend: {
    warning: 'rundy nieparzyste',
    accent: 'rundy parzyste',
    primary: 'wynik B',
    success: 'krzywa z k odcinków',
  },
  hint: 'Przeciągaj punkty kontrolne. Dotknij planszy, aby dodać lub usunąć punkt.',
  programs: {
    parseInput(text) {
      const [, segmentCount, ...coordinates] = readNumbers(text);
      return {segmentCount, controlPoints: createPoints(coordinates)};
    },
    formatOutput: ({polyline}) =>
      formatLines(polyline.map(({x, y}) => [x.toFixed(4), y.toFixed(4)])),
  },
});
