import {
  addTitle,
  drawArray,
  drawTextBox,
  stackHorizontally,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineOperationsField,
  type Steps,
} from '@player';
import {
  CONTENTION_SCHEDULE,
  VIOLATION_SCHEDULE,
  createInitialState,
  isExclusionViolated,
  isInSection,
  runSchedule,
  type Instruction,
  type State,
  type Transition,
  type Variant,
} from './algorithm';

const PROGRAMS: Record<Variant, Instruction[]> = {
  peterson: ['setFlag', 'setTurn', 'readFlag', 'readTurn', 'clearFlag'],
  swapped: ['setTurn', 'setFlag', 'readFlag', 'readTurn', 'clearFlag'],
};

const LOOP_HEADER = 'dopóki chce[j] oraz tura = j wykonuj';
const SOURCE_LINES: Record<Instruction, string> = {
  setFlag: 'chce[i] ← prawda',
  setTurn: 'tura ← j',
  readFlag: LOOP_HEADER,
  readTurn: LOOP_HEADER,
  clearFlag: 'chce[i] ← fałsz',
};

const INSTRUCTION_BOX = {x: 0, y: 0, width: 148, height: 26};

function getPseudocode(variant: Variant): string[] {
  const [firstWrite, secondWrite] = PROGRAMS[variant];
  return [
    SOURCE_LINES[firstWrite],
    SOURCE_LINES[secondWrite],
    LOOP_HEADER,
    '  nic',
    '// sekcja krytyczna',
    SOURCE_LINES.clearFlag,
  ];
}

function createHistory(schedule: number[]): {type: 'thread0' | 'thread1'}[] {
  return schedule.map(thread => ({type: thread === 0 ? 'thread0' : 'thread1'}));
}

function describeInstruction({thread, instruction, state}: Transition): string {
  const hasEntered = isInSection(state, thread);
  switch (instruction) {
    case 'setFlag':
      return 'podnosi swoją flagę';
    case 'setTurn':
      return `oddaje turę wątkowi ${state.turn}`;
    case 'readFlag':
      return hasEntered
        ? 'widzi opuszczoną flagę rywala i wchodzi do sekcji'
        : 'widzi podniesioną flagę rywala, więc musi sprawdzić turę';
    case 'readTurn':
      return `odczytuje turę ${state.turn} i ${hasEntered ? 'wchodzi do sekcji' : 'wraca na początek pętli'}`;
    case 'clearFlag':
      return 'wychodzi z sekcji i opuszcza flagę';
  }
}

function describeTransition(transition: Transition): string {
  const sentence = `Wątek ${transition.thread} ${describeInstruction(transition)}.`;
  return isExclusionViolated(transition.state)
    ? `${sentence} Błąd: są w niej teraz oba wątki.`
    : sentence;
}

function getThreadTone(state: State, thread: number): Tone {
  if (isExclusionViolated(state)) {
    return 'danger';
  }
  return isInSection(state, thread) ? 'success' : 'primary';
}

function drawThread(state: State, thread: number, variant: Variant): Drawing {
  const otherThread = 1 - thread;
  const labels: Record<Instruction, string> = {
    setFlag: `chce[${thread}] ← prawda`,
    setTurn: `tura ← ${otherThread}`,
    readFlag: `chce[${otherThread}]?`,
    readTurn: `tura = ${otherThread}?`,
    clearFlag: 'sekcja i wyjście',
  };
  const boxes = PROGRAMS[variant].map(instruction =>
    instruction === state.nextInstructions[thread]
      ? drawTextBox(`▶ ${labels[instruction]}`, INSTRUCTION_BOX, {
          tone: getThreadTone(state, thread),
        })
      : drawTextBox(labels[instruction], INSTRUCTION_BOX),
  );
  return addTitle(stackVertically(boxes, {gap: 3}), `wątek ${thread}`);
}

function drawSharedMemory({flags, turn}: State): Drawing {
  const [firstFlag, secondFlag] = flags.map(flag =>
    flag ? 'prawda' : 'fałsz',
  );
  return drawArray([firstFlag, turn, secondFlag], {
    indexes: ['chce[0]', 'tura', 'chce[1]'],
    cellWidth: 80,
    cellHeight: 30,
    tone: 'info',
  });
}

export default defineExample({
  title: 'Algorytm Petersona',
  fields: {
    variant: defineChoiceField({
      label: 'Pierwszy zapis',
      default: 'peterson',
      options: {peterson: 'Flaga (poprawnie)', swapped: 'Tura (błędnie)'},
    }),
    history: defineOperationsField({
      parameters: {},
      operations: {
        thread0: {label: 'Krok wątku 0'},
        thread1: {label: 'Krok wątku 1'},
      },
      default: createHistory(CONTENTION_SCHEDULE),
      maxLength: 100,
      random: random => createHistory(random.integers(16, 0, 1)),
    }),
  },
  presets: {
    'Od początku': {history: []},
    'Spór o wejście': {
      variant: 'peterson',
      history: createHistory(CONTENTION_SCHEDULE),
    },
    'Zamienione zapisy': {
      variant: 'swapped',
      history: createHistory(VIOLATION_SCHEDULE),
    },
  },
  pseudocode: ({variant}) => getPseudocode(variant),
  *run({variant, history}): Steps<State> {
    const schedule = history.map(({type}) => (type === 'thread0' ? 0 : 1));
    const entryCounts = [0, 0];
    function getCounters(): Record<string, number> {
      return {
        'Wejścia wątku 0': entryCounts[0],
        'Wejścia wątku 1': entryCounts[1],
      };
    }

    yield {
      state: createInitialState(variant),
      message:
        'Obie flagi są opuszczone. Wybieraj, który wątek robi krok, i spróbuj wprowadzić oba do sekcji.',
      counters: getCounters(),
    };
    for (const transition of runSchedule(schedule, variant)) {
      const {thread, instruction, state} = transition;
      if (isInSection(state, thread)) {
        entryCounts[thread]++;
      }
      yield {
        state,
        line: getPseudocode(variant).indexOf(SOURCE_LINES[instruction]) + 1,
        message: describeTransition(transition),
        counters: getCounters(),
      };
    }
  },
  draw: (state, {input: {variant}}) =>
    stackVertically([
      drawSharedMemory(state),
      stackHorizontally(
        [0, 1].map(thread => drawThread(state, thread, variant)),
      ),
    ]),
  legend: {
    primary: 'następny krok',
    success: 'w sekcji',
    danger: 'oba w sekcji',
  },
});
