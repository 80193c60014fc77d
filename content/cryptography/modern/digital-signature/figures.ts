import {
  connectBoxes,
  drawFlowchart,
  drawSteps,
  drawTable,
  drawText,
  drawTextBox,
  overlay,
  type Drawing,
  type Tone,
} from '@kit';

const KEY = {n: 1961n, e: 5n, d: 749n};
const SIGNED_AMOUNT = 100;
const FORGED_AMOUNT = 900;
const AMOUNT_LIMIT = 10000;
const BOX = {width: 130, height: 34};
const COLUMN_GAP = 44;
const RESULT_Y = 76;

function formatDocument(amount: number): string {
  return `Oddam ${amount} zł`;
}

function computeDigest(document: string): bigint {
  return Buffer.from(document).reduce(
    (digest, byte) => (256n * digest + BigInt(byte)) % KEY.n,
    1n,
  );
}

const signature = computeDigest(formatDocument(SIGNED_AMOUNT)) ** KEY.d % KEY.n;
const recoveredDigest = signature ** KEY.e % KEY.n;

function drawOperation(
  x: number,
  labels: {input: string; operation: string; result: string},
  resultTone: Tone,
): Drawing {
  const inputBox = {x, y: 0, ...BOX};
  const resultBox = {x, y: RESULT_Y, ...BOX};
  return overlay(
    drawTextBox(labels.input, inputBox),
    drawTextBox(labels.result, resultBox, {tone: resultTone}),
    connectBoxes(inputBox, resultBox),
    drawText(
      labels.operation,
      {x: x + BOX.width / 2 + 8, y: (BOX.height + RESULT_Y) / 2},
      {anchor: 'left'},
    ),
  );
}

function drawVerification(amount: number): Drawing {
  const document = formatDocument(amount);
  const digest = computeDigest(document);
  const isValid = digest === recoveredDigest;
  const tone = isValid ? 'success' : 'danger';
  return overlay(
    drawOperation(
      0,
      {input: `„${document}”`, operation: 'skrót', result: `h = ${digest}`},
      tone,
    ),
    drawOperation(
      BOX.width + COLUMN_GAP,
      {
        input: `podpis s = ${signature}`,
        operation: `s^{${KEY.e}} mod n`,
        result: `v = ${recoveredDigest}`,
      },
      tone,
    ),
    drawText(
      isValid ? '=' : '≠',
      {x: BOX.width + COLUMN_GAP / 2, y: RESULT_Y + BOX.height / 2},
      {size: 22, tone},
    ),
  );
}

function drawCollisions(): Drawing {
  const documents = Array.from({length: AMOUNT_LIMIT}, (_, amount) =>
    formatDocument(amount),
  ).filter(document => computeDigest(document) === recoveredDigest);
  const originalRow = documents.indexOf(formatDocument(SIGNED_AMOUNT));
  return drawTable(
    documents.map((document, row) => [
      document,
      computeDigest(document),
      row === originalRow ? 'Alicja' : 'fałszerz',
    ]),
    {
      headers: ['dokument', 'skrót', 'autor'],
      align: ['left', 'center', 'center'],
      tones: (row, column) =>
        column === 2 && (row === originalRow ? 'success' : 'danger'),
    },
  );
}

export const verification = drawFlowchart([
  {input: 'm, s, n, e'},
  {if: 's < 0 lub s ≥ n', then: [{return: 'fałsz'}]},
  'h ← H(m)\nv ← s^{e} mod n',
  {if: 'h ≠ v', then: [{return: 'fałsz'}]},
  {return: 'prawda'},
]);

export const comparison = drawSteps(
  [
    {
      label: 'Oryginał: podpis pasuje',
      drawing: drawVerification(SIGNED_AMOUNT),
    },
    {
      label: 'Przeróbka: podpis nie pasuje',
      drawing: drawVerification(FORGED_AMOUNT),
    },
  ],
  {columns: 1, numbered: false},
);

export const collisions = drawCollisions();
