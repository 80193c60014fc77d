import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

type Message = [key: string, plaintext: string];

const random = createRandom(1);

/** Builds the table and scans the key once for each letter, without sorting. */
function encryptWithTable(plaintext: string, key: string): string {
  const columns = [...key].map(header => ({header, text: ''}));
  [...plaintext].forEach((character, index) => {
    columns[index % key.length].text += character;
  });
  return [...ALPHABET]
    .flatMap(letter => columns.filter(({header}) => header === letter))
    .map(({text}) => text)
    .join('');
}

/** Each message gives one encryption query and one decryption query. */
function createCase(name: string, messages: Message[]): TestCase {
  const queries: string[] = [];
  const answers: string[] = [];
  for (const [key, plaintext] of messages) {
    const ciphertext = encryptWithTable(plaintext, key);
    queries.push(`E ${key} ${plaintext}`, `D ${key} ${ciphertext}`);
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
    'Liczba $q$, a potem $q$ wierszy: polecenie `E` (szyfruj) albo `D` (odszyfruj), hasło (od 1 do 1000 wielkich liter A–Z) oraz tekst bez odstępów (od 1 do $100\\,000$ znaków ASCII).',
  output:
    'Dla każdego polecenia wiersz z szyfrogramem albo tekstem jawnym. Tabela nie jest dopełniana, więc wynik ma długość tekstu.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([
        2,
        'E SOSNA SPOTKANIEPRZYMOLO',
        'D SOSNA KPOTEMPNZOSARLOIY',
      ]),
      expected: formatLines(['KPOTEMPNZOSARLOIY', 'SPOTKANIEPRZYMOLO']),
    },
    createCase('no queries', []),
    createCase('one row or one column', [
      ['K', '0'],
      ['K', 'Molo,19:30'],
      ['ZEGAR', 'BURZA'],
      ['LATARNIA', 'NOC'],
    ]),
    createCase(
      'every length of the last row',
      [10, 11, 12, 13, 14].map((length): Message => [
        'ZEGAR',
        ALPHABET.slice(0, length),
      ]),
    ),
    createCase('repeated key letters', [
      ['AAAA', ALPHABET],
      [random.string(100, 'AB'), random.string(357, ALPHABET)],
    ]),
    createCase(
      'random short texts',
      random.array(100, (): Message => [
        random.string(random.integer(1, 12), ALPHABET),
        random.string(random.integer(1, 40), ALPHABET),
      ]),
    ),
    createCase('maximum lengths', [
      [random.string(1000, ALPHABET), random.string(100000, ALPHABET)],
    ]),
  ],
});
