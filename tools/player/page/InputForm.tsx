/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {
  listRandomizedFields,
  randomizeInput,
  submitForm,
  type Session,
} from '../model/session';
import type {SceneProps} from './drawing/StepView';
import {FieldEditor} from './editors/FieldEditor';
import {ErrorMessage} from './ErrorMessage';
import {Icon} from './Icon';
import {pageRandom} from './pageRandom';
import type {BrushProps} from './sessionProps';
import {hideKeyboard, scrollToStage} from './viewport';

/** Not a `<form>`: a sandboxed frame without allow-forms never fires `submit`. */
export function InputForm(props: SceneProps & BrushProps): JSX.Element | null {
  const {session, updateSession, scene} = props;
  const {example, draft} = session;
  const error = session.error?.origin === 'form' ? session.error : undefined;
  const fields = Object.entries(example.fields).filter(
    ([name, field]) =>
      field.kind !== 'hidden' && (example.visibleWhen?.[name]?.(draft) ?? true),
  );
  const hasTextBox = fields.some(([, field]) => 'parse' in field);
  const canRandomize =
    example.random !== undefined || listRandomizedFields(example).length > 0;
  if (fields.length === 0 && !canRandomize && !example.presets) {
    return null;
  }

  function showResult(next: Session): void {
    updateSession(() => next);
    if (!next.error) {
      hideKeyboard();
      // After the render, whose scroll anchoring would interrupt the scroll.
      requestAnimationFrame(scrollToStage);
    }
  }
  const submitTexts = (): void => showResult(submitForm(session));

  return (
    <section className="card form" aria-labelledby="form-title">
      <h2
        id="form-title"
        className={example.kind === 'explorer' ? 'visually-hidden' : undefined}>
        Twoje dane
      </h2>
      {fields.map(([name, field]) => (
        <FieldEditor
          key={name}
          {...props}
          name={name}
          field={field}
          error={error?.fieldName === name ? error : undefined}
          isOnStage={scene.targets.some(
            ({target}) => target.fieldName === name,
          )}
          onSubmit={submitTexts}
        />
      ))}
      {error && !fields.some(([name]) => name === error.fieldName) && (
        <ErrorMessage error={error} />
      )}
      {(hasTextBox || canRandomize) && (
        <div className="button-row">
          {hasTextBox && (
            <button type="button" className="primary" onClick={submitTexts}>
              Zastosuj
            </button>
          )}
          {canRandomize && (
            <button
              type="button"
              onClick={() => showResult(randomizeInput(session, pageRandom))}>
              <Icon name="dice" />
              Losuj dane
            </button>
          )}
        </div>
      )}
      {example.presets && (
        <fieldset>
          <legend>Gotowe przykłady</legend>
          <div className="chips">
            {Object.entries(example.presets).map(([label, patch]) => (
              <button
                key={label}
                type="button"
                className="chip"
                onClick={() =>
                  showResult(submitForm({...session, texts: {}}, patch))
                }>
                {label}
              </button>
            ))}
          </div>
        </fieldset>
      )}
    </section>
  );
}
