/** @jsxImportSource preact */
import type {JSX} from 'preact';
import type {Field} from '../../fields/types';
import {submitForm, typeText, type Session} from '../../model/session';
import {ERROR_MESSAGE_ID, ErrorMessage} from '../ErrorMessage';
import {RichText} from '../RichText';
import type {BrushProps, SessionProps} from '../sessionProps';
import {GraphEditor} from './GraphEditor';
import {GridEditor} from './GridEditor';
import {OperationHistory} from './OperationsEditor';
import {PointsEditor} from './PointsEditor';
import {RadioChips, SliderEditor, ToggleEditor} from './SettingEditors';
import {TextBox} from './TextBox';

interface FieldEditorProps extends SessionProps, BrushProps {
  name: string;
  field: Field;
  error: Session['error'];
  /** The example's own drawing takes this field's taps. */
  isOnStage: boolean;
  onSubmit(): void;
}

function TouchEditor(props: FieldEditorProps): JSX.Element | null {
  const {session, updateSession, name, field} = props;
  const editorProps = {
    name,
    // The draft's value has the type of its field, whichever that is.
    value: session.draft[name] as never,
    onChange: (value: unknown) =>
      updateSession(current => submitForm(current, {[name]: value})),
  };
  switch (field.kind) {
    case 'choice':
      return (
        <fieldset>
          <legend>
            <RichText text={field.label} />
          </legend>
          <RadioChips
            name={name}
            options={Object.entries(field.options).map(([key, label]) => [
              key,
              <RichText text={label} />,
            ])}
            selectedKey={editorProps.value}
            onSelect={editorProps.onChange}
          />
        </fieldset>
      );
    case 'toggle':
      return <ToggleEditor {...editorProps} field={field} />;
    case 'slider':
      return <SliderEditor {...editorProps} field={field} />;
    case 'graph':
      return <GraphEditor {...editorProps} field={field} />;
    case 'grid':
      return <GridEditor {...props} {...editorProps} field={field} />;
    case 'points':
      return <PointsEditor {...editorProps} field={field} />;
    case 'operations':
      return <OperationHistory {...editorProps} field={field} />;
    case 'typed':
    case 'hidden':
      return null;
  }
}

export function FieldEditor(props: FieldEditorProps): JSX.Element {
  const {session, updateSession, name, field, error, isOnStage, onSubmit} =
    props;
  const id = `field-${name}`;
  const hintId = `hint-${name}`;
  return (
    <div className="field">
      {'parse' in field && (
        <label htmlFor={id}>
          <RichText text={field.label} />
        </label>
      )}
      {!isOnStage && <TouchEditor {...props} />}
      {'parse' in field && (
        <TextBox
          id={id}
          codec={field}
          text={
            session.texts[name] ?? field.format(session.draft[name] as never)
          }
          aria-invalid={error !== undefined}
          aria-describedby={error ? ERROR_MESSAGE_ID : hintId}
          onTextChange={text =>
            updateSession(current => typeText(current, name, text))
          }
          onSubmit={onSubmit}
        />
      )}
      {error && <ErrorMessage error={error} />}
      {field.hint && (
        <p id={hintId} className="hint">
          <RichText text={field.hint} />
        </p>
      )}
    </div>
  );
}
