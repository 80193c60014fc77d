/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {useLayoutEffect, useState} from 'preact/hooks';
import {formatDecimal} from '../model/formatting';
import {advancePlayback, seekStep, togglePlayback} from '../model/session';
import {Icon} from './Icon';
import type {SessionProps} from './sessionProps';
import {Slider} from './Slider';

const SPEEDS = [1, 2, 4, 16, 0.5];
const STEP_DURATION_MS = 1200;

export function Controls({session, updateSession}: SessionProps): JSX.Element {
  const {stepIndex, isPlaying} = session;
  const stepCount = session.trace.steps.length;
  const [speedIndex, setSpeedIndex] = useState(0);
  const speed = SPEEDS[speedIndex];

  // A layout effect cancels the timer at once, so no step follows a pause.
  useLayoutEffect(() => {
    const timer = isPlaying
      ? setTimeout(
          () => updateSession(advancePlayback),
          STEP_DURATION_MS / speed,
        )
      : undefined;
    return () => clearTimeout(timer);
  }, [isPlaying, stepIndex, speed, updateSession]);

  // aria-disabled, because a disabled button would lose the screen reader's focus.
  const renderSeekButton = (
    icon: 'first' | 'previous' | 'next' | 'last',
    label: string,
    offset: number,
  ): JSX.Element => (
    <button
      type="button"
      className="round"
      aria-label={label}
      aria-disabled={stepIndex === (offset < 0 ? 0 : stepCount - 1)}
      onClick={() =>
        updateSession(current => seekStep(current, current.stepIndex + offset))
      }>
      <Icon name={icon} />
    </button>
  );

  return (
    <div className="controls" role="group" aria-label="Odtwarzanie">
      <div className="position">
        <Slider
          aria-label="Krok"
          aria-valuetext={`${stepIndex + 1} z ${stepCount}`}
          min={1}
          max={stepCount}
          value={stepIndex + 1}
          onValueChange={stepNumber =>
            updateSession(current => seekStep(current, stepNumber - 1))
          }
        />
        <span aria-hidden="true">
          {String(stepIndex + 1).padStart(String(stepCount).length)}/{stepCount}
        </span>
      </div>
      <div className="transport">
        {renderSeekButton('first', 'Na początek', -Infinity)}
        {renderSeekButton('previous', 'Wstecz', -1)}
        <button
          type="button"
          className="round primary"
          aria-label={isPlaying ? 'Wstrzymaj' : 'Odtwórz'}
          onClick={() => updateSession(togglePlayback)}>
          <Icon name={isPlaying ? 'pause' : 'play'} />
        </button>
        {renderSeekButton('next', 'Dalej', 1)}
        {renderSeekButton('last', 'Na koniec', Infinity)}
        <button
          type="button"
          className="round plain"
          aria-label={`Tempo ${formatDecimal(speed)}×`}
          onClick={() => setSpeedIndex((speedIndex + 1) % SPEEDS.length)}>
          {formatDecimal(speed)}×
        </button>
      </div>
    </div>
  );
}
