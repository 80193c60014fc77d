import {formatLines} from '@cases';
import {drawArray, overlay, stackVertically, uniteBoxes} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineGridField,
  formatCount,
  readNumbers,
  type Steps,
} from '@player';
import {
  BLANK,
  OUTLINE,
  SAMPLE_IMAGE,
  START,
  findFillIndex,
  floodFill,
  type State,
} from './algorithm';
import {drawImage} from './drawing';

/** The only fill color of the test cases that the example can run. */
const FILL_COLOR = 'o';

interface ExampleState extends State {
  currentIndex?: number;
}

function describeDequeue(previous: State, current: State): string {
  const {x, y} = current.filled[previous.queueHead];
  const addedPixels = current.filled
    .slice(previous.filled.length)
    .map(pixel => `(${pixel.x}, ${pixel.y})`);
  const result =
    addedPixels.length === 0
      ? 'Żaden jego sąsiad nie ma starego koloru.'
      : `Malujemy i dodajemy do kolejki: ${addedPixels.join(', ')}.`;
  return `Pobieramy piksel nr ${current.queueHead}, czyli (${x}, ${y}). ${result}`;
}

export default defineExample({
  title: 'Wypełnianie obszaru',
  fields: {
    image: defineGridField({
      label: 'Obraz',
      default: SAMPLE_IMAGE,
      brushes: [
        {symbol: BLANK, label: 'Tło'},
        {symbol: OUTLINE, label: 'Kontur', solid: true},
        {symbol: START, label: 'Start', tone: 'primary', unique: true},
      ],
    }),
    connectivity: defineChoiceField({
      label: 'Sąsiedzi piksela',
      default: 'four',
      options: {four: 'Czterech', eight: 'Ośmiu'},
    }),
  },
  presets: {
    'Przeciek na ukos': {image: SAMPLE_IMAGE, connectivity: 'eight'},
    'Dziura w konturze': {
      image: ['..###..', '.#...#.', '#.S#...', '.#..#..', '..##...'],
      connectivity: 'four',
    },
    'Pusty obraz': {
      image: ['.......', '.......', '...S...', '.......', '.......'],
    },
  },
  pseudocode: [
    'kolor[S] ← nowy, dodaj S do Q',
    'dopóki Q nie jest pusta wykonuj',
    '  P ← pobierz z Q',
    '  L ← sąsiedzi P w obrębie obrazu',
    '  dla każdego N z L wykonuj',
    '    jeżeli kolor[N] = stary to',
    '      kolor[N] ← nowy, dodaj N do Q',
  ],
  *run({image, connectivity}): Steps<ExampleState> {
    const [initialState, ...states] = floodFill(image, connectivity);
    const [start] = initialState.filled;
    yield {
      state: initialState,
      line: 1,
      message: `Malujemy piksel startowy (${start.x}, ${start.y}) i dodajemy go do kolejki z numerem 1.`,
      counters: {Pomalowane: 1, Pobrane: 0},
    };
    let previous = initialState;
    for (const state of states) {
      const hasAddedPixels = state.filled.length > previous.filled.length;
      yield {
        state: {...state, currentIndex: previous.queueHead},
        line: hasAddedPixels ? [3, 4, 5, 6, 7] : [3, 4, 5, 6],
        message: describeDequeue(previous, state),
        counters: {Pomalowane: state.filled.length, Pobrane: state.queueHead},
      };
      previous = state;
    }
    yield {
      state: previous,
      line: 2,
      message: `Kolejka jest pusta. Wypełniony obszar ma ${formatCount(previous.filled.length, 'piksel', 'piksele', 'pikseli')}.`,
    };
  },
  draw(state, stage) {
    const {image} = stage.input;
    const {filled, queueHead, currentIndex} = state;
    const grid = drawImage(image, state, {
      cellSize: 42,
      currentIndex,
      isNumbered: true,
    });
    const cells = uniteBoxes([
      grid.getCellBox(0, 0),
      grid.getCellBox(image.length - 1, image[0].length - 1),
    ]);
    const queue = drawArray(
      filled.map((_, index) => index + 1).slice(queueHead),
      {
        label: 'Q',
        indexes: false,
        tone: 'warning',
        cellHeight: 28,
        maxWidth: 310,
      },
    );
    return stackVertically(
      [overlay(grid, stage.editGrid('image', cells)), queue],
      {align: 'origin'},
    );
  },
  legend: {primary: 'piksel P', warning: 'w kolejce', success: 'pobrane'},
  hint: 'Dotykaj pikseli, aby rysować lub ścierać kontur. Start (numer 1) możesz przeciągnąć.',
  programs: {
    parseInput(text) {
      const lines = text.trim().split('\n');
      const rows = lines.slice(1, -2);
      const [startLine, newColor] = lines.slice(-2);
      const [x, y] = readNumbers(startLine);
      if (newColor !== FILL_COLOR || rows[y][x] !== BLANK) {
        return null;
      }
      rows[y] = rows[y].slice(0, x) + START + rows[y].slice(x + 1);
      return {image: rows};
    },
    formatOutput(state, {image}) {
      const rows = image.map((row, y) =>
        [...row]
          .map((color, x) =>
            findFillIndex(state, x, y) === -1 ? color : FILL_COLOR,
          )
          .join(''),
      );
      return formatLines([state.filled.length, ...rows]);
    },
  },
});
