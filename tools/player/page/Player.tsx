/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {useMemo, useRef, useState} from 'preact/hooks';
import {
  getCurrentLines,
  getPseudocode,
  type Example,
} from '../model/definition';
import {createSession} from '../model/session';
import {drawStep, type BrushSelection} from '../model/stage';
import {Controls} from './Controls';
import {InputForm} from './InputForm';
import type {BrushProps, SessionProps} from './sessionProps';
import {StagePanel} from './StagePanel';
import {CounterList, Pseudocode} from './StepDetails';
import {scrollToStage, useScrollAnchor} from './viewport';

export function Player({example}: {example: Example}): JSX.Element {
  const [session, setSession] = useState(() => createSession(example));
  const [brushes, setBrushes] = useState<BrushSelection>({});
  const {trace, stepIndex} = session;
  const step = trace.steps[stepIndex];
  const scene = useMemo(
    () => drawStep(example, trace, stepIndex, brushes),
    [example, trace, stepIndex, brushes],
  );
  const brushProps: BrushProps = {
    brushes,
    selectBrush: (fieldName, symbol) =>
      setBrushes({...brushes, [fieldName]: symbol}),
  };

  const formContainer = useRef<HTMLDivElement>(null);
  const isEditingForm = useRef(false);
  useScrollAnchor(formContainer, isEditingForm.current);

  const updateFromForm: SessionProps['updateSession'] = transition => {
    isEditingForm.current = true;
    setSession(transition);
  };
  const updateFromStage: SessionProps['updateSession'] = transition => {
    isEditingForm.current = false;
    setSession(transition);
  };
  const updateFromControls: SessionProps['updateSession'] = transition => {
    if (isEditingForm.current) {
      scrollToStage();
    }
    updateFromStage(transition);
  };

  return (
    <div className={`player ${example.kind}`}>
      <h1 className="visually-hidden">{example.title}</h1>
      <div className="columns">
        <StagePanel
          session={session}
          updateSession={updateFromStage}
          scene={scene}
          {...brushProps}
        />
        <div className="details">
          <CounterList counters={step.counters ?? {}} />
          <Pseudocode
            lines={getPseudocode(example, trace.input)}
            currentLines={getCurrentLines(step)}
          />
          <div ref={formContainer}>
            <InputForm
              session={session}
              updateSession={updateFromForm}
              scene={scene}
              {...brushProps}
            />
          </div>
        </div>
      </div>
      {example.kind === 'stepped' && (
        <Controls session={session} updateSession={updateFromControls} />
      )}
    </div>
  );
}
