/** @jsxImportSource preact */
import type {JSX, RefObject} from 'preact';
import {useLayoutEffect, useMemo, useRef} from 'preact/hooks';
import {applyStagePatch, type Session} from '../model/session';
import {StepView, type SceneProps} from './drawing/StepView';
import {BrushPicker, GRID_HINT} from './editors/GridEditor';
import {OperationBar} from './editors/OperationsEditor';
import {getPointsHint} from './editors/PointsEditor';
import {ErrorMessage} from './ErrorMessage';
import {RichText} from './RichText';
import type {BrushProps} from './sessionProps';
import {Legend} from './StepDetails';

const SPACER_MESSAGE_COUNT = 8;

/** The longest messages lie invisibly under the current one, and fix its height. */
function StepMessage({session}: {session: Session}): JSX.Element {
  const {example, trace, stepIndex, isPlaying} = session;
  const longestMessages = useRef<string[]>([]);
  longestMessages.current = useMemo(() => {
    const earlier = example.kind === 'explorer' ? longestMessages.current : [];
    return [...new Set([...earlier, ...trace.steps.map(step => step.message)])]
      .sort((first, second) => second.length - first.length)
      .slice(0, SPACER_MESSAGE_COUNT);
  }, [example, trace]);
  return (
    <div className="message">
      <p role="status" aria-live={isPlaying ? 'off' : 'polite'}>
        <RichText text={trace.steps[stepIndex].message} />
      </p>
      {longestMessages.current.map(message => (
        <p
          key={message}
          aria-hidden="true"
          data-spacer={message.replace(/[_^]\{([^{}]+)\}/g, '$1')}
        />
      ))}
    </div>
  );
}

/** Tells the style sheet how much of the viewport the drawing must leave free. */
function useReservedHeight(content: RefObject<HTMLElement>): void {
  useLayoutEffect(() => {
    const updateHeight = (): void => {
      const element = content.current;
      element?.parentElement?.style.setProperty(
        '--caption-height',
        `${element.offsetHeight}px`,
      );
    };
    updateHeight();
    document.fonts.ready.then(updateHeight);
    addEventListener('resize', updateHeight);
    return () => removeEventListener('resize', updateHeight);
  });
}

export function StagePanel(props: SceneProps & BrushProps): JSX.Element {
  const {session, updateSession, scene} = props;
  const {example, trace, stepIndex, error} = session;
  const caption = useRef<HTMLDivElement>(null);
  useReservedHeight(caption);

  const fields = Object.entries(example.fields);
  const stageFields = fields.filter(([name]) =>
    scene.targets.some(({target}) => target.fieldName === name),
  );
  const hint =
    example.hint ??
    stageFields.map(([, field]) =>
      field.kind === 'points' ? getPointsHint(field) : GRID_HINT,
    )[0];
  // A keyboard would leave no room for a text box under a pinned drawing.
  const isPinned =
    example.kind === 'explorer' &&
    fields.some(([, field]) => field.kind === 'slider') &&
    !fields.some(([, field]) => 'parse' in field);

  return (
    <section
      className={isPinned ? 'stage pinned' : 'stage'}
      aria-label="Wizualizacja">
      <StepView {...props} />
      <div ref={caption} className="caption">
        {example.legend && <Legend legend={example.legend} />}
        <StepMessage session={session} />
        {stageFields.map(
          ([name, field]) =>
            field.kind === 'grid' && (
              <BrushPicker key={name} {...props} name={name} field={field} />
            ),
        )}
        {fields.map(
          ([name, field]) =>
            field.kind === 'operations' && (
              <OperationBar key={name} {...props} name={name} field={field} />
            ),
        )}
        {example.actions && (
          <div className="button-row">
            {Object.entries(example.actions).map(([label, getPatch]) => (
              <button
                key={label}
                type="button"
                onClick={() =>
                  updateSession(current =>
                    applyStagePatch(
                      current,
                      getPatch(trace.input, trace.steps[stepIndex].state),
                    ),
                  )
                }>
                {label}
              </button>
            ))}
          </div>
        )}
      </div>
      {error?.origin === 'stage' && <ErrorMessage error={error} />}
      {hint && <p className="hint">{hint}</p>}
    </section>
  );
}
