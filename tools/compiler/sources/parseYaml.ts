import fs from 'node:fs';
import {isMap, isNode, LineCounter, parseDocument, type Document} from 'yaml';
import type {z} from 'zod';
import {CompilationError} from '../errors';
import type {Fault} from '../markdown/renderContext';

/** The offset of the deepest key or item that exists on `keyPath`. */
function findOffset(document: Document, keyPath: PropertyKey[]): number {
  if (keyPath.length === 0) {
    return 0;
  }
  const parentPath = keyPath.slice(0, -1);
  const parent = document.getIn(parentPath, true);
  const node = isMap(parent)
    ? parent.items.find(({key}) => String(key) === keyPath.at(-1))?.key
    : document.getIn(keyPath, true);
  return isNode(node) && node.range
    ? node.range[0]
    : findOffset(document, parentPath);
}

export interface ParsedYaml<Value> {
  /** Null when there are faults. */
  value: Value | null;
  faults: Fault[];
  getLine(keyPath: PropertyKey[]): number;
}

export function parseYaml<Value>(
  source: string,
  schema: z.ZodType<Value>,
): ParsedYaml<Value> {
  const lineCounter = new LineCounter();
  const document = parseDocument(source, {lineCounter, prettyErrors: false});
  const getLine = (keyPath: PropertyKey[]): number =>
    lineCounter.linePos(findOffset(document, keyPath)).line;
  if (document.errors.length > 0) {
    const faults = document.errors.map(({pos, message}) => ({
      line: lineCounter.linePos(pos[0]).line,
      message: `Invalid YAML: ${message}. A value with ": " or a leading bracket needs single quotes.`,
    }));
    return {value: null, faults, getLine};
  }
  const {data, error} = schema.safeParse(document.toJS());
  const faults = (error?.issues ?? []).map(issue => ({
    line: getLine(
      issue.code === 'unrecognized_keys'
        ? [...issue.path, issue.keys[0]]
        : issue.path,
    ),
    message: [issue.path.join('.'), issue.message].filter(Boolean).join(': '),
  }));
  return {value: data ?? null, faults, getLine};
}

/** Throws a CompilationError. */
export function readYamlFile<Value>(
  file: string,
  schema: z.ZodType<Value>,
): Value {
  const {value, faults} = parseYaml(
    fs.readFileSync(file, 'utf8').normalize(),
    schema,
  );
  if (!value) {
    throw new CompilationError(faults.map(fault => ({file, ...fault})));
  }
  return value;
}
