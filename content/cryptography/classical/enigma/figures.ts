import {addLegend, drawArrayRows, drawGrid} from '@kit';
import {pressKeys, type Settings} from './algorithm';
import {drawCircuit, FORWARD_TONE, RETURN_TONE} from './drawing';

const SETTINGS: Settings = {
  rotorNumbers: [1, 2, 3],
  rings: 'AAA',
  positions: 'ADU',
  plugPairs: ['AG', 'MP', 'ST'],
};
const CRIB = 'WETTER';
/** With these settings, each wrong offset of `CRIB` has a conflict. */
const CRIB_SETTINGS: Settings = {
  ...SETTINGS,
  positions: 'AEO',
  plugPairs: ['AR', 'KP', 'NW'],
};

const presses = [...pressKeys(SETTINGS, 'ALARM')];

export const signalPath = addLegend(
  drawCircuit({...presses[0], rotorNumbers: SETTINGS.rotorNumbers}, 36),
  [
    {tone: FORWARD_TONE, symbol: 'arrow', label: 'od klawisza'},
    {tone: RETURN_TONE, symbol: 'arrow', dashed: true, label: 'do lampki'},
  ],
);

const positionRows = [
  SETTINGS.positions,
  ...presses.map(({positions}) => positions),
];

export const stepping = addLegend(
  drawGrid(positionRows, {
    font: 'mono',
    cellWidth: 68,
    cellHeight: 28,
    columnHeaders: ['lewy', 'środkowy', 'prawy'],
    rowHeaders: [
      'początek',
      ...presses.map(
        ({forwardPath, output}) => `${forwardPath[0]} → ${output}`,
      ),
    ],
    tones: (row, slot) =>
      row > 0 &&
      positionRows[row][slot] !== positionRows[row - 1][slot] &&
      'warning',
    regions: [{from: [2, 1], to: [3, 1], tone: 'accent', dashed: true}],
  }),
  [
    {tone: 'warning', label: 'wirnik się obrócił'},
    {tone: 'accent', symbol: 'line', dashed: true, label: 'podwójny krok'},
  ],
);

const ciphertext = [...pressKeys(CRIB_SETTINGS, `DAS${CRIB}`)].map(
  ({output}) => output,
);

export const crib = addLegend(
  drawArrayRows(
    [
      {label: 'depesza', values: ciphertext},
      ...Array.from(
        {length: ciphertext.length - CRIB.length + 1},
        (_, offset) => {
          const conflicts = [...CRIB].map(
            (letter, index) => letter === ciphertext[offset + index],
          );
          const isPossible = !conflicts.includes(true);
          return {
            label: isPossible ? 'możliwe' : 'odpada',
            values: CRIB,
            offset,
            tones: (index: number) =>
              isPossible ? 'success' : conflicts[index] && 'danger',
          };
        },
      ),
    ],
    {font: 'mono', cellHeight: 28},
  ),
  [{tone: 'danger', label: 'ta sama litera co w depeszy'}],
);
