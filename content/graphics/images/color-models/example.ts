import {
  defineExplorer,
  defineHiddenField,
  defineSliderField,
  formatDecimal,
  type InputOf,
} from '@player';
import {
  MODEL_NAMES,
  SAMPLE_RGB,
  createColor,
  type Color,
  type ModelName,
} from './algorithm';
import {drawColor} from './drawing';

function defineByteSlider(label: string, defaultValue: number) {
  return defineSliderField({label, default: defaultValue, min: 0, max: 255});
}

function definePercentSlider(label: string, defaultValue: number) {
  return defineSliderField({
    label,
    default: defaultValue,
    min: 0,
    max: 100,
    formatValue: value => `${value}%`,
  });
}

const fields = {
  model: defineHiddenField<ModelName>({default: 'RGB'}),
  red: defineByteSlider('Czerwony R', SAMPLE_RGB[0]),
  green: defineByteSlider('Zielony G', SAMPLE_RGB[1]),
  blue: defineByteSlider('Niebieski B', SAMPLE_RGB[2]),
  hue: defineSliderField({
    label: 'Odcień H',
    default: 30,
    min: 0,
    max: 360,
    formatValue: value => `${value}°`,
  }),
  saturation: definePercentSlider('Nasycenie S', 83),
  value: definePercentSlider('Wartość V', 94),
  cyan: definePercentSlider('Cyjan C', 0),
  magenta: definePercentSlider('Magenta M', 42),
  yellow: definePercentSlider('Żółty Y', 83),
  black: definePercentSlider('Czarny K', 6),
};

type Input = InputOf<typeof fields>;

function readSliders(input: Input): number[] {
  const {red, green, blue, cyan, magenta, yellow, black} = input;
  const componentsByModel = {
    RGB: [red, green, blue],
    HSV: [input.hue, input.saturation / 100, input.value / 100],
    CMYK: [cyan, magenta, yellow, black].map(percent => percent / 100),
  };
  return componentsByModel[input.model];
}

/** Returns the fields that select `model` and set its sliders to `components`. */
function createSliderInput(
  model: ModelName,
  components: readonly number[],
): Partial<Input> {
  if (model === 'RGB') {
    const [red, green, blue] = components;
    return {model, red, green, blue};
  }
  const percentages = components.map(component => Math.round(100 * component));
  if (model === 'HSV') {
    const [, saturation, value] = percentages;
    return {model, hue: Math.round(components[0]), saturation, value};
  }
  const [cyan, magenta, yellow, black] = percentages;
  return {model, cyan, magenta, yellow, black};
}

function describeColor({RGB: rgb, HSV: hsv}: Color): string {
  const max = Math.max(...rgb);
  const min = Math.min(...rgb);
  if (max === min) {
    return `Wszystkie składowe RGB są równe ${max}, więc Δ = 0. Barwa leży na skali szarości i odcień H nie ma na nią wpływu.`;
  }
  const [hue, saturation] = hsv;
  const describeChannel = (level: number) =>
    `${'RGB'[rgb.indexOf(level)]} = ${level}`;
  return `Największa składowa to ${describeChannel(max)}, a najmniejsza ${describeChannel(min)}. Odcień wynosi ${formatDecimal(hue, 0)}°, a nasycenie ${formatDecimal(100 * saturation, 0)}%.`;
}

function formatComponents(components: readonly number[]): string {
  return components.map(component => component.toFixed(3)).join(' ');
}

const isRgb = ({model}: Input) => model === 'RGB';
const isHsv = ({model}: Input) => model === 'HSV';
const isCmyk = ({model}: Input) => model === 'CMYK';

export default defineExplorer({
  title: 'Jedna barwa, trzy modele',
  fields,
  visibleWhen: {
    red: isRgb,
    green: isRgb,
    blue: isRgb,
    hue: isHsv,
    saturation: isHsv,
    value: isHsv,
    cyan: isCmyk,
    magenta: isCmyk,
    yellow: isCmyk,
    black: isCmyk,
  },
  presets: {
    'Niebieski przycisk': createSliderInput('HSV', [200, 0.75, 0.8]),
    'Dwa światła': createSliderInput('RGB', [255, 255, 0]),
    'Dwie farby': createSliderInput('CMYK', [1, 0, 1, 0]),
    Szarość: createSliderInput('RGB', [128, 128, 128]),
  },
  random: random => createSliderInput('RGB', random.integers(3, 0, 255)),
  run(input) {
    const color = createColor(input.model, readSliders(input));
    return {state: color, message: describeColor(color)};
  },
  draw: drawColor,
  hint: 'Wybierz model, którego suwakami chcesz zmieniać barwę.',
  actions: {
    RGB: (_, color) => createSliderInput('RGB', color.RGB),
    HSV: (_, color) => createSliderInput('HSV', color.HSV),
    CMYK: (_, color) => createSliderInput('CMYK', color.CMYK),
  },
  programs: {
    parseInput(text) {
      const [queryCount, modelName, ...components] = text.trim().split(/\s+/);
      const model = MODEL_NAMES.find(name => name === modelName);
      return queryCount === '1' && model
        ? createSliderInput(model, components.map(Number))
        : null;
    },
    formatOutput: (color, {model}) =>
      model === 'RGB'
        ? `HSV ${formatComponents(color.HSV)}\nCMYK ${formatComponents(color.CMYK)}`
        : `RGB ${color.RGB.join(' ')}`,
  },
});
