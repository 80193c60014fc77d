import {createHash} from 'node:crypto';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {ALPHABET, type Settings} from './algorithm';

const ROTOR_PERIOD = 16900;

const DEFAULT_SETTINGS: Settings = {
  rotorNumbers: [1, 2, 3],
  rings: 'AAA',
  positions: 'AAA',
  plugPairs: [],
};

function formatInput(
  {rotorNumbers, rings, positions, plugPairs}: Settings,
  text: string,
): string {
  return formatLines([
    rotorNumbers.join(' '),
    rings,
    positions,
    plugPairs.join(' '),
    text,
  ]);
}

function createCase(
  name: string,
  settings: Settings,
  text: string,
  result: string,
): TestCase {
  return {
    name,
    input: formatInput(settings, text),
    expected: formatLines([result]),
  };
}

/** Encrypts `length` random letters and compares the output's SHA-256 digest. */
function createDigestCase(
  name: string,
  settings: Settings,
  length: number,
  expectedDigest: string,
): TestCase {
  return {
    name,
    input: formatInput(settings, createRandom(1).string(length, ALPHABET)),
    check: ({output}) => {
      const digest = createHash('sha256').update(output).digest('hex');
      return digest === expectedDigest
        ? null
        : `the output's SHA-256 digest is ${digest}, expected ${expectedDigest}`;
    },
  };
}

export default defineCases({
  input:
    'Pięć wierszy: numery trzech wirników (1–5) od lewej, trzy litery pierścieni, trzy litery pozycji początkowych, pary łącznicy rozdzielone spacjami (pusty wiersz, gdy nie ma kabli) oraz tekst do $100\\,000$ liter bez odstępów. Wszystkie litery są wielkie, z zakresu A–Z.',
  output:
    'Litery zapalone przez Enigmę I z reflektorem B: szyfrogram dla tekstu jawnego, a tekst jawny dla szyfrogramu.',
  cases: [
    createCase(
      'worked example',
      {...DEFAULT_SETTINGS, positions: 'ADU', plugPairs: ['AG', 'MP', 'ST']},
      'ALARM',
      'MHTIZ',
    ),
    createCase(
      'published vector without plugs',
      DEFAULT_SETTINGS,
      'AAAAA',
      'BDZGO',
    ),
    createCase('empty text', DEFAULT_SETTINGS, '', ''),
    createCase(
      'published German message of 7 July 1941',
      {
        rotorNumbers: [2, 4, 5],
        rings: 'BUL',
        positions: 'BLA',
        plugPairs: 'AV BS CG DL FU HZ IN KM OW RX'.split(' '),
      },
      'EDPUDNRGYSZRCXNUYTPOMRMBOFKTBZREZKMLXLVEFGUEYSIOZVEQMIKUBPMM' +
        'YLKLTTDEISMDICAGYKUACTCDOMOHWXMUUIAUBSTSLRNBZSZWNRFXWFYSSXJZ' +
        'VIJHIDISHPRKLKAYUPADTXQSPINQMATLPIFSVKDASCTACDPBOPVHJK',
      'AUFKLXABTEILUNGXVONXKURTINOWAXKURTINOWAXNORDWESTLXSEBEZXSEBE' +
        'ZXUAFFLIEGERSTRASZERIQTUNGXDUBROWKIXDUBROWKIXOPOTSCHKAXOPOTS' +
        'CHKAXUMXEINSAQTDREINULLXUHRANGETRETENXANGRIFFXINFXRGTX',
    ),
    // The expected output comes from the Py-Enigma library.
    createCase(
      'middle and right rotors start at their notches',
      {
        rotorNumbers: [5, 3, 1],
        rings: 'ZMB',
        positions: 'ZVQ',
        plugPairs: 'AZ BY CX DW EV FU GT HS IR JQ'.split(' '),
      },
      ALPHABET,
      'MCXJOBJEZNDCQJCOUEOEZNYDDU',
    ),
    // The expected output comes from Py-Enigma, which accepts at most 10 plug
    // pairs. These 13 equal ROT13, so ROT13 was applied to its input and output.
    createDigestCase(
      'full rotor period with 13 plug pairs',
      {
        rotorNumbers: [3, 4, 2],
        rings: 'XZK',
        positions: 'YHC',
        plugPairs: 'AN BO CP DQ ER FS GT HU IV JW KX LY MZ'.split(' '),
      },
      ROTOR_PERIOD,
      'b27f7b98aaac232cbf693218965150f818a3a71419051343a2a61898d1c993b1',
    ),
  ],
});
