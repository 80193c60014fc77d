import type {Point} from '@kit';

export type Rules = Partial<Record<string, string>>;

export type Segment = [from: Point, to: Point];

export interface Turtle extends Point {
  /** In degrees, counterclockwise from the x axis. */
  heading: number;
}

interface TurtleTrace {
  segments: Segment[];
  turtle: Turtle;
  stack: Turtle[];
}

export function rewriteWord(word: string, rules: Rules): string {
  return Array.from(word, symbol => rules[symbol] ?? symbol).join('');
}

export function moveForward({x, y, heading}: Turtle, length = 1): Turtle {
  const radians = (heading * Math.PI) / 180;
  return {
    x: x + length * Math.cos(radians),
    y: y + length * Math.sin(radians),
    heading,
  };
}

export function traceTurtle(word: string, angle: number): TurtleTrace {
  const segments: Segment[] = [];
  const stack: Turtle[] = [];
  let turtle: Turtle = {x: 0, y: 0, heading: 90};
  for (const symbol of word) {
    if (symbol === 'F') {
      const next = moveForward(turtle);
      segments.push([turtle, next]);
      turtle = next;
    } else if (symbol === '+') {
      turtle = {...turtle, heading: turtle.heading + angle};
    } else if (symbol === '-') {
      turtle = {...turtle, heading: turtle.heading - angle};
    } else if (symbol === '[') {
      stack.push(turtle);
    } else if (symbol === ']') {
      const saved = stack.pop();
      if (!saved) {
        throw new Error('word has an unmatched closing bracket.');
      }
      turtle = saved;
    }
  }
  return {segments, turtle, stack};
}
