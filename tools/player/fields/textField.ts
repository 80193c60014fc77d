import {formatCount, quoteText} from '../model/formatting';
import {InputError} from '../model/InputError';
import {resolveOptions} from './baseField';
import {validateCount} from './limits';
import {normalizeMinus} from './numberParsing';
import type {FieldOptions, TypedField} from './types';

const MIN_RANGE_LENGTH = 4;

interface TextOptions extends FieldOptions<string> {
  /** Default: 1. */
  minLength?: number;
  maxLength: number;
  /** The allowed characters. Default: all. */
  alphabet?: string;
  /** Texts that the generator picks from, instead of random characters. */
  samples?: readonly string[];
}

/** Abbreviates consecutive letters and digits, as in `A–Z, spacja`. */
function describeAlphabet(alphabet: string): string {
  const ranges: string[][] = [];
  let previous = '';
  for (const character of alphabet) {
    const isConsecutive =
      /^[^\W_]{2}$/.test(previous + character) &&
      character.charCodeAt(0) === previous.charCodeAt(0) + 1;
    if (isConsecutive) {
      ranges[ranges.length - 1].push(character);
    } else {
      ranges.push([character === ' ' ? 'spacja' : character]);
    }
    previous = character;
  }
  return ranges
    .flatMap(range =>
      range.length < MIN_RANGE_LENGTH
        ? range
        : `${range[0]}–${range[range.length - 1]}`,
    )
    .join(' ');
}

function convertToAlphabet(
  character: string,
  alphabet: readonly string[],
): string {
  const variants = [
    character,
    character.toUpperCase(),
    character.toLowerCase(),
    normalizeMinus(character),
  ];
  // White space outside the alphabet is only grouping, as in a card number.
  return (
    variants.find(variant => alphabet.includes(variant)) ?? character.trim()
  );
}

export function defineTextField(options: TextOptions): TypedField<string> {
  const {minLength = 1, maxLength, alphabet, samples} = options;
  const alphabetHint = alphabet
    ? ` Dozwolone znaki: ${describeAlphabet(alphabet)}`
    : '';
  const quantity = minLength === maxLength ? 'Dokładnie' : 'Najwyżej';
  return {
    ...resolveOptions(options, {
      hint: `${quantity} ${formatCount(maxLength, 'znak', 'znaki', 'znaków')}.${alphabetHint}`,
      random: random =>
        samples
          ? random.pick(samples)
          : random.string(
              [...options.default].length,
              alphabet ?? options.default,
            ),
    }),
    kind: 'typed',
    inputMode: alphabet && /^\d+$/.test(alphabet) ? 'numeric' : 'text',
    boundaryValues: [
      options.default.slice(0, minLength),
      options.default.padEnd(maxLength, options.default),
    ],
    parse(text) {
      const composed = text.normalize('NFC').replace(/\s/g, ' ');
      return alphabet
        ? Array.from(composed, character =>
            convertToAlphabet(character, [...alphabet]),
          ).join('')
        : composed;
    },
    format: text => text,
    validate(text) {
      const characters = [...text];
      const invalid =
        alphabet && characters.find(character => !alphabet.includes(character));
      if (invalid) {
        throw new InputError(
          `Znak ${quoteText(invalid)} jest niedozwolony.${alphabetHint}`,
        );
      }
      validateCount(characters.length, minLength, maxLength, 'znaków');
    },
  };
}
