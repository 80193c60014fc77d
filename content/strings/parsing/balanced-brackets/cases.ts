import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(8);

/** Replaces adjacent pairs with spaces until only unmatched brackets remain. */
function erasePairs(text: string): string {
  let remaining = text.replace(/[^()[\]{}]/g, ' ');
  let previous;
  do {
    previous = remaining;
    remaining = previous.replace(/\( *\)|\[ *\]|\{ *\}/g, pair =>
      ' '.repeat(pair.length),
    );
  } while (remaining !== previous);
  return remaining.trimEnd();
}

function createCase(name: string, text: string): TestCase {
  const remaining = erasePairs(text);
  const closingIndex = remaining.search(/[)\]}]/);
  const errorIndex = closingIndex >= 0 ? closingIndex : remaining.length - 1;
  return {
    name,
    input: formatLines([text]),
    expected: formatLines(remaining === '' ? ['TAK'] : ['NIE', errorIndex]),
  };
}

function createBalancedText(pairCount: number): string {
  if (pairCount === 0) {
    return random.string(random.integer(0, 2), 'x0 <>"');
  }
  const [opening, closing] = random.pick(['()', '[]', '{}']);
  const innerCount = random.integer(0, pairCount - 1);
  const inner = createBalancedText(innerCount);
  const rest = createBalancedText(pairCount - 1 - innerCount);
  return opening + inner + closing + rest;
}

export default defineCases({
  input:
    'Jeden wiersz znaków ASCII, być może pusty. Znaki inne niż `()[]{}` są pomijane.',
  output:
    '`TAK` dla poprawnego nawiasowania. W przeciwnym razie `NIE`, a w drugim wierszu liczona od zera pozycja błędnego nawiasu.',
  cases: [
    {name: 'worked example', input: '{[()]()}\n', expected: 'TAK\n'},
    createCase('empty line', ''),
    createCase('crossing pairs after leading spaces', '  f(a[i)]'),
    createCase('closing bracket on an empty stack', '}{'),
    createCase('single opening bracket', '('),
    createCase('several unclosed brackets', '{ [ () x'),
    createCase('random balanced text', createBalancedText(2000)),
    {
      name: 'nesting depth of 60,000',
      input: formatLines(['([{'.repeat(20_000) + '}])'.repeat(20_000)]),
      expected: 'TAK\n',
    },
  ],
});
