import {formatLines} from '@cases';
import type {Drawing, Tone} from '@kit';
import {
  InputError,
  defineExample,
  defineOperationsField,
  defineTextField,
  type Steps,
} from '@player';
import {
  SAMPLE_WORDS,
  createNode,
  createOperations,
  findNode,
  listWordNodes,
  runOperation,
  type Operation,
  type TrieEvent,
  type TrieNode,
} from './algorithm';
import {drawTrie} from './drawing';

interface State {
  root: TrieNode;
  event?: TrieEvent;
  answers: string[];
}

const MAX_WORD_COUNT = 9;
const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const POLISH_LETTERS = ['ą', 'ć', 'ę', 'ł', 'ń', 'ó', 'ś', 'ź', 'ż'];
const RANDOM_WORDS =
  'kos kosa kot koza kura dom domek dym rak rama ramka rok'.split(' ');

const LINES: Record<TrieEvent['action'], number[]> = {
  skip: [],
  create: [2, 3],
  increment: [3],
  mark: [4],
  findBranch: [6],
  detach: [6],
  decrement: [7],
  unmark: [8],
  descend: [9],
  missingChild: [9],
  collect: [10],
  arrive: [10],
};

function listWords(node: TrieNode): string[] {
  return listWordNodes(node).map(({prefix}) => prefix);
}

function countNodes(node: TrieNode): number {
  return node.children.reduce((sum, child) => sum + countNodes(child), 1);
}

function describeResult(node: TrieNode, {type, word}: Operation): string {
  if (type === 'complete') {
    return `Podpowiedzi dla „${word}”: ${listWords(node).join(', ')}.`;
  }
  return node.isWord
    ? `Węzeł „${word}” ma znacznik końca, więc słowo jest w zbiorze.`
    : `Węzeł „${word}” nie ma znacznika końca. To tylko prefiks, a nie słowo.`;
}

function describeEvent(
  {action, node}: TrieEvent,
  operation: Operation,
): string {
  const {type, word} = operation;
  const {prefix, wordCount} = node;
  switch (action) {
    case 'skip':
      return type === 'insert'
        ? `Słowo „${word}” już jest w zbiorze, więc nie zmieniamy liczników.`
        : `Słowa „${word}” nie ma w zbiorze, więc niczego nie usuwamy.`;
    case 'create':
      return `Wstawiamy „${word}”. Brakuje węzła „${prefix}”, więc go tworzymy.`;
    case 'increment':
      return `Wstawiamy „${word}”. Węzeł „${prefix}” już istnieje, a jego licznik rośnie do ${wordCount}.`;
    case 'mark':
      return `Litery się skończyły. Oznaczamy węzeł „${word}” jako koniec słowa.`;
    case 'decrement':
      return `Usuwamy „${word}”. Licznik węzła „${prefix}” maleje do ${wordCount}.`;
    case 'findBranch':
      return `Węzeł „${prefix}” ma licznik 1, czyli służy tylko słowu „${word}”.`;
    case 'detach':
      return `Odcinamy gałąź i słowo „${word}” znika ze zbioru.`;
    case 'unmark':
      return `Kasujemy znacznik w węźle „${word}”. Sam węzeł zostaje, bo prowadzi do dłuższego słowa.`;
    case 'descend':
      return `Szukamy „${word}”. Litera „${prefix.slice(-1)}” prowadzi do węzła „${prefix}”.`;
    case 'missingChild':
      return `Brakuje dziecka dla litery „${word[prefix.length]}”, więc żadne słowo nie zaczyna się od „${word}”.`;
    case 'collect':
      return `W poddrzewie „${word}” trafiamy na koniec słowa „${prefix}”.`;
    case 'arrive':
      return describeResult(node, operation);
  }
}

function getOutputLines(root: TrieNode, {type, word}: Operation): string[] {
  const node = findNode(root, word);
  switch (type) {
    case 'contains':
      return [node?.isWord ? 'TAK' : 'NIE'];
    case 'complete':
      return [node ? [node.wordCount, ...listWords(node)].join(' ') : '0'];
    default:
      return [];
  }
}

function drawState({root, event}: State): Drawing {
  const currentPrefix = event?.node.prefix ?? '';
  function getTone({prefix, isWord}: TrieNode): Tone {
    if (event?.action === 'findBranch' && prefix.startsWith(currentPrefix)) {
      return 'danger';
    }
    if (prefix === currentPrefix) {
      return 'primary';
    }
    return isWord ? 'success' : 'neutral';
  }

  return drawTrie(root, {
    tones: getTone,
    edges: node => currentPrefix.startsWith(node.prefix) && 'primary',
    nodeSize: 24,
    levelGap: 11,
  });
}

function parseOperation(line: string): Operation {
  const [type, word] = line.split(' ');
  return {type: type as Operation['type'], word};
}

export default defineExample({
  title: 'Drzewo trie',
  fields: {
    history: defineOperationsField({
      parameters: {
        word: defineTextField({
          label: 'Słowo lub prefiks',
          default: 'kos',
          maxLength: 6,
          alphabet: LATIN_LETTERS + POLISH_LETTERS.join(''),
          samples: RANDOM_WORDS,
        }),
      },
      operations: {
        insert: {label: 'Wstaw', parameters: ['word']},
        remove: {label: 'Usuń', parameters: ['word']},
        contains: {label: 'Szukaj', parameters: ['word']},
        complete: {label: 'Dokończ', parameters: ['word']},
      },
      default: createOperations('insert', SAMPLE_WORDS),
    }),
  },
  presets: {
    'Jedna ścieżka': {
      history: createOperations('insert', ['parada', 'para', 'pa']),
    },
    'Wspólne końcówki': {
      history: createOperations('insert', ['bok', 'rok', 'sok', 'tok']),
    },
  },
  pseudocode: [
    'wstaw: dla każdej litery słowa',
    '  utwórz dziecko, jeśli go brak',
    '  zejdź do dziecka, zwiększ licznik',
    'postaw znacznik końca',
    'usuń: dla każdej litery słowa',
    '  licznik dziecka 1: odetnij, zakończ',
    '  zejdź do dziecka, zmniejsz licznik',
    'skasuj znacznik końca',
    'szukaj, dokończ: zejdź po literach',
    'sprawdź znacznik lub zbierz słowa',
  ],
  *run({history}): Steps<State> {
    const root = createNode('');
    const answers: string[] = [];
    yield {
      state: {root, answers},
      counters: {Słowa: 0, Węzły: 1},
      message: 'Zbiór jest pusty. Drzewo składa się z samego korzenia.',
    };
    for (const operation of history) {
      answers.push(...getOutputLines(root, operation));
      for (const event of runOperation(root, operation)) {
        if (root.wordCount > MAX_WORD_COUNT) {
          throw new InputError(
            `Rysunek mieści ${MAX_WORD_COUNT} słów. Usuń któreś, aby wstawić następne.`,
          );
        }
        yield {
          state: {root, event, answers},
          counters: {Słowa: root.wordCount, Węzły: countNodes(root)},
          line: LINES[event.action],
          message: describeEvent(event, operation),
        };
      }
    }
  },
  draw: drawState,
  centered: true,
  legend: {
    primary: 'bieżący węzeł',
    success: 'koniec słowa',
    danger: 'odcinana gałąź',
  },
  programs: {
    parseInput: text => ({
      history: text.trim().split('\n').slice(1).map(parseOperation),
    }),
    formatOutput: ({answers}) => formatLines(answers),
  },
});
