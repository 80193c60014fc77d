import {
  drawFlowchart,
  drawGrid,
  drawLabel,
  drawPlot,
  overlay,
  type Drawing,
  type Tone,
} from '@kit';

const EXAMPLE_YEAR = 2028;
const CYCLE_LENGTH = 19;
const EQUINOX_DAY = 21;
const MARCH_LENGTH = 31;
const WEEKDAY_LABELS = ['pn', 'wt', 'śr', 'cz', 'pt', 'sb', 'nd'];

interface Offsets {
  fullMoonOffset: number;
  sundayOffset: number;
}

function getOffsets(year: number): Offsets {
  const century = Math.floor(year / 100);
  const solarCorrection = century - Math.floor(century / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const moonShift = (15 + solarCorrection - lunarCorrection) % 30;
  const weekShift = (4 + solarCorrection) % 7;
  const cycleYear = year % CYCLE_LENGTH;
  let fullMoonOffset = (19 * cycleYear + moonShift) % 30;
  if (fullMoonOffset === 29 || (fullMoonOffset === 28 && cycleYear > 10)) {
    fullMoonOffset--;
  }
  const yearShift = 2 * (year % 4) + 4 * (year % 7);
  const sundayOffset = (yearShift + 6 * fullMoonOffset + weekShift) % 7;
  return {fullMoonOffset, sundayOffset};
}

function drawCycle(year: number): Drawing {
  const firstYear = year - (year % CYCLE_LENGTH);
  const points = Array.from({length: CYCLE_LENGTH}, (_, index) => ({
    x: firstYear + index,
    y: getOffsets(firstYear + index).fullMoonOffset,
  }));
  return drawPlot(
    {
      x: {
        range: [firstYear - 1, firstYear + CYCLE_LENGTH],
        ticks: [0, 6, 12, 18].map(offset => firstYear + offset),
        format: String,
        title: 'rok',
      },
      y: {range: [-4, 33], ticks: [0, 10, 20, 30], title: 'dni po 21 marca'},
    },
    [
      {polyline: points, tone: 'muted'},
      {points, labels: points.map(({y}) => String(y)), tone: 'primary'},
    ],
  );
}

/** Days are numbered from March 1, so 32 is April 1. */
function drawCalendar(year: number): Drawing {
  const {fullMoonOffset, sundayOffset} = getOffsets(year);
  const fullMoonDay = EQUINOX_DAY + fullMoonOffset;
  const easterDay = fullMoonDay + 1 + sundayOffset;
  const weekCount = Math.ceil((easterDay - EQUINOX_DAY + 1) / 7);
  const firstDay = easterDay - 7 * weekCount + 1;
  const weeks = Array.from({length: weekCount}, (_, row) =>
    WEEKDAY_LABELS.map((_label, column) => firstDay + 7 * row + column),
  );
  const toneByDay: Record<number, Tone> = {
    [EQUINOX_DAY]: 'primary',
    [fullMoonDay]: 'accent',
    [easterDay]: 'success',
  };
  const grid = drawGrid(
    weeks.map(week =>
      week.map(day => (day > MARCH_LENGTH ? day - MARCH_LENGTH : day)),
    ),
    {
      columnHeaders: WEEKDAY_LABELS,
      columnTitle: `marzec i kwiecień ${year}`,
      tones: (row, column) => toneByDay[weeks[row][column]],
    },
  );

  function drawDayLabel(text: string, day: number): Drawing {
    const index = day - firstDay;
    const box = grid.getCellBox(Math.floor(index / 7), index % 7);
    return drawLabel(text, box, 'bottom', {tone: toneByDay[day]});
  }

  return overlay(
    grid,
    drawDayLabel('pełnia', fullMoonDay),
    drawDayLabel('Wielkanoc', easterDay),
  );
}

export const cycle = drawCycle(EXAMPLE_YEAR);

export const flowchart = drawFlowchart([
  {input: 'r'},
  {call: 'oblicz M i N'},
  'a ← r mod 19\nd ← (19a + M) mod 30',
  {if: 'd = 29 lub\n(d = 28 oraz a > 10)', then: ['d ← d − 1']},
  'b ← r mod 4\nc ← r mod 7\ne ← (2b + 4c + 6d + N) mod 7\nn ← 22 + d + e',
  {
    if: 'n ≤ 31',
    then: [{output: 'n,\n„marca”'}],
    else: [{output: 'n − 31,\n„kwietnia”'}],
  },
]);

export const calendar = drawCalendar(EXAMPLE_YEAR);
