import {drawBarChart, drawFlowchart, drawPlot, type Drawing} from '@kit';

const TROPICAL_YEAR_DAYS = 365.2422;
const FIRST_YEAR = 1600;
const LAST_YEAR = 2400;

function isJulianLeapYear(year: number): boolean {
  return year % 4 === 0;
}

function isGregorianLeapYear(year: number): boolean {
  return (year % 4 === 0 && year % 100 !== 0) || year % 400 === 0;
}

/** Samples the accumulated error, in days, at the end of every fourth year. */
function measureDrift(
  isLeapYear: (year: number) => boolean,
): [number, number][] {
  const points: [number, number][] = [[FIRST_YEAR, 0]];
  let errorDays = 0;
  for (let year = FIRST_YEAR + 1; year <= LAST_YEAR; year++) {
    errorDays += (isLeapYear(year) ? 366 : 365) - TROPICAL_YEAR_DAYS;
    if (year % 4 === 0) {
      points.push([year, errorDays]);
    }
  }
  return points;
}

function drawDaysByYear(start: Date, end: Date): Drawing {
  const dayCounts = new Map<number, number>();
  const date = new Date(start);
  while (date < end) {
    date.setUTCDate(date.getUTCDate() + 1);
    const year = date.getUTCFullYear();
    dayCounts.set(year, (dayCounts.get(year) ?? 0) + 1);
  }
  return drawBarChart(
    [...dayCounts].map(([year, value]) =>
      isGregorianLeapYear(year)
        ? {label: `przestępny ${year}`, value, tone: 'accent'}
        : {label: String(year), value, tone: 'neutral'},
    ),
    {horizontal: true, title: 'dni pożyczki'},
  );
}

export const flowchart = drawFlowchart([
  {input: 'r'},
  {
    if: 'r mod 400 = 0',
    then: [{output: 'prawda'}],
    else: [
      {
        if: 'r mod 100 = 0',
        then: [{output: 'fałsz'}],
        else: [
          {
            if: 'r mod 4 = 0',
            then: [{output: 'prawda'}],
            else: [{output: 'fałsz'}],
          },
        ],
      },
    ],
  },
]);

export const drift = drawPlot(
  {
    x: {range: [FIRST_YEAR, LAST_YEAR], title: 'rok', format: String},
    y: {range: [-1, 7], title: 'błąd w dniach'},
  },
  [
    {
      polyline: measureDrift(isJulianLeapYear),
      tone: 'danger',
      label: 'juliański',
    },
    {
      polyline: measureDrift(isGregorianLeapYear),
      tone: 'success',
      label: 'gregoriański',
    },
  ],
);

export const daysByYear = drawDaysByYear(
  new Date('2023-11-20'),
  new Date('2028-03-05'),
);
