import {ORIGIN, overlay, type Point} from '@kit';
import {
  defineChoiceField,
  defineExplorer,
  defineHiddenField,
  defineSliderField,
  formatDecimal,
  type InputOf,
} from '@player';
import {
  computeEscapeTimes,
  createViewport,
  getPixelPoint,
  type Viewport,
} from './algorithm';
import {drawEscapeTimes} from './drawEscapeTimes';

const DRAWING_WIDTH = 320;
const IMAGE_WIDTH = 240;
const IMAGE_HEIGHT = 180;
const FULL_SPAN = 3.6;
const ZOOM_FACTOR = 2;
const MAX_ZOOM = 2 ** 20;

function createImageViewport(center: Point, zoom = 1): Viewport {
  return createViewport(center, FULL_SPAN / zoom, IMAGE_WIDTH, IMAGE_HEIGHT);
}

const FULL_VIEWPORTS = {
  mandelbrot: createImageViewport({x: -0.6, y: 0}),
  julia: createImageViewport(ORIGIN),
};

const fields = {
  fractal: defineChoiceField({
    label: 'Zbiór',
    default: 'mandelbrot',
    options: {mandelbrot: 'Mandelbrota', julia: 'Julii'},
  }),
  limit: defineSliderField({
    label: 'Limit iteracji',
    default: 100,
    min: 5,
    max: 400,
    step: 5,
  }),
  // These ranges keep |c| ≤ 2, for which the escape radius 2 is valid.
  realPart: defineSliderField({
    label: 'Część rzeczywista c',
    default: -0.12,
    min: -1.6,
    max: 0.6,
    step: 0.01,
  }),
  imaginaryPart: defineSliderField({
    label: 'Część urojona c',
    default: 0.75,
    min: -1.2,
    max: 1.2,
    step: 0.01,
  }),
  viewports: defineHiddenField({default: FULL_VIEWPORTS}),
};

type Input = InputOf<typeof fields>;

function getViewport({fractal, viewports}: Input): Viewport {
  return viewports[fractal];
}

function getZoom({width, step}: Viewport): number {
  return Math.round(FULL_SPAN / (width * step));
}

function getViewportCenter(viewport: Viewport): Point {
  return getPixelPoint(viewport, viewport.width / 2, viewport.height / 2);
}

function zoomViewport(
  input: Input,
  factor: number,
  center = getViewportCenter(getViewport(input)),
): Partial<Input> {
  const zoom = Math.min(
    Math.max(getZoom(getViewport(input)) * factor, 1),
    MAX_ZOOM,
  );
  return {
    viewports: {
      ...input.viewports,
      [input.fractal]: createImageViewport(center, zoom),
    },
  };
}

function createMandelbrotPreset(center: Point, zoom: number): Partial<Input> {
  return {
    fractal: 'mandelbrot',
    limit: 300,
    viewports: {
      ...FULL_VIEWPORTS,
      mandelbrot: createImageViewport(center, zoom),
    },
  };
}

function createJuliaPreset(
  realPart: number,
  imaginaryPart: number,
): Partial<Input> {
  return {
    fractal: 'julia',
    limit: 200,
    realPart,
    imaginaryPart,
    viewports: FULL_VIEWPORTS,
  };
}

function formatComplex({x, y}: Point): string {
  return `${formatDecimal(x)} + ${formatDecimal(y)}i`.replace('+ −', '− ');
}

export default defineExplorer({
  title: 'Zbiory Mandelbrota i Julii',
  fields,
  visibleWhen: {
    realPart: ({fractal}) => fractal === 'julia',
    imaginaryPart: ({fractal}) => fractal === 'julia',
  },
  presets: {
    Spirale: createMandelbrotPreset({x: -0.7463, y: 0.1102}, 256),
    'Mała kopia': createMandelbrotPreset({x: -1.765, y: 0}, 64),
    'Spójny zbiór Julii': createJuliaPreset(-0.12, 0.75),
    Pył: createJuliaPreset(-0.75, 0.35),
  },
  run(input) {
    const {fractal, limit, realPart, imaginaryPart} = input;
    const viewport = getViewport(input);
    const juliaConstant =
      fractal === 'julia' ? {x: realPart, y: imaginaryPart} : undefined;
    const escapeTimes = computeEscapeTimes(viewport, limit, juliaConstant);
    const centerTime =
      escapeTimes[Math.floor(viewport.height / 2)][
        Math.floor(viewport.width / 2)
      ];
    const outcome =
      centerTime === 0
        ? `nie uciekła przez ${limit} iteracji`
        : `ucieka w iteracji ${centerTime}`;
    return {
      state: escapeTimes,
      message: `W środku obrazu ${juliaConstant ? 'z_{0}' : 'c'} = ${formatComplex(getViewportCenter(viewport))}. Orbita ${outcome}.`,
      counters: {
        Powiększenie: `${getZoom(viewport)}×`,
        Iteracje: escapeTimes
          .flat()
          .reduce((sum, time) => sum + (time === 0 ? limit : time), 0),
      },
    };
  },
  draw(escapeTimes, stage) {
    const viewport = getViewport(stage.input);
    const pixelSize = DRAWING_WIDTH / viewport.width;
    const image = drawEscapeTimes(escapeTimes, DRAWING_WIDTH);
    return overlay(
      image,
      stage.createTouchArea(image.bounds, {
        onTap: ({x, y}) =>
          zoomViewport(
            stage.input,
            ZOOM_FACTOR,
            getPixelPoint(viewport, x / pixelSize, y / pixelSize),
          ),
      }),
    );
  },
  hint: 'Dotknij miejsca na brzegu zbioru, aby je powiększyć.',
  actions: {
    Przybliż: input => zoomViewport(input, ZOOM_FACTOR),
    Oddal: input => zoomViewport(input, 1 / ZOOM_FACTOR),
    'Cały zbiór': () => ({viewports: FULL_VIEWPORTS}),
  },
  programs: {
    parseInput(text) {
      const tokens = text.trim().split(/\s+/);
      const [width, height, limit, left, top, step] = tokens
        .slice(0, 6)
        .map(Number);
      const [fractal, realPart, imaginaryPart] = tokens.slice(6);
      const viewport = {width, height, left, top, step};
      const settings = {
        limit,
        viewports: {mandelbrot: viewport, julia: viewport},
      };
      return fractal === 'J'
        ? {
            ...settings,
            fractal: 'julia' as const,
            realPart: Number(realPart),
            imaginaryPart: Number(imaginaryPart),
          }
        : settings;
    },
    formatOutput: (escapeTimes, {limit}) =>
      [
        'P2',
        `${escapeTimes[0].length} ${escapeTimes.length}`,
        limit,
        ...escapeTimes.map(row => row.join(' ')),
      ].join('\n'),
  },
});
