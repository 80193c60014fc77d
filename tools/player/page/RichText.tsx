/** @jsxImportSource preact */
import type {JSX} from 'preact';

const SCRIPT_PATTERN = /([_^]\{[^{}]+\})/;

/** Renders `_{sub}` and `^{super}` as the kit does in drawings. */
export function RichText({text}: {text: string}): JSX.Element {
  const parts = text.split(SCRIPT_PATTERN).map(part => {
    const Tag = part.startsWith('_') ? 'sub' : 'sup';
    return SCRIPT_PATTERN.test(part) ? <Tag>{part.slice(2, -1)}</Tag> : part;
  });
  return <>{parts}</>;
}
