import {
  ORIGIN,
  addLegend,
  addTitle,
  drawPlane,
  drawTable,
  formatCellValue,
  stackVertically,
  type Drawing,
  type Mark,
  type PlaneOptions,
  type Tone,
} from '@kit';
import {
  SAMPLE_POLYGON,
  formatEdgeName,
  formatTerm,
  traceShoelace,
} from './algorithm';
import {listLatticePoints} from './geometry';

const PLANE: PlaneOptions = {x: [0, 9], y: [0, 7], maxHeight: 230};

const steps = [...traceShoelace(SAMPLE_POLYGON)];
const {boundary, interior} = listLatticePoints(SAMPLE_POLYGON);

function drawTriangles(sign: number, title: string, tone: Tone): Drawing {
  const selectedSteps = steps.filter(({term}) => Math.sign(term) === sign);
  const areas = selectedSteps.map(({term}) => Math.abs(term) / 2);
  const totalArea = areas.reduce((sum, area) => sum + area);
  const expression = areas.map(area => formatCellValue(area)).join(' + ');
  return addTitle(
    drawPlane(PLANE, [
      {
        polygons: selectedSteps.map(({edge}) => [ORIGIN, ...edge]),
        tone,
        strokeWidth: 1,
      },
      {polygon: SAMPLE_POLYGON, fill: 'none'},
      ...selectedSteps.map(({edge}): Mark => ({
        vector: edge,
        tone,
        strokeWidth: 2.5,
      })),
      {points: SAMPLE_POLYGON, labels: steps.map(({index}) => `P_{${index}}`)},
    ]),
    `${title}: ${expression} = ${formatCellValue(totalArea)}`,
  );
}

export const terms = drawTable(
  steps.map(({index, edge, term, sum}) => [
    formatEdgeName(index, steps.length),
    formatTerm(edge),
    term,
    sum,
  ]),
  {
    headers: ['bok', 'rachunek', 'składnik', 'suma s'],
    tones: (row, column) =>
      row === steps.length - 1 && column === 3 && 'success',
  },
);

export const signedTriangles = stackVertically([
  drawTriangles(1, 'dodajemy', 'success'),
  drawTriangles(-1, 'odejmujemy', 'danger'),
]);

export const latticePoints = addLegend(
  drawPlane({...PLANE, maxHeight: 260}, [
    {polygon: SAMPLE_POLYGON},
    {points: boundary, tone: 'primary', hollow: true, radius: 5},
    {points: interior, tone: 'success', radius: 5},
  ]),
  [
    {label: `brzeg: ${boundary.length}`, tone: 'primary', symbol: 'circle'},
    {
      label: `wnętrze: ${interior.length}`,
      tone: 'success',
      symbol: 'circle',
      solid: true,
    },
  ],
);
