import {
  ORIGIN,
  drawText,
  inflateBox,
  overlay,
  getCenter,
  reserveSpace,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExplorer,
  defineSliderField,
  defineTextField,
  type InputOf,
} from '@player';
import {rewriteWord, traceTurtle, type Rules} from './algorithm';
import {drawSegments} from './drawSegments';
import {
  BINARY_TREE,
  DRAGON_CURVE,
  HILBERT_CURVE,
  KOCH_SNOWFLAKE,
  PLANT,
  type LSystem,
} from './systems';

const FRAME = {...ORIGIN, width: 300, height: 270};
const MAX_WORD_LENGTH = 30_000;
const PREVIEW_LENGTH = 26;
const WORD_OPTIONS = {
  alphabet: 'FXY+-[]',
  maxLength: 30,
  random: false,
} as const;
const WORD_FIELD_NAMES = ['axiom', 'ruleF', 'ruleX', 'ruleY'] as const;

/** A symbol without a rule gets the identity rule. */
function convertToInput({rules, ...settings}: LSystem) {
  return {
    ...settings,
    ruleF: rules.F ?? 'F',
    ruleX: rules.X ?? 'X',
    ruleY: rules.Y ?? 'Y',
  };
}

const defaults = convertToInput(PLANT);

const presets = {
  'Drzewo binarne': convertToInput(BINARY_TREE),
  Roślina: defaults,
  'Płatek Kocha': convertToInput(KOCH_SNOWFLAKE),
  'Smok Heighwaya': convertToInput(DRAGON_CURVE),
  'Krzywa Hilberta': convertToInput(HILBERT_CURVE),
};

const fields = {
  generationCount: defineSliderField({
    label: 'Liczba pokoleń',
    default: defaults.generationCount,
    min: 0,
    max: 12,
  }),
  angle: defineSliderField({
    label: 'Kąt skrętu',
    default: defaults.angle,
    min: 0,
    max: 120,
    formatValue: value => `${value}°`,
  }),
  axiom: defineTextField({
    ...WORD_OPTIONS,
    label: 'Aksjomat',
    default: defaults.axiom,
  }),
  ruleF: defineTextField({
    ...WORD_OPTIONS,
    label: 'Reguła dla F',
    default: defaults.ruleF,
  }),
  ruleX: defineTextField({
    ...WORD_OPTIONS,
    label: 'Reguła dla X',
    default: defaults.ruleX,
  }),
  ruleY: defineTextField({
    ...WORD_OPTIONS,
    label: 'Reguła dla Y',
    default: defaults.ruleY,
  }),
};

function hasBalancedBrackets(word: string): boolean {
  let depth = 0;
  for (const symbol of word) {
    if (symbol === '[') {
      depth++;
    } else if (symbol === ']') {
      depth--;
    }
    if (depth < 0) {
      return false;
    }
  }
  return depth === 0;
}

/** Stops at the last generation whose word fits MAX_WORD_LENGTH. */
function expandWithinLimit(input: InputOf<typeof fields>) {
  const rules = {F: input.ruleF, X: input.ruleX, Y: input.ruleY};
  let word = input.axiom;
  let generation = 0;
  while (generation < input.generationCount) {
    const nextWord = rewriteWord(word, rules);
    if (nextWord.length > MAX_WORD_LENGTH) {
      break;
    }
    word = nextWord;
    generation++;
  }
  return {word, generation};
}

function drawEmptyState(): Drawing {
  return drawText(
    'W napisie nie ma znaku F,\nwięc żółw niczego nie rysuje.',
    getCenter(FRAME),
    {tone: 'muted'},
  );
}

export default defineExplorer({
  title: 'L-systemy',
  fields,
  presets,
  run(input) {
    for (const name of WORD_FIELD_NAMES) {
      if (!hasBalancedBrackets(input[name])) {
        throw new InputError('Któryś nawias nie ma pary.', name);
      }
    }
    const {word, generation} = expandWithinLimit(input);
    const {segments} = traceTurtle(word, input.angle);
    const preview =
      word.length > PREVIEW_LENGTH ? `${word.slice(0, PREVIEW_LENGTH)}…` : word;
    return {
      state: {word, segments},
      message:
        generation < input.generationCount
          ? `Rysujemy pokolenie ${generation}, bo następne ma już ponad ${MAX_WORD_LENGTH / 1000} tysięcy znaków.`
          : `Pokolenie ${generation} to napis „${preview}”.`,
      counters: {Znaki: word.length, Odcinki: segments.length},
    };
  },
  draw: ({segments}) =>
    overlay(
      reserveSpace(inflateBox(FRAME, 2)),
      segments.length > 0 ? drawSegments(segments, FRAME) : drawEmptyState(),
    ),
  programs: {
    parseInput(text) {
      const [generationCount, angle, axiom, , ...ruleTokens] = text
        .trim()
        .split(/\s+/);
      const rules: Rules = {};
      for (let index = 0; index < ruleTokens.length; index += 2) {
        rules[ruleTokens[index]] = ruleTokens[index + 1];
      }
      return convertToInput({
        axiom,
        rules,
        angle: Number(angle),
        generationCount: Number(generationCount),
      });
    },
    formatOutput: ({word, segments}) =>
      [
        word,
        ...segments.map(segment =>
          segment.map(({x, y}) => `${x.toFixed(4)} ${y.toFixed(4)}`).join(' '),
        ),
      ].join('\n'),
  },
});
