import {drawPlane} from '@kit';
import {
  defineExplorer,
  defineRealField,
  defineSliderField,
  defineToggleField,
  formatCount,
  formatDecimal,
  readNumbers,
} from '@player';
import {
  KOCH_ANGLE,
  computeArea,
  computePerimeter,
  listSnowflakeVertices,
} from './algorithm';

export default defineExplorer({
  title: 'Płatek Kocha',
  fields: {
    level: defineSliderField({label: 'Stopień', default: 3, min: 0, max: 5}),
    angle: defineSliderField({
      label: 'Kąt u podstawy zęba',
      default: KOCH_ANGLE,
      min: -KOCH_ANGLE,
      max: 85,
      step: 5,
      formatValue: value => `${formatDecimal(value)}°`,
    }),
    showsPreviousLevel: defineToggleField({
      label: 'Pokaż poprzedni stopień',
      default: false,
    }),
    side: defineRealField({
      label: 'Bok trójkąta',
      default: 9,
      min: 1,
      max: 1000,
    }),
  },
  presets: {
    Gwiazda: {level: 1, angle: KOCH_ANGLE},
    Antypłatek: {level: 4, angle: -KOCH_ANGLE},
    'Ostre zęby': {level: 4, angle: 80},
  },
  run({level, angle, side, showsPreviousLevel}) {
    const vertices = listSnowflakeVertices(level, side, angle);
    const previousVertices =
      showsPreviousLevel && level > 0
        ? listSnowflakeVertices(level - 1, side, angle)
        : null;
    const perimeter = computePerimeter(vertices);
    return {
      state: {vertices, previousVertices, side},
      message: `Płatek stopnia ${level} ma ${formatCount(vertices.length, 'bok', 'boki', 'boków')} długości ${formatDecimal(perimeter / vertices.length, 4)}.`,
      counters: {
        Obwód: formatDecimal(perimeter, 2),
        Pole: formatDecimal(computeArea(vertices), 2),
      },
    };
  },
  draw: ({vertices, previousVertices, side}) =>
    drawPlane(
      {
        // The window contains the snowflake for every value of `angle`.
        x: [-0.2 * side, 1.2 * side],
        y: [-0.9 * side, 0.5 * side],
        grid: false,
        axes: false,
        margin: 0,
      },
      [
        {polygon: vertices, tone: 'primary', strokeWidth: 1},
        previousVertices && {
          polygon: previousVertices,
          tone: 'warning',
          fill: 'none',
          strokeWidth: 1,
        },
      ],
    ),
  programs: {
    parseInput(text) {
      const [level, side] = readNumbers(text);
      return {level, side};
    },
    formatOutput: ({vertices}) =>
      vertices.map(({x, y}) => `${x.toFixed(4)} ${y.toFixed(4)}`).join('\n'),
  },
});
