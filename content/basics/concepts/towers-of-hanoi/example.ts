import {type Tone} from '@kit';
import {
  defineExample,
  defineIntegerField,
  formatCount,
  readNumbers,
  type Steps,
} from '@player';
import {
  applyMove,
  createPegs,
  solveHanoi,
  type Move,
  type Pegs,
} from './algorithm';
import {drawPegs} from './drawPegs';

interface State {
  pegs: Pegs;
  moves: Move[];
  movedDisk?: number;
  /** The number of disks that the starting call has to move. */
  pendingDiskCount?: number;
}

function getDiskTone(
  disk: number,
  {movedDisk, pendingDiskCount = 0}: State,
): Tone {
  if (disk === movedDisk) {
    return 'primary';
  }
  return disk <= pendingDiskCount ? 'warning' : 'neutral';
}

function formatDiskCount(diskCount: number): string {
  return formatCount(diskCount, 'krążek', 'krążki', 'krążków');
}

export default defineExample({
  title: 'Wieże Hanoi',
  fields: {
    diskCount: defineIntegerField({
      label: 'Liczba krążków',
      default: 3,
      min: 1,
      max: 7,
    }),
  },
  presets: {'Cztery krążki': {diskCount: 4}, 'Sześć krążków': {diskCount: 6}},
  pseudocode: [
    'funkcja hanoi(n, skąd, cel, przez)',
    '  jeżeli n > 0 to',
    '    hanoi(n − 1, skąd, przez, cel)',
    '    przełóż krążek n: skąd → cel',
    '    hanoi(n − 1, przez, cel, skąd)',
  ],
  *run({diskCount}): Steps<State> {
    let pegs = createPegs(diskCount);
    const moves: Move[] = [];
    yield {
      state: {pegs, moves, pendingDiskCount: diskCount},
      line: 1,
      message: `Mamy przenieść ${formatDiskCount(diskCount)} z A na C. Słupkiem pomocniczym jest B.`,
      counters: {Ruchy: 0},
    };
    for (const event of solveHanoi(diskCount, 'A', 'C', 'B')) {
      const {type, disk, source, target, auxiliary} = event;
      if (type === 'move') {
        pegs = applyMove(pegs, event);
        moves.push(event);
        yield {
          state: {pegs, moves, movedDisk: disk},
          line: 4,
          message: `Przekładamy krążek ${disk} z ${source} na ${target}.`,
          counters: {Ruchy: moves.length},
        };
        continue;
      }
      const pendingDiskCount = disk - 1;
      if (pendingDiskCount === 0) {
        continue;
      }
      const state = {pegs, moves, pendingDiskCount};
      const disks = formatDiskCount(pendingDiskCount);
      if (type === 'first-subcall') {
        yield {
          state,
          line: 3,
          message: `Zanim krążek ${disk} trafi na ${target}, trzeba odłożyć ${disks} z ${source} na ${auxiliary}.`,
        };
      } else {
        yield {
          state,
          line: 5,
          message: `Krążek ${disk} leży na ${target}. Teraz trzeba przenieść na niego ${disks} z ${auxiliary}.`,
        };
      }
    }
    yield {
      state: {pegs, moves},
      message: `Wieża stoi na C. Liczba ruchów to 2^{${diskCount}} − 1 = ${moves.length}.`,
    };
  },
  draw: state =>
    drawPegs(state.pegs, {
      width: 318,
      diskHeight: 24,
      getTone: disk => getDiskTone(disk, state),
    }),
  legend: {warning: 'do przeniesienia', primary: 'właśnie przełożony'},
  programs: {
    parseInput: text => ({diskCount: readNumbers(text)[0]}),
    formatOutput: ({moves}) =>
      [
        ...moves.map(({disk, source, target}) => `${disk} ${source} ${target}`),
        moves.length,
      ].join('\n'),
  },
});
