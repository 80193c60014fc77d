import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface Equation {
  coefficients: [a: number, b: number, c: number];
  roots: number[];
}

function createCase(name: string, equations: Equation[]): TestCase {
  return {
    name,
    input: formatLines([
      equations.length,
      ...equations.map(({coefficients}) => coefficients),
    ]),
    expected: formatLines(
      equations.map(({roots}) =>
        roots.length === 0 ? 'BRAK' : roots.map(root => root.toFixed(10)),
      ),
    ),
  };
}

/** Roots that are multiples of 1/8 give exactly representable coefficients. */
function createRandomEquations(count: number): Equation[] {
  const random = createRandom(2);
  return random.array(count, (): Equation => {
    const a = random.pick([-7, -2, -1, 1, 3, 12]);
    const lower = random.integer(-4000, 4000) / 8;
    const upper = lower + random.integer(1, 4000) / 8;
    return {
      coefficients: [a, -a * (lower + upper), a * lower * upper],
      roots: [lower, upper],
    };
  });
}

export default defineCases({
  input:
    'Liczba równań $n$, a potem dla każdego z nich współczynniki rzeczywiste $a \\ne 0$, $b$ i $c$. Niezerowe współczynniki mają moduły od $10^{-100}$ do $10^{100}$, a moduły pierwiastków nie przekraczają $10^{18}$. Wszystkie cyfry wyniku są wiarygodne dla współczynników całkowitych o modułach do $10^4$, a dla innych najwyżej 15 cyfr znaczących.',
  output:
    'Dla każdego równania wiersz z jego różnymi pierwiastkami, rosnąco i z dziesięcioma cyframi po kropce, albo `BRAK`. O liczbie pierwiastków decyduje wyróżnik obliczony w typie `double`: gdy $b^2$ i $4ac$ są równe lub prawie równe, zaokrąglenia mogą ją zmienić.',
  tolerance: 1e-10,
  cases: [
    createCase('worked example and each discriminant sign', [
      {coefficients: [1, -80, 1], roots: [0.0125019537356, 79.9874980462644]},
      {coefficients: [4, -12, 9], roots: [1.5]},
      {coefficients: [1, 2, 5], roots: []},
    ]),
    createCase('zero b or c', [
      {coefficients: [1, 0, -2], roots: [-Math.SQRT2, Math.SQRT2]},
      {coefficients: [1, 3, 0], roots: [-3, 0]},
      {coefficients: [2, -3, 0], roots: [0, 1.5]},
      {coefficients: [5, 0, 0], roots: [0]},
      {coefficients: [1, 0, 1], roots: []},
    ]),
    createCase('negative leading coefficient', [
      {coefficients: [-2, -5, 3], roots: [-3, 0.5]},
      {coefficients: [-1, -6, -9], roots: [-3]},
      {coefficients: [-1, 1, -1], roots: []},
    ]),
    createCase('cancellation with a large b', [
      {coefficients: [1, -1e9, 1], roots: [1e-9, 1e9]},
      {coefficients: [1, 1e9, 1], roots: [-1e9, -1e-9]},
      {coefficients: [1, -1e18, 3e18], roots: [3, 1e18]},
    ]),
    createCase('cancellation with a small a', [
      {coefficients: [1e-17, 1, -2], roots: [-1e17, 2]},
      {coefficients: [1e-17, -4, 1], roots: [0.25, 4e17]},
    ]),
    createCase('coefficients at the magnitude limits', [
      {coefficients: [1e-100, -3e-100, 2e-100], roots: [1, 2]},
      {coefficients: [1e99, -7e99, 1e100], roots: [2, 5]},
    ]),
    createCase('close roots', [
      {coefficients: [1e6, -2000001, 1000001], roots: [1, 1.000001]},
    ]),
    createCase('random equations with known roots', createRandomEquations(500)),
  ],
});
