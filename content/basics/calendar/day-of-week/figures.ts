import {
  drawArray,
  drawArrayRows,
  drawFlowchart,
  drawTable,
  stackVertically,
  type Drawing,
} from '@kit';

const MARCH = 3;
const MONTH_LABELS = 'III IV V VI VII VIII IX X XI XII I II'.split(' ');
const MONTH_LENGTHS = [31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 31, null];
const WEEKDAY_LABELS = ['sb', 'nd', 'pn', 'wt', 'śr', 'cz', 'pt'];

function getMonthShift(month: number): number {
  return Math.floor((13 * (month + 1)) / 5);
}

function drawMonths(): Drawing {
  const monthNumbers = MONTH_LABELS.map((_, index) => MARCH + index);
  return drawArrayRows([
    {label: 'm', values: monthNumbers, indexes: MONTH_LABELS},
    {
      label: 'dni',
      values: MONTH_LENGTHS,
      tones: index => MONTH_LENGTHS[index] === 31 && 'info',
    },
    {label: 'M', values: monthNumbers.map(getMonthShift), tone: 'primary'},
  ]);
}

/** `month` is in Zeller's numbering, from 3 to 14. */
function drawTrace(day: number, month: number, year: number): Drawing {
  const [quotientBy4, quotientBy100, quotientBy400] = [4, 100, 400].map(
    period => Math.floor(year / period),
  );
  const monthShift = getMonthShift(month);
  const yearShift = year + quotientBy4 - quotientBy100 + quotientBy400;
  const sum = day + monthShift + yearShift;
  const remainder = sum % 7;
  const yearTerms = `${year} + ${quotientBy4} − ${quotientBy100} + ${quotientBy400}`;
  return stackVertically([
    drawTable(
      [
        ['dzień d', '', day],
        ['miesiąc M', `(13 · ${month + 1}) div 5`, monthShift],
        ['rok R', yearTerms, yearShift],
        ['suma', `${Math.floor(sum / 7)} · 7 + ${remainder}`, sum],
      ],
      {
        headers: ['składnik', 'rachunek', 'wartość'],
        align: ['left', 'left', 'right'],
        tones: row => row === 3 && 'primary',
      },
    ),
    drawArray(WEEKDAY_LABELS, {
      tones: {[remainder]: 'success'},
      pointers: [
        {index: remainder, label: `h = ${remainder}`, tone: 'success'},
      ],
    }),
  ]);
}

export const months = drawMonths();

export const flowchart = drawFlowchart([
  {input: 'd, m, r'},
  {if: 'm ≤ 2', then: ['m ← m + 12\nr ← r − 1']},
  'M ← (13 · (m + 1)) div 5\nR ← r + r div 4\nR ← R − r div 100 + r div 400\nh ← (d + M + R) mod 7',
  {output: '((h + 5) mod 7) + 1'},
]);

export const trace = drawTrace(11, 11, 1918);
