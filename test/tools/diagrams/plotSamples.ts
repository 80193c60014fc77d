import {drawBarChart, drawPlot} from '@kit';

export const growthRates = drawPlot(
  {
    x: {range: [1, 20], title: 'rozmiar danych n'},
    y: {range: [0, 100], title: 'liczba operacji'},
  },
  [
    {fn: Math.log2, label: 'log n'},
    {fn: n => n, label: 'n'},
    {fn: n => n * Math.log2(n), label: 'n log n'},
    {fn: n => n * n, label: 'n²'},
    {fn: n => 2 ** n, label: '2ⁿ'},
  ],
);

export const poles = drawPlot(
  {x: {range: [-3, 3]}, y: {range: [-2.5, 2.5]}, height: 140},
  [
    {fn: Math.tan, name: 'tg x'},
    {fn: x => 1 / x, name: '1 / x', dashed: true},
    {fn: Math.floor, name: 'podłoga'},
  ],
);

export const tangent = drawPlot({x: {range: [0.5, 2.5]}}, [
  {area: x => x * x - 2, range: [0.5, Math.SQRT2]},
  {fn: x => x * x - 2, label: 'f(x) = x² − 2'},
  {
    line: [
      [1.5, 0],
      [2, 2],
    ],
    tone: 'danger',
    label: 'styczna',
  },
  {
    segment: [
      [2, 0],
      [2, 2],
    ],
    dashed: true,
  },
  {
    points: [
      [2, 0],
      [1.5, 0],
    ],
    labels: ['x₀', 'x₁'],
    tone: 'danger',
  },
]);

export const convergence = drawPlot(
  {x: {title: 'krok'}, y: {log: true, title: 'błąd'}},
  [
    {
      polyline: [0.6, 0.09, 2e-3, 2e-6, 2e-12].map((error, step) => [
        step,
        error,
      ]),
      markers: true,
      label: 'Newton',
    },
    {
      polyline: Array.from({length: 9}, (_, step) => [step, 2 ** -step]),
      markers: true,
      label: 'bisekcja',
    },
    {horizontal: 1e-9, dashed: true, label: 'ε'},
  ],
);

export const histogram = drawPlot({height: 110}, [
  {bars: [1, 2, 3, 1, 5, 1, 1, 1, 9, 1], name: 'koszt operacji'},
  {
    steps: [
      [0, 1],
      [1, 2],
      [2, 4],
      [4, 8],
      [8, 16],
      [9, 16],
    ],
    name: 'pojemność',
  },
]);

export const columns = drawBarChart(
  [
    {label: 'FCFS', value: 12.5},
    {label: 'SJF', value: 7, tone: 'success'},
    {label: 'kwant równy cztery', value: 9.25},
    {label: 'różnica', value: -3},
  ],
  {title: 'średni czas oczekiwania', height: 100},
);

export const letterColumns = drawBarChart(
  [...'abcdefghijklmnopqrstuvwxyz'].map((label, index) => ({
    label,
    value: (index * 7) % 11,
  })),
  {format: value => `${value}%`, height: 90},
);

export const rows = drawBarChart(
  [
    {label: 'bąbelkowe', value: 499500},
    {label: 'przez wstawianie z wartownikiem', value: 250000},
    {label: 'przez scalanie', value: 8700, tone: 'success'},
  ],
  {horizontal: true, title: 'liczba porównań'},
);
