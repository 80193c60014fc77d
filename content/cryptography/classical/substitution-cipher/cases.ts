import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const UPPERCASE = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTERS = UPPERCASE + UPPERCASE.toLowerCase();

const random = createRandom(2);

/** Maps `source` to `target` in both letter cases, by linear search. */
function translateText(text: string, source: string, target: string): string {
  const from = source + source.toLowerCase();
  const to = target + target.toLowerCase();
  return Array.from(text, character =>
    from.includes(character) ? to[from.indexOf(character)] : character,
  ).join('');
}

function answerCommand(key: string, command: string): string {
  const [plain, cipher] = key.includes('-')
    ? [key, key.replace(/(\w)(\w)/g, '$2$1')]
    : [UPPERCASE, key];
  const text = command.slice(2);
  return command.startsWith('E')
    ? translateText(text, plain, cipher)
    : translateText(text, cipher, plain);
}

function createCase(
  name: string,
  key: string,
  commands: string[],
  answers = commands.map(command => answerCommand(key, command)),
): TestCase {
  return {
    name,
    input: formatLines([key, commands.length, ...commands]),
    expected: formatLines(answers),
  };
}

const alphabetCommands = [`E ${LETTERS}`, `D ${LETTERS}`];

export default defineCases({
  input:
    'Klucz zapisany wielkimi literami: co najmniej dwie rozłączne pary rozdzielone łącznikami albo cały alfabet szyfrowy, czyli 26 różnych liter. Pod nim liczba $q$ i $q$ wierszy `E tekst` (szyfruj) lub `D tekst` (odszyfruj). Tekst ma do $100\\,000$ bajtów w UTF-8.',
  output:
    'Dla każdego polecenia tekst po podstawieniu. Mała litera dostaje mały zamiennik, a znaki spoza alfabetu łacińskiego się nie zmieniają.',
  cases: [
    createCase(
      'worked example',
      'GA-DE-RY-PO-LU-KI',
      ['D MGOG OPE SIUDODM', 'E Namiot'],
      ['MAPA POD SKLEPEM', 'Ngmkpt'],
    ),
    createCase(
      'alphabet that differs from its inverse',
      'HARCEZBDFGIJKLMNOPQSTUVWXY',
      ['E MAPA POD SKLEPEM', 'D KHNH NMC QIJENEK'],
      ['KHNH NMC QIJENEK', 'MAPA POD SKLEPEM'],
    ),
    createCase('empty and one-letter texts', 'AZ-BY', [
      'E',
      'E z',
      'D ',
      'D B',
    ]),
    createCase('characters outside the alphabet', 'PO-LI-TY-KA-RE-NU', [
      'E Zbiórka o 7:30, weź łopatę!',
      'D   @[`{ czarno-biały',
    ]),
    createCase(
      'pair key of exactly 26 characters',
      'GA-DE-RY-PO-LU-KI-BZ-CW-MN',
      alphabetCommands,
    ),
    createCase(
      'all 13 pairs',
      'AZ-BY-CX-DW-EV-FU-GT-HS-IR-JQ-KP-LO-MN',
      alphabetCommands,
    ),
    createCase(
      'random alphabet and maximum text length',
      random.shuffle([...UPPERCASE]).join(''),
      [...alphabetCommands, `D ${random.string(100000, `${LETTERS} ,4`)}`],
    ),
  ],
});
