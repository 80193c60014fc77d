import type {Rules} from './algorithm';

export interface LSystem {
  axiom: string;
  rules: Rules;
  angle: number;
  generationCount: number;
}

export const BINARY_TREE: LSystem = {
  axiom: 'X',
  rules: {X: 'F[+X][-X]', F: 'FF'},
  angle: 30,
  generationCount: 6,
};

export const KOCH_SNOWFLAKE: LSystem = {
  axiom: 'F--F--F',
  rules: {F: 'F+F--F+F'},
  angle: 60,
  generationCount: 3,
};

export const DRAGON_CURVE: LSystem = {
  axiom: 'FX',
  rules: {X: 'X+YF+', Y: '-FX-Y'},
  angle: 90,
  generationCount: 9,
};

export const HILBERT_CURVE: LSystem = {
  axiom: 'X',
  rules: {X: '-YF+XFX+FY-', Y: '+XF-YFY-FX+'},
  angle: 90,
  generationCount: 4,
};

export const PLANT: LSystem = {
  axiom: 'X',
  rules: {X: 'F[+X][--X]F[+X]-X', F: 'FF'},
  angle: 20,
  generationCount: 5,
};
