import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {RING_SIZE, hashText} from './hash';

const random = createRandom(1);

/** The reference: a linear scan for the minimum clockwise distance. */
function findNearestServer(
  positionsByServer: Map<string, number[]>,
  key: string,
): string {
  const keyPosition = hashText(key);
  let nearest = {server: 'BRAK', distance: Infinity};
  for (const [server, positions] of positionsByServer) {
    for (const position of positions) {
      const distance = (position - keyPosition + RING_SIZE) % RING_SIZE;
      const winsTie = distance === nearest.distance && server < nearest.server;
      if (distance < nearest.distance || winsTie) {
        nearest = {server, distance};
      }
    }
  }
  return nearest.server;
}

function createRandomCase(
  name: string,
  pointCount: number,
  serverCount: number,
  queriesPerChange: number,
): TestCase {
  const changeCount = 50;
  const positionsByServer = new Map<string, number[]>();
  const commands: string[] = [];
  const answers: string[] = [];
  for (let change = 0; change < changeCount; change++) {
    const server = `node${random.integer(1, serverCount)}`;
    if (random.boolean(0.65)) {
      commands.push(`+ ${server}`);
      positionsByServer.set(
        server,
        Array.from({length: pointCount}, (_, i) => hashText(`${server}:${i}`)),
      );
    } else {
      commands.push(`- ${server}`);
      positionsByServer.delete(server);
    }
    for (let query = 0; query < queriesPerChange; query++) {
      const key = random.string(random.integer(1, 32), 'abcXYZ019/._');
      commands.push(`? ${key}`);
      answers.push(findNearestServer(positionsByServer, key));
    }
  }
  return {
    name,
    input: formatLines([[pointCount, commands.length], ...commands]),
    expected: formatLines(answers),
  };
}

export default defineCases({
  input:
    'Liczba punktów na serwer $v \\ge 1$ i liczba poleceń $q$. Potem $q$ wierszy: `+ s` dodaje serwer, `- s` go usuwa, a `? k` pyta o klucz. Nazwy i klucze mają od 1 do 32 znaków ASCII, bez odstępów. Dodanie obecnego serwera i usunięcie nieobecnego niczego nie zmieniają.',
  output:
    'Dla każdego pytania nazwa serwera, do którego należy klucz, albo `BRAK`, gdy pierścień jest pusty.',
  cases: [
    {
      name: 'worked example',
      input:
        '1 12\n+ A\n+ B\n+ C\n? lis\n? kot\n? osa\n+ D\n? lis\n? lew\n? wilk\n- B\n? kot\n',
      expected: 'A\nB\nC\nD\nD\nA\nC\n',
    },
    {
      name: 'empty ring',
      input: '3 2\n- A\n? kot\n',
      expected: 'BRAK\n',
    },
    {
      name: 'one removal undoes a repeated addition',
      input: '3 5\n+ 0\n+ 0\n? kot\n- 0\n? kot\n',
      expected: '0\nBRAK\n',
    },
    {
      name: 'a key at the position of a point',
      input: '1 6\n+ A\n+ B\n+ C\n? A:0\n? B:0\n? C:0\n',
      expected: 'A\nB\nC\n',
    },
    {
      // Both `s31597:0` and `s618190:0` hash to 244174817.
      name: 'colliding points are ordered by server name',
      input:
        '1 7\n+ s618190\n+ s31597\n? kot\n+ s618190\n? kot\n- s31597\n? kot\n',
      expected: 's31597\ns31597\ns618190\n',
    },
    createRandomCase('few servers', 2, 3, 10),
    createRandomCase('large', 50, 12, 60),
  ],
});
