import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type SignedDocument = [document: string, signature: bigint];

interface Key {
  n: bigint;
  e: bigint;
  d: bigint;
}

const SMALL_KEY: Key = {n: 37n * 53n, e: 5n, d: 749n};
/** A small `d` lets the reference compute the full power before reducing. */
const LARGE_KEY: Key = {n: 54767n * 54773n, e: 176449609n, d: 17n};
const ORIGINAL = 'Oddam 100 zł';
const random = createRandom(1);

/** Reads the byte 1 and the document's bytes as one big-endian integer. */
function computeDigest(document: string, n: bigint): bigint {
  return BigInt(`0x01${Buffer.from(document).toString('hex')}`) % n;
}

function signDocument(document: string, {n, d}: Key): bigint {
  return computeDigest(document, n) ** d % n;
}

/** Verifies by signing again, since each digest has exactly one signature. */
function createCase(
  name: string,
  key: Key,
  document: string,
  received: SignedDocument[],
): TestCase {
  const verdicts = received.map(([text, signature]) =>
    signDocument(text, key) === signature ? 'TAK' : 'NIE',
  );
  return {
    name,
    input: formatLines([
      [key.n, key.e, key.d],
      document,
      received.length,
      ...received.flat(),
    ]),
    expected: formatLines([
      [computeDigest(document, key.n), signDocument(document, key)],
      ...verdicts,
    ]),
  };
}

function createRandomSignedDocument(): SignedDocument {
  const document = random.string(random.integer(1, 60), 'aąbcćdeęłóż 0123');
  const isModified = random.boolean(0.5);
  return [
    isModified ? `${document}0` : document,
    signDocument(document, LARGE_KEY),
  ];
}

export default defineCases({
  input:
    'W pierwszym wierszu moduł RSA $n \\le 3 \\cdot 10^9$ oraz wykładniki $e$ i $d$, w drugim dokument do podpisania, w trzecim liczba weryfikacji. Każda weryfikacja zajmuje dwa wiersze: dokument i podpis. Dokument ma do 1000 bajtów w UTF-8.',
  output:
    'Skrót i podpis pierwszego dokumentu, a potem wynik każdej weryfikacji: `TAK` albo `NIE`.',
  cases: [
    createCase('worked example', SMALL_KEY, ORIGINAL, [
      [ORIGINAL, 1387n],
      ['Oddam 900 zł', 1387n],
    ]),
    createCase('digest collision', SMALL_KEY, 'Oddam 6813 zł', [
      ['Oddam 6813 zł', 1387n],
    ]),
    createCase('modified and out-of-range signatures', SMALL_KEY, ORIGINAL, [
      [ORIGINAL, 1388n],
      [ORIGINAL, 0n],
      [ORIGINAL, 1387n + SMALL_KEY.n],
      [ORIGINAL, 1387n - SMALL_KEY.n],
    ]),
    createCase('empty document and surrounding spaces', SMALL_KEY, '', [
      ['', 1n],
      [` ${ORIGINAL}`, 1387n],
      [`${ORIGINAL} `, 1387n],
      [' 0 ', signDocument(' 0 ', SMALL_KEY)],
    ]),
    createCase('longest document', LARGE_KEY, 'żółć'.repeat(125), []),
    createCase(
      'modulus near the limit',
      LARGE_KEY,
      ORIGINAL,
      random.array(300, createRandomSignedDocument),
    ),
  ],
});
