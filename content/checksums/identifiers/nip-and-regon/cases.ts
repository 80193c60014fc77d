import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Verdict = 'NIP' | 'REGON' | 'NIE';
type Query = [text: string, expected: Verdict];

const DIGITS = '0123456789';

const random = createRandom(1);

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries.map(([text]) => text)]),
    expected: formatLines(queries.map(([, expected]) => expected)),
  };
}

function computeRemainder(payload: string, weights: string): number {
  const sum = [...weights].reduce(
    (total, weight, index) => total + Number(weight) * Number(payload[index]),
    0,
  );
  return sum % 11;
}

/** Lists all ten completions of `payload`, of which only `valid` is accepted. */
function listCompletions(
  payload: string,
  valid: string,
  verdict: Verdict,
): Query[] {
  return [...DIGITS].map(digit => [
    payload + digit,
    payload + digit === valid ? verdict : 'NIE',
  ]);
}

function createNipQueries(): Query[] {
  const payload = random.string(9, DIGITS);
  // Remainder 10 makes the number too long to equal any completion.
  const nip = `${payload}${computeRemainder(payload, '657234567')}`;
  return listCompletions(payload, nip, 'NIP');
}

function createRegonQueries(): Query[] {
  const payload = random.string(8, DIGITS);
  const regon = `${payload}${computeRemainder(payload, '89234567') % 10}`;
  const localPayload = regon + random.string(4, DIGITS);
  const localRegon = `${localPayload}${computeRemainder(localPayload, '2485097361248') % 10}`;
  return [
    ...listCompletions(payload, regon, 'REGON'),
    ...listCompletions(localPayload, localRegon, 'REGON'),
  ];
}

export default defineCases({
  input:
    'Liczba $q$, a po niej $q$ wierszy z numerami, każdy do 100 znaków. Spacje i kreski są pomijane.',
  output:
    'Dla każdego wiersza rodzaj poprawnego numeru, czyli `NIP` albo `REGON`, lub słowo `NIE`.',
  cases: [
    createCase('worked example', [
      ['314-159-26-59', 'NIP'],
      ['1234567890', 'NIE'],
      ['271828170', 'REGON'],
      ['27182817000011', 'REGON'],
    ]),
    createCase(
      'NIP with remainder 10',
      [...DIGITS].map(digit => [`123456789${digit}`, 'NIE']),
    ),
    createCase('local REGON with an error under the zero weight', [
      ['27189817000011', 'NIE'],
    ]),
    createCase('separators', [
      ['314-15-92-659', 'NIP'],
      [' 314 159 26 59 ', 'NIP'],
      ['271828170-00011', 'REGON'],
    ]),
    createCase(
      'malformed numbers',
      [
        '',
        '---',
        '31415926590',
        '123456789:',
        '123456789X',
        '27182817O',
        'PL3141592659',
        'spółka 3141592659',
        '0'.repeat(100),
      ].map(text => [text, 'NIE']),
    ),
    createCase(
      'random NIP completions',
      random.array(100, createNipQueries).flat(),
    ),
    createCase(
      'random REGON completions',
      random.array(100, createRegonQueries).flat(),
    ),
  ],
});
