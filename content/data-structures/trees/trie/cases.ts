import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [type: string, word: string];

const random = createRandom(9);

/** A `Set` of whole words, filtered with `startsWith`, is the reference. */
function createCase(name: string, commands: Command[]): TestCase {
  const words = new Set<string>();
  const answers: string[] = [];
  for (const [type, word] of commands) {
    if (type === 'insert') {
      words.add(word);
    } else if (type === 'remove') {
      words.delete(word);
    } else if (type === 'contains') {
      answers.push(words.has(word) ? 'TAK' : 'NIE');
    } else {
      const matches = [...words].filter(other => other.startsWith(word));
      answers.push([matches.length, ...matches.sort()].join(' '));
    }
  }
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines(answers),
  };
}

function createRandomCommands(
  commandCount: number,
  createWord: () => string,
): Command[] {
  const types = ['insert', 'insert', 'remove', 'contains', 'complete'];
  return random.array(commandCount, () => [random.pick(types), createWord()]);
}

const longWord = random.string(2000);

export default defineCases({
  input:
    'Liczba poleceń $q$, a potem $q$ wierszy: `insert s` (wstaw), `remove s` (usuń), `contains s` (sprawdź) albo `complete s` (podpowiedz). Napis $s$ ma od 1 do 2000 małych liter od `a` do `z`.',
  output:
    'Dla `contains` wiersz `TAK` albo `NIE`. Dla `complete` wiersz z liczbą słów o prefiksie $s$ i tymi słowami w kolejności alfabetycznej.',
  cases: [
    {
      name: 'worked example',
      input:
        '13\ninsert kot\ninsert koc\ninsert kotek\ninsert kosz\ninsert dom\ninsert dym\ncontains ko\ncomplete ko\ncontains kod\nremove kot\ncontains kotek\nremove kotek\ncomplete ko\n',
      expected: 'NIE\n4 koc kosz kot kotek\nNIE\nTAK\n2 koc kosz\n',
    },
    createCase('no commands', []),
    createCase('operations on an empty trie', [
      ['remove', 'a'],
      ['contains', 'a'],
      ['complete', 'z'],
    ]),
    createCase('a duplicate counts once', [
      ['insert', 'az'],
      ['insert', 'az'],
      ['complete', 'a'],
      ['remove', 'az'],
      ['complete', 'a'],
    ]),
    createCase('removal of absent words that share a prefix', [
      ['insert', 'dom'],
      ['remove', 'dok'],
      ['remove', 'do'],
      ['remove', 'domek'],
      ['complete', 'd'],
    ]),
    createCase('a path of 2,000 nodes', [
      ['insert', longWord],
      ['complete', longWord[0]],
      ['remove', longWord],
      ['contains', longWord],
    ]),
    createCase(
      'two-letter alphabet',
      createRandomCommands(600, () =>
        random.string(random.integer(1, 4), 'ab'),
      ),
    ),
    createCase(
      'large, full alphabet',
      createRandomCommands(8000, () => random.string(random.integer(2, 5))),
    ),
  ],
});
