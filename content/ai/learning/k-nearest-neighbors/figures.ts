import {createRandom} from '@cases';
import {
  addCaption,
  addLegend,
  drawPlane,
  drawSteps,
  drawTable,
  getDistance,
  type Drawing,
  type Tone,
} from '@kit';
import {
  classifyByNeighbors,
  computeSquaredDistance,
  sortByDistance,
  type Sample,
} from './algorithm';

const CUSTOMERS = [
  {name: 'A', x: 164, y: 60, label: 'S'},
  {name: 'B', x: 168, y: 66, label: 'S'},
  {name: 'C', x: 171, y: 61, label: 'S'},
  {name: 'D', x: 172, y: 73, label: 'M'},
  {name: 'E', x: 176, y: 69, label: 'M'},
  {name: 'F', x: 182, y: 70, label: 'M'},
  {name: 'G', x: 179, y: 76, label: 'L'},
  {name: 'H', x: 184, y: 80, label: 'L'},
  {name: 'I', x: 188, y: 75, label: 'L'},
];
const QUERY = {x: 177, y: 74};
const NEIGHBOR_COUNT = 3;
const SIZE_TONES: Record<string, Tone> = {S: 'info', M: 'primary', L: 'danger'};

const GRID_SIZE = 40;
const DISC_CENTER = {x: 20, y: 20};
const DISC_RADIUS = 14;

const sortedCustomers = sortByDistance(CUSTOMERS, QUERY);

/** Every fifth sample gets the wrong label. */
function createNoisySamples(count: number): Sample[] {
  const random = createRandom(2);
  return random.array(count, index => {
    const point = {x: random.real(0, GRID_SIZE), y: random.real(0, GRID_SIZE)};
    const isInside = getDistance(point, DISC_CENTER) < DISC_RADIUS;
    const isFlipped = index % 5 === 0;
    return {...point, label: isInside !== isFlipped ? 'inside' : 'outside'};
  });
}

function drawRegions(samples: Sample[], k: number): Drawing {
  const cells = Array.from({length: GRID_SIZE ** 2}, (_, index) => ({
    x: (index % GRID_SIZE) + 0.5,
    y: Math.floor(index / GRID_SIZE) + 0.5,
  })).filter(cell => classifyByNeighbors(samples, k, cell) === 'inside');
  return drawPlane(
    {
      x: [0, GRID_SIZE],
      y: [0, GRID_SIZE],
      grid: false,
      axes: false,
      maxWidth: 153,
      margin: 4,
    },
    [
      {cells, fill: 'primary', fillOpacity: 0.25, stroke: 'none'},
      {
        rect: [
          [0, 0],
          [GRID_SIZE, GRID_SIZE],
        ],
        fill: 'none',
        stroke: 'grid',
      },
      {circle: DISC_CENTER, radius: DISC_RADIUS, dashed: true},
      {
        points: samples.filter(({label}) => label === 'inside'),
        tone: 'primary',
        radius: 2.2,
      },
      {
        points: samples.filter(({label}) => label === 'outside'),
        hollow: true,
        radius: 1.8,
        strokeWidth: 1,
      },
    ],
  );
}

export const ranking = drawTable(
  sortedCustomers.map(customer => [
    customer.name,
    customer.x,
    customer.y,
    customer.label,
    computeSquaredDistance(customer, QUERY),
  ]),
  {
    headers: ['osoba', 'wzrost', 'masa', 'rozmiar', 'odległość²'],
    align: ['center', 'right', 'right', 'center', 'right'],
    tones: row => row < NEIGHBOR_COUNT && 'warning',
  },
);

export const neighborhood = addCaption(
  drawPlane({x: [160, 192], y: [58, 82]}, [
    {
      circle: QUERY,
      radius: getDistance(QUERY, sortedCustomers[NEIGHBOR_COUNT - 1]),
      filled: true,
      tone: 'warning',
    },
    ...CUSTOMERS.map(customer => ({
      point: customer,
      label: `${customer.name}: ${customer.label}`,
      tone: SIZE_TONES[customer.label],
    })),
    {point: QUERY, label: 'klient', hollow: true, labelSide: 'bottom'},
  ]),
  'poziomo wzrost w cm, pionowo masa w kg',
);

const noisySamples = createNoisySamples(150);

export const regions = addLegend(
  drawSteps(
    [1, 11].map(k => ({
      label: `k = ${k}`,
      drawing: drawRegions(noisySamples, k),
    })),
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'primary', label: '„w kole”', symbol: 'circle', solid: true},
    {tone: 'neutral', label: '„poza kołem”', symbol: 'circle'},
    {tone: 'neutral', label: 'prawdziwa granica', symbol: 'line', dashed: true},
  ],
);
