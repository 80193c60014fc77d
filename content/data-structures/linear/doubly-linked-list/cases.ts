import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(3);

/** Generates valid commands while applying them to a built-in array. */
function createRandomCase(
  name: string,
  maxTrack: number,
  commandCount: number,
): TestCase {
  const tracks: number[] = [];
  const answers: (number | string)[] = [];

  function insertTrack(track: number): string {
    if (tracks.length > 0 && random.boolean()) {
      const index = random.integer(0, tracks.length - 1);
      const neighbor = tracks[index];
      const isAfter = random.boolean();
      tracks.splice(isAfter ? index + 1 : index, 0, track);
      return `insert_${isAfter ? 'after' : 'before'} ${neighbor} ${track}`;
    }
    const isBack = random.boolean();
    tracks.splice(isBack ? tracks.length : 0, 0, track);
    return `push_${isBack ? 'back' : 'front'} ${track}`;
  }

  function removeTrack(track: number): string {
    const index = tracks.indexOf(track);
    answers.push(index < 0 ? 'BRAK' : tracks.splice(index, 1)[0]);
    return `remove ${track}`;
  }

  function popTrack(): string {
    const isBack = random.boolean();
    answers.push((isBack ? tracks.pop() : tracks.shift()) ?? 'BRAK');
    return isBack ? 'pop_back' : 'pop_front';
  }

  const commands = random.array(commandCount, () => {
    const track = random.integer(1, maxTrack);
    if (random.boolean(0.05)) {
      answers.push(tracks.includes(track) ? 'TAK' : 'NIE');
      return `find ${track}`;
    }
    if (!tracks.includes(track) && random.boolean(0.8)) {
      return insertTrack(track);
    }
    return random.boolean() ? removeTrack(track) : popTrack();
  });
  return {
    name,
    input: formatLines([[maxTrack, commandCount], ...commands]),
    expected: formatLines([...answers, tracks, tracks.toReversed()]),
  };
}

export default defineCases({
  input:
    'Liczby $n$ i $q$, a pod nimi $q$ wierszy z poleceniami na numerach od $1$ do $n$. Polecenia `push_front x`, `push_back x`, `insert_after y x` i `insert_before y x` wstawiają nieobecny numer $x$ z przodu, z tyłu, za obecnym numerem $y$ lub przed nim. Polecenia `remove x`, `pop_front` i `pop_back` usuwają odpowiednio numer $x$, pierwszy i ostatni, a `find x` szuka $x$, idąc po liście.',
  output:
    'Dla każdego usuwania usunięty numer albo `BRAK`, a dla `find` odpowiedź `TAK` albo `NIE`. Potem dwa wiersze: lista czytana od przodu i od tyłu.',
  cases: [
    {
      name: 'worked example',
      input:
        '4 7\npush_back 1\npush_back 2\npush_back 3\ninsert_before 3 4\nremove 2\npop_back\npush_front 3\n',
      expected: '2\n3\n3 1 4\n4 1 3\n',
    },
    {name: 'no commands', input: '1 0\n', expected: '\n\n'},
    {
      name: 'removal from an empty list',
      input: '1 3\npop_front\npop_back\nremove 1\n',
      expected: 'BRAK\nBRAK\nBRAK\n\n\n',
    },
    {
      name: 'insertion after the only node was removed',
      input: '2 3\npush_front 1\npop_back\npush_back 2\n',
      expected: '1\n2\n2\n',
    },
    {
      name: 'second removal of the same node',
      input:
        '3 5\npush_back 1\npush_back 2\npop_front\npush_front 3\nremove 1\n',
      expected: '1\nBRAK\n3 2\n2 3\n',
    },
    {
      name: 'find stops at the sentinel',
      input: '3 6\nfind 1\npush_back 1\npush_back 2\nfind 1\nfind 2\nfind 3\n',
      expected: 'NIE\nTAK\nTAK\nNIE\n1 2\n2 1\n',
    },
    createRandomCase('short list', 4, 400),
    createRandomCase('large', 5000, 12_000),
  ],
});
