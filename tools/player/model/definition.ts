import type {Drawing, Tone} from '@kit';
import type {Random} from '@tools/cases/random';
import type {Fields, InputOf} from '../fields/types';
import type {Stage} from './stage';

export type Counters = Record<string, string | number | bigint>;

export interface Step<State = unknown> {
  state: State;
  /** A Polish sentence that names the actual values. */
  message: string;
  /** The current pseudocode line or lines, counted from 1. */
  line?: number | readonly number[];
  /** Polish label to value. A counter keeps its value until a step changes it. */
  counters?: Counters;
}

export type Steps<State, Result = void> = Generator<Step<State>, Result>;

export interface ProgramLink<Input, State> {
  /** Omitted fields take their defaults. Null skips the case. */
  parseInput(text: string): Partial<Input> | null;
  formatOutput(finalState: State, input: Input): string;
}

/** Kept apart from `fields` and `run`, which alone decide the inferred types. */
interface CommonOptions<Input, State> {
  title: string;
  draw(state: State, stage: Stage<Input>): Drawing;
  legend?: Partial<Record<Tone, string>>;
  /** Tells the reader what to tap or drag in the drawing. */
  hint?: string;
  /** Centers each state's drawing. By default all states share coordinates. */
  centered?: boolean;
  /** Polish label to input. Omitted fields keep their values. */
  presets?: Record<string, Partial<Input>>;
  /** Buttons under the drawing: Polish label to a change of the input. */
  actions?: Record<string, (input: Input, state: State) => Partial<Input>>;
  visibleWhen?: {[Name in keyof Input]?: (input: Input) => boolean};
  /** Corrects `input`, whose fields were randomized independently. */
  random?(random: Random, input: Input): Partial<Input>;
  programs?: ProgramLink<Input, State>;
}

interface PlaybackOptions<Input> {
  pseudocode: readonly string[] | ((input: Input) => readonly string[]);
  maxSteps?: number;
  /** After a tap or an action: play the steps that it added, or show the last. */
  afterTap?: 'start' | 'finish' | 'play';
}

export type AnyInput = Record<string, unknown>;

/** A definition with its types erased. An explorer has exactly one step. */
export interface Example
  extends CommonOptions<AnyInput, unknown>, PlaybackOptions<AnyInput> {
  kind: 'stepped' | 'explorer';
  fields: Fields;
  run(input: AnyInput): Iterable<Step>;
}

export function defineExample<Schema extends Fields, State>(
  options: {
    fields: Schema;
    run(input: InputOf<Schema>): Iterable<Step<State>>;
  } & CommonOptions<NoInfer<InputOf<Schema>>, State> &
    PlaybackOptions<NoInfer<InputOf<Schema>>>,
): Example {
  return {...options, kind: 'stepped'} as unknown as Example;
}

export function defineExplorer<Schema extends Fields, State>(
  options: {
    fields: Schema;
    run(input: InputOf<Schema>): Omit<Step<State>, 'line'>;
  } & CommonOptions<NoInfer<InputOf<Schema>>, State>,
): Example {
  const example = defineExample<Schema, State>({
    ...options,
    pseudocode: [],
    run: input => [options.run(input)],
  });
  return {...example, kind: 'explorer'};
}

export function getPseudocode(
  {pseudocode}: Example,
  input: AnyInput,
): readonly string[] {
  return typeof pseudocode === 'function' ? pseudocode(input) : pseudocode;
}

export function getCurrentLines({line = []}: Step): readonly number[] {
  return typeof line === 'number' ? [line] : line;
}
