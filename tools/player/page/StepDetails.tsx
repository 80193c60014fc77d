/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {getToneColors, type Tone} from '@tools/kit/core';
import type {Counters, Example} from '../model/definition';
import {formatDecimal} from '../model/formatting';
import {splitKeywords} from '../model/pseudocodeKeywords';
import {RichText} from './RichText';

export function Swatch({
  tone,
  solid,
}: {
  tone?: Tone;
  solid?: boolean;
}): JSX.Element {
  const {fill, stroke} = getToneColors(tone, solid);
  return (
    <span
      className="swatch"
      style={`background:var(--${fill});border-color:var(--${stroke})`}
    />
  );
}

export function Legend({
  legend,
}: Required<Pick<Example, 'legend'>>): JSX.Element {
  return (
    <ul className="legend" aria-label="Legenda">
      {Object.entries(legend).map(([tone, label]) => (
        <li key={tone}>
          <Swatch tone={tone as Tone} />
          <RichText text={label} />
        </li>
      ))}
    </ul>
  );
}

export function CounterList({
  counters,
}: {
  counters: Counters;
}): JSX.Element | null {
  const entries = Object.entries(counters);
  if (entries.length === 0) {
    return null;
  }
  return (
    <dl className="card counters">
      {entries.map(([label, value]) => (
        <div key={label}>
          <dt>
            <RichText text={label} />
          </dt>
          <dd>
            <RichText
              text={typeof value === 'string' ? value : formatDecimal(value)}
            />
          </dd>
        </div>
      ))}
    </dl>
  );
}

interface PseudocodeProps {
  lines: readonly string[];
  currentLines: readonly number[];
}

export function Pseudocode({
  lines,
  currentLines,
}: PseudocodeProps): JSX.Element | null {
  if (lines.length === 0) {
    return null;
  }
  return (
    <ol className="card pseudocode" aria-label="Pseudokod">
      {lines.map((line, index) => (
        <li
          key={index}
          aria-current={currentLines.includes(index + 1) ? 'step' : undefined}>
          <span style={`--indent:${line.length - line.trimStart().length}`}>
            {splitKeywords(line.trimStart()).map(({text, isKeyword}) =>
              isKeyword ? <b>{text}</b> : <RichText text={text} />,
            )}
          </span>
        </li>
      ))}
    </ol>
  );
}
