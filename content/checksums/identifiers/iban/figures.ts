import {
  drawArrayRows,
  drawBeforeAfter,
  drawLabel,
  drawTextBox,
  overlay,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';

const IBAN = 'PL77999012370000000056781234';
const GROUP_LENGTH = 6;
const CHARACTER_WIDTH = 8;
const FIELD_PADDING = 14;

const countryCode = IBAN.slice(0, 2);
const checkDigits = IBAN.slice(2, 4);
const bankCode = IBAN.slice(4, 12);
const accountNumber = IBAN.slice(12);
const countryDigits = [...countryCode]
  .map(letter => parseInt(letter, 36))
  .join('');
const digits = bankCode + accountNumber + countryDigits + checkDigits;

interface Field {
  text: string;
  label: string;
  tone?: Tone;
}

interface Division {
  carry: number;
  group: string;
  remainder: number;
}

function* divideInGroups(): Generator<Division> {
  let carry = 0;
  for (let start = 0; start < digits.length; start += GROUP_LENGTH) {
    const group = digits.slice(start, start + GROUP_LENGTH);
    const remainder = Number(`${carry}${group}`) % 97;
    yield {carry, group, remainder};
    carry = remainder;
  }
}

function drawFields(fields: Field[]): Drawing {
  const boxes = fields.map(({text, label, tone}) => {
    const width = text.length * CHARACTER_WIDTH + FIELD_PADDING;
    const box = {x: 0, y: 0, width, height: 32};
    return overlay(
      drawTextBox(text, box, {tone, font: 'mono', size: 13}),
      drawLabel(label, box, 'bottom', {size: 12, tone}),
    );
  });
  return stackHorizontally(boxes, {gap: 3, align: 'origin'});
}

function drawRemainders(): Drawing {
  const divisions = [...divideInGroups()];
  return drawArrayRows(
    divisions.map(({carry, group, remainder}, row) => ({
      values: [carry, group, remainder],
      indexes: row === 0 && ['reszta', 'dopisane cyfry', 'mod 97'],
      tones: {
        0: row === 0 ? 'muted' : 'primary',
        2: row === divisions.length - 1 ? 'success' : 'primary',
      },
      gapsBefore: [2],
    })),
    {
      cellWidth: 88,
      cellHeight: 30,
      arrows: divisions
        .slice(1)
        .map((_, row) => ({from: [row, 2], to: [row + 1, 0], tone: 'primary'})),
    },
  );
}

const domesticFields: Field[] = [
  {text: bankCode, label: 'bank'},
  {text: accountNumber, label: 'rachunek klienta'},
];
const checkField: Field = {text: checkDigits, label: 'kontr.', tone: 'accent'};

export const rearrangement = drawBeforeAfter(
  drawFields([
    {text: countryCode, label: 'kraj', tone: 'info'},
    checkField,
    ...domesticFields,
  ]),
  drawFields([
    ...domesticFields,
    {text: countryDigits, label: 'kraj', tone: 'info'},
    checkField,
  ]),
  {direction: 'vertical', label: 'P → 25, L → 21'},
);

export const remainders = drawRemainders();
