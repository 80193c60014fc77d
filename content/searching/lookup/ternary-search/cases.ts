import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [
  land: number,
  water: number,
  shore: number,
  runSpeed: number,
  swimSpeed: number,
];

const BISECTION_STEPS = 60;

const random = createRandom(5);

/** Solves Snell's law by bisection, without comparing travel times. */
function solveQuery([
  land,
  water,
  shore,
  runSpeed,
  swimSpeed,
]: Query): string[] {
  let left = 0;
  let right = shore;
  for (let i = 0; i < BISECTION_STEPS; i++) {
    const x = (left + right) / 2;
    const landSine = x / Math.hypot(land, x);
    const waterSine = (shore - x) / Math.hypot(water, shore - x);
    if (landSine / runSpeed < waterSine / swimSpeed) {
      left = x;
    } else {
      right = x;
    }
  }
  const time =
    Math.hypot(land, left) / runSpeed +
    Math.hypot(water, shore - left) / swimSpeed;
  return [left.toFixed(2), time.toFixed(2)];
}

function createCase(name: string, query: Query): TestCase {
  return {
    name,
    input: formatLines([query]),
    expected: formatLines([solveQuery(query)]),
  };
}

export default defineCases({
  input:
    'Pięć liczb rzeczywistych: odległości ratownika i pływaka od brzegu (od 1 do 100), odległość między nimi wzdłuż brzegu (od 0 do 100) oraz prędkości biegu i pływania (od 0,1 do 10). Część ułamkową oddziela kropka.',
  output:
    'Najlepsze miejsce wejścia do wody $x$ i czas dotarcia do pływaka, z dwiema cyframi po kropce.',
  tolerance: 1e-2,
  cases: [
    createCase('worked example', [30, 30, 90, 5, 2]),
    createCase('equal speeds give a straight line', [10, 20, 40, 2, 2]),
    createCase('zero-length interval', [12, 9, 0, 4, 1.5]),
    createCase('minimum near the left end', [1, 100, 100, 0.1, 5]),
    createCase('minimum near the right end', [100, 1, 100, 5, 0.1]),
    createCase('nearly constant objective', [1, 1, 100, 10, 10]),
    createCase('random distances', [
      random.integer(1, 100),
      random.integer(1, 100),
      random.integer(1, 100),
      6.5,
      1.25,
    ]),
  ],
});
