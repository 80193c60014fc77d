import {addTitle, stackVertically} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  readNumbers,
  type Steps,
} from '@player';
import {
  ANOMALY_PAGES,
  POLICIES,
  POLICY_NAMES,
  SAMPLE_FRAME_COUNT,
  SAMPLE_PAGES,
  countPageFaults,
  getHistory,
  isReferenceDone,
  replacePages,
  type Policy,
  type State,
} from './algorithm';
import {drawClock, drawHistory} from './drawing';

const LINES: Record<State['action'], number[]> = {
  hit: [2],
  fault: [2, 3],
  clearBit: [5],
  load: [6],
};
const EVICTION_LINES = [5, 6];

const VICTIM_RULES: Record<Policy, string> = {
  fifo: 'najdawniej sprowadzoną',
  lru: 'najdawniej używaną',
  opt: 'najdłużej niepotrzebną',
  clock: 'pierwszą z bitem 0',
};

function describeState(state: State, page: number, policy: Policy): string {
  const {action, frames, frame, victim} = state;
  if (frame === null) {
    return `Program odwołuje się do strony ${page}, której nie ma w żadnej ramce.`;
  }
  if (action === 'hit') {
    const bitNote = policy === 'clock' ? ' Jej bit ustawiamy na 1.' : '';
    return `Trafienie: strona ${page} jest już w pamięci.${bitNote}`;
  }
  if (action === 'clearBit') {
    return `Strona ${frames[frame]} miała bit 1, więc zostaje. Zerujemy go i przesuwamy wskazówkę.`;
  }
  return victim === null
    ? `Strona ${page} zajmuje wolną ramkę.`
    : `Usuwamy stronę ${victim}, ${VICTIM_RULES[policy]}. Jej ramkę zajmuje strona ${page}.`;
}

export default defineExample({
  title: 'Zastępowanie stron',
  fields: {
    policy: defineChoiceField({
      label: 'Reguła',
      default: 'lru',
      options: POLICY_NAMES,
    }),
    frameCount: defineIntegerField({
      label: 'Liczba ramek k',
      default: SAMPLE_FRAME_COUNT,
      min: 1,
      max: 5,
      random: false,
    }),
    pages: defineIntegerListField({
      label: 'Odwołania',
      default: SAMPLE_PAGES,
      min: 0,
      max: 9,
      maxLength: 20,
      random: random => random.integers(SAMPLE_PAGES.length, 1, 6),
    }),
  },
  presets: {
    'Anomalia: 3 ramki': {policy: 'fifo', frameCount: 3, pages: ANOMALY_PAGES},
    'Anomalia: 4 ramki': {policy: 'fifo', frameCount: 4, pages: ANOMALY_PAGES},
    Pętla: {frameCount: 3, pages: [1, 2, 3, 4, 1, 2, 3, 4, 1, 2, 3, 4]},
  },
  pseudocode: ({policy}) => [
    'dla t = 0, 1, …, n − 1 wykonuj',
    '  jeżeli s[t] nie ma w ramkach to',
    '    braki ← braki + 1',
    '    jeżeli nie ma wolnej ramki to',
    `      usuń ${VICTIM_RULES[policy]}`,
    '    sprowadź s[t] do wolnej ramki',
  ],
  *run({pages, frameCount, policy}): Steps<State> {
    for (const state of replacePages(pages, frameCount, policy)) {
      yield {
        state,
        line: state.victim === null ? LINES[state.action] : EVICTION_LINES,
        message: describeState(state, pages[state.time], policy),
        counters: {
          Braki: state.faultCount,
          Trafienia: state.time + 1 - state.faultCount,
        },
      };
    }
  },
  draw(state, {input: {pages, frameCount, policy}}) {
    const doneCount = isReferenceDone(state) ? state.time + 1 : state.time;
    const history = getHistory(pages, frameCount, policy).slice(0, doneCount);
    const table = addTitle(
      drawHistory(pages, frameCount, history, state.time),
      'odwołania i zawartość ramek',
    );
    return policy === 'clock'
      ? stackVertically([table, drawClock(state)])
      : table;
  },
  legend: {
    danger: 'brak strony',
    success: 'trafienie',
    warning: 'druga szansa (zegar)',
  },
  programs: {
    parseInput(text) {
      const [, frameCount, ...pages] = readNumbers(text);
      return {frameCount, pages};
    },
    formatOutput: (_, {pages, frameCount}) =>
      POLICIES.map(policy => countPageFaults(pages, frameCount, policy)).join(
        ' ',
      ),
  },
});
