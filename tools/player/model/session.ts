import type {Random} from '@tools/cases/random';
import {parseFieldText} from '../fields/baseField';
import {
  createOperation,
  type AnyOperation,
  type OperationsField,
} from '../fields/operationsField';
import type {TypedField} from '../fields/types';
import type {AnyInput, Example} from './definition';
import {InputError, addErrorContext, catchInputError} from './InputError';
import {
  findFirstNewStep,
  getDefaultInput,
  recordRandomTrace,
  recordTrace,
  validateFields,
  type Trace,
} from './trace';

/** The part of the page where the reader made a change, and sees its error. */
export type ChangeOrigin = 'form' | 'stage';

export interface Session {
  example: Example;
  /** The last accepted input and its steps. */
  trace: Trace;
  stepIndex: number;
  isPlaying: boolean;
  /** The form's values. They differ from `trace.input` while `run` rejects them. */
  draft: AnyInput;
  /** What the reader typed, by field name. */
  texts: Record<string, string>;
  error?: {message: string; fieldName?: string; origin: ChangeOrigin};
}

export type Seek = 'start' | 'finish' | 'play';

const SETTING_KINDS = ['choice', 'toggle', 'slider'];

/** With a history of operations, the structure's current state is the last step. */
function getDefaultSeek({fields}: Example): Seek {
  return Object.values(fields).some(field => field.kind === 'operations')
    ? 'finish'
    : 'start';
}

function acceptTrace(session: Session, trace: Trace, seek: Seek): Session {
  const lastIndex = trace.steps.length - 1;
  const stepIndex = {
    start: 0,
    finish: lastIndex,
    play: findFirstNewStep(session.trace, trace),
  }[seek];
  return {
    ...session,
    trace,
    stepIndex,
    isPlaying: seek === 'play' && stepIndex < lastIndex,
    draft: trace.input,
    error: undefined,
  };
}

function rejectInput(
  session: Session,
  {message, fieldName}: InputError,
  origin: ChangeOrigin,
): Session {
  return {...session, isPlaying: false, error: {message, fieldName, origin}};
}

function discardTexts(session: Session, patch: AnyInput): Session {
  const texts = Object.entries(session.texts).filter(
    ([name]) => !(name in patch),
  );
  return {...session, texts: Object.fromEntries(texts)};
}

export function createSession(example: Example): Session {
  const trace = recordTrace(example, getDefaultInput(example));
  const session = {
    example,
    trace,
    stepIndex: 0,
    isPlaying: false,
    draft: trace.input,
    texts: {},
  };
  return acceptTrace(session, trace, getDefaultSeek(example));
}

function readForm({example, draft, texts}: Session): AnyInput {
  const input = {...draft};
  for (const [fieldName, text] of Object.entries(texts)) {
    const field = example.fields[fieldName] as TypedField<unknown>;
    if (example.visibleWhen?.[fieldName]?.(draft) ?? true) {
      input[fieldName] = addErrorContext({fieldName}, () =>
        parseFieldText(field, text, draft[fieldName]),
      );
    }
  }
  return input;
}

/** Runs the form's values and typed texts, after `patch` from one of its controls. */
export function submitForm(session: Session, patch: AnyInput = {}): Session {
  const {example} = session;
  const patchError = catchInputError(() => validateFields(example, patch));
  if (patchError instanceof InputError) {
    return rejectInput(session, patchError, 'form');
  }
  const edited = {
    ...discardTexts(session, patch),
    draft: {...session.draft, ...patch},
  };
  const result = catchInputError(() => recordTrace(example, readForm(edited)));
  return result instanceof InputError
    ? rejectInput(edited, result, 'form')
    : acceptTrace(edited, result, getDefaultSeek(example));
}

/** An explorer follows each valid keystroke. Errors wait for the submission. */
export function typeText(
  session: Session,
  fieldName: string,
  text: string,
): Session {
  const edited = {
    ...session,
    isPlaying: false,
    texts: {...session.texts, [fieldName]: text},
  };
  const submitted =
    session.example.kind === 'explorer' ? submitForm(edited) : edited;
  return submitted.error ? edited : submitted;
}

/** Applies a gesture or a button. At the last step, the reader keeps seeing the result. */
export function applyStagePatch(
  session: Session,
  patch: AnyInput,
  seek: Seek | undefined = session.example.afterTap,
): Session {
  const {example, trace, stepIndex} = session;
  const result = catchInputError(() =>
    recordTrace(example, {...trace.input, ...patch}),
  );
  if (result instanceof InputError) {
    return rejectInput(session, result, 'stage');
  }
  const isAtEnd = stepIndex === trace.steps.length - 1;
  return acceptTrace(
    discardTexts(session, patch),
    result,
    seek ?? (isAtEnd ? 'finish' : 'start'),
  );
}

/** Adds an operation with the typed arguments to the history, and plays its steps. */
export function appendOperation(
  session: Session,
  fieldName: string,
  type: string,
  argumentTexts: Record<string, string>,
): Session {
  const field = session.example.fields[fieldName] as OperationsField;
  const history = session.trace.input[fieldName] as AnyOperation[];
  const result = catchInputError(() =>
    createOperation(field, type, name => {
      const parameter = field.parameters[name];
      return addErrorContext({prefix: parameter.label}, () =>
        parameter.parse(argumentTexts[name]),
      );
    }),
  );
  return result instanceof InputError
    ? rejectInput(session, result, 'stage')
    : applyStagePatch(session, {[fieldName]: [...history, result]}, 'play');
}

/** Choices, toggles and sliders are the reader's settings, and stay as they are. */
export function listRandomizedFields({fields}: Example): string[] {
  return Object.keys(fields).filter(
    name => fields[name].random && !SETTING_KINDS.includes(fields[name].kind),
  );
}

export function randomizeInput(session: Session, random: Random): Session {
  const {example, draft} = session;
  const result = catchInputError(() =>
    recordRandomTrace(example, draft, listRandomizedFields(example), random),
  );
  return result instanceof InputError
    ? rejectInput(session, result, 'form')
    : acceptTrace({...session, texts: {}}, result, getDefaultSeek(example));
}

export function seekStep(session: Session, stepIndex: number): Session {
  const lastIndex = session.trace.steps.length - 1;
  return {
    ...session,
    stepIndex: Math.max(0, Math.min(lastIndex, stepIndex)),
    isPlaying: false,
  };
}

export function advancePlayback(session: Session): Session {
  const next = seekStep(session, session.stepIndex + 1);
  return {...next, isPlaying: next.stepIndex < session.trace.steps.length - 1};
}

/** Playing from the last step starts over. */
export function togglePlayback(session: Session): Session {
  const isAtEnd = session.stepIndex === session.trace.steps.length - 1;
  return {
    ...session,
    stepIndex: isAtEnd ? 0 : session.stepIndex,
    isPlaying: !session.isPlaying,
  };
}
