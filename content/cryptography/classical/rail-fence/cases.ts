import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

type Message = [rowCount: number, plaintext: string];

const random = createRandom(1);

/** Simulates the zigzag one character at a time, without using its period. */
function simulateZigzag(plaintext: string, rowCount: number): string {
  if (rowCount === 1) {
    return plaintext;
  }
  const rows: string[] = [];
  let row = 0;
  let direction = 1;
  for (const character of plaintext) {
    rows[row] = (rows[row] ?? '') + character;
    row += direction;
    if (row === 0 || row === rowCount - 1) {
      direction = -direction;
    }
  }
  return rows.join('');
}

/** Each message gives one encryption query and one decryption query. */
function createCase(name: string, messages: Message[]): TestCase {
  const queries: string[] = [];
  const answers: string[] = [];
  for (const [rowCount, plaintext] of messages) {
    const ciphertext = simulateZigzag(plaintext, rowCount);
    queries.push(`E ${rowCount} ${plaintext}`, `D ${rowCount} ${ciphertext}`);
    answers.push(ciphertext, plaintext);
  }
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(answers),
  };
}

export default defineCases({
  input:
    'Liczba $q$, a potem $q$ wierszy: polecenie `E` (szyfruj) albo `D` (odszyfruj), wysokość płotu $1 \\le k \\le 10^6$ oraz tekst. Tekst ma od 1 do $100\\,000$ znaków ASCII i nie zawiera odstępów.',
  output: 'Dla każdego polecenia wiersz z szyfrogramem albo tekstem jawnym.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([1, 'E 4 KLUCZPODDONICA']),
      expected: formatLines(['KOCLPDIAUZDNCO']),
    },
    {
      name: 'decryption of the worked example',
      input: formatLines([1, 'D 4 KOCLPDIAUZDNCO']),
      expected: formatLines(['KLUCZPODDONICA']),
    },
    createCase('no queries', []),
    createCase('keys that leave the text unchanged', [
      [1, 'A'],
      [2, 'A'],
      [1, 'ZBIORKA'],
      [7, 'ZBIORKA'],
      [1000000, 'ZBIORKA'],
    ]),
    createCase('digits, punctuation and lower case', [
      [2, '0'],
      [3, '0012300'],
      [5, 'Start:12.30,most!'],
    ]),
    createCase(
      'random short texts',
      random.array(150, (): Message => [
        random.integer(1, 10),
        random.string(random.integer(1, 30), ALPHABET),
      ]),
    ),
    createCase('maximum length', [[317, random.string(100000, ALPHABET)]]),
  ],
});
