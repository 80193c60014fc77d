import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  type ArrayRow,
  type Drawing,
} from '@kit';
import {findNaiveMatches} from './algorithm';
import {getPatternTone} from './tones';

function drawAlignments(text: string, pattern: string): Drawing {
  const patternRows = [...findNaiveMatches([...text], [...pattern])]
    .filter(({action}) => action === 'mismatch' || action === 'report')
    .map((state): ArrayRow => ({
      label: `i = ${state.shift}`,
      values: pattern,
      offset: state.shift,
      tones: index => getPatternTone(state, index) || 'muted',
    }));
  return drawArrayRows(
    [{label: 'tekst', values: text, indexes: true}, ...patternRows],
    {cellHeight: 27, rowGap: 4},
  );
}

export const flowchart = drawFlowchart([
  {input: 't, n, p, m'},
  {
    for: 'i',
    from: 0,
    to: 'n − m',
    do: [
      'j ← 0',
      {while: 'j < m oraz\nt[i + j] = p[j]', do: ['j ← j + 1']},
      {if: 'j = m', then: [{output: 'i'}]},
    ],
  },
]);

export const trace = addLegend(drawAlignments('antananarywa', 'ana'), [
  {tone: 'primary', label: 'zgodny znak'},
  {tone: 'danger', label: 'różnica'},
  {tone: 'muted', label: 'bez porównania'},
  {tone: 'success', label: 'wystąpienie'},
]);

export const worstCase = addLegend(drawAlignments('aaaaaaaa', 'aaab'), [
  {tone: 'primary', label: 'zgodny znak'},
  {tone: 'danger', label: 'różnica'},
]);
