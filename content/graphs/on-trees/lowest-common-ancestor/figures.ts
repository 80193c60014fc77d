import {addLegend, drawArrayRows, drawTree, type CellTone} from '@kit';
import {
  SAMPLE_PARENTS,
  buildJumpTable,
  findLca,
  listChildren,
} from './algorithm';

const U = 13;
const V = 10;

const table = buildJumpTable(SAMPLE_PARENTS);
const states = [...findLca(table, U, V)];
const {answer} = states[states.length - 1];

function getTableTone(k: number, vertex: number): CellTone {
  if (k === 2) {
    return vertex === U && 'primary';
  }
  return k === 1 && [U, table.ancestors[1][U]].includes(vertex) && 'warning';
}

export const jumps = addLegend(
  drawTree<number>(0, {
    children: vertex => listChildren(SAMPLE_PARENTS, vertex),
    nodeSize: 28,
    levelGap: 18,
    noteWidth: 30,
    tones: vertex =>
      vertex === answer ? 'success' : [U, V].includes(vertex) && 'primary',
    notes: vertex => vertex === answer && {text: 'LCA', tone: 'success'},
    links: states
      .filter(({action}) => action !== 'reject')
      .flatMap(state =>
        state.jumps.map(jump => ({
          ...jump,
          label: state.jumpLength,
          tone: state.action === 'lift' ? 'primary' : 'accent',
          dashed: state.action === 'lift',
          bend: 32,
        })),
      ),
  }),
  [
    {tone: 'primary', symbol: 'arrow', dashed: true, label: 'wyrównywanie'},
    {tone: 'accent', symbol: 'arrow', label: 'wspólny skok'},
  ],
);

export const jumpTable = addLegend(
  drawArrayRows(
    table.ancestors.map((values, k) => ({
      values,
      label: `P[${k}]`,
      indexes: k === 0,
      tones: (vertex: number) => getTableTone(k, vertex),
    })),
    {rowGap: 6},
  ),
  [
    {tone: 'warning', label: 'dwa skoki o 2'},
    {tone: 'primary', label: 'jeden skok o 4'},
  ],
);
