/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {useState} from 'preact/hooks';
import {
  formatOperation,
  type OperationsField,
} from '../../fields/operationsField';
import type {TypedField} from '../../fields/types';
import {appendOperation} from '../../model/session';
import {Icon} from '../Icon';
import {pageRandom} from '../pageRandom';
import type {SessionProps} from '../sessionProps';
import {hideKeyboard} from '../viewport';
import type {EditorProps} from './SettingEditors';
import {TextBox} from './TextBox';

interface OperationBarProps extends SessionProps {
  name: string;
  field: OperationsField;
}

function formatArguments(
  {parameters}: OperationsField,
  getValue: (parameter: TypedField<unknown>) => unknown,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, parameter]) => [
      name,
      parameter.format(getValue(parameter)),
    ]),
  );
}

export function OperationBar({
  name,
  field,
  updateSession,
}: OperationBarProps): JSX.Element {
  const [texts, setTexts] = useState(() =>
    formatArguments(field, parameter => parameter.default),
  );
  const parameters = Object.entries(field.parameters);
  const operations = Object.entries(field.operations);

  function runOperation(type: string): void {
    hideKeyboard();
    updateSession(current => appendOperation(current, name, type, texts));
  }

  function runFirstOperationWith(parameterName: string): void {
    const [type] =
      operations.find(([, operation]) =>
        operation.parameters?.includes(parameterName),
      ) ?? operations[0];
    runOperation(type);
  }

  return (
    <div className="operation-bar" role="group" aria-label="Operacje">
      {parameters.length > 0 && (
        <div className="arguments">
          {parameters.map(([parameterName, parameter]) => (
            <div key={parameterName} className="argument">
              <label htmlFor={`argument-${parameterName}`}>
                {parameter.label}
              </label>
              <TextBox
                id={`argument-${parameterName}`}
                codec={parameter}
                text={texts[parameterName]}
                onTextChange={text =>
                  setTexts({...texts, [parameterName]: text})
                }
                onSubmit={() => runFirstOperationWith(parameterName)}
              />
            </div>
          ))}
          <button
            type="button"
            className="round"
            aria-label="Losowa wartość"
            onClick={() =>
              setTexts(
                formatArguments(
                  field,
                  parameter =>
                    parameter.random?.(pageRandom) ?? parameter.default,
                ),
              )
            }>
            <Icon name="dice" />
          </button>
        </div>
      )}
      <div className="button-row">
        {operations.map(([type, {label}], index) => (
          <button
            key={type}
            type="button"
            className={index === 0 ? 'primary' : undefined}
            onClick={() => runOperation(type)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}

export function OperationHistory({
  field,
  value: history,
  onChange,
}: EditorProps<OperationsField>): JSX.Element {
  const isEmpty = history.length === 0;
  return (
    <>
      <span className="label">{field.label}</span>
      {isEmpty ? (
        <p className="hint">
          Historia jest pusta. Wybierz operację pod rysunkiem.
        </p>
      ) : (
        <ol className="history" aria-label={field.label}>
          {history.map((operation, index) => (
            <li key={index}>{formatOperation(field, operation)}</li>
          ))}
        </ol>
      )}
      <div className="button-row">
        <button
          type="button"
          aria-disabled={isEmpty}
          onClick={() => onChange(history.slice(0, -1))}>
          Cofnij operację
        </button>
        <button
          type="button"
          aria-disabled={isEmpty}
          onClick={() => onChange([])}>
          Wyczyść
        </button>
      </div>
    </>
  );
}
