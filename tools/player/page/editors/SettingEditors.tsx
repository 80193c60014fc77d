/** @jsxImportSource preact */
import type {ComponentChildren, JSX} from 'preact';
import type {SliderField, ToggleField} from '../../fields/settingFields';
import {RichText} from '../RichText';
import {Slider} from '../Slider';

export interface EditorProps<Field extends {default: unknown}> {
  name: string;
  field: Field;
  value: Field['default'];
  onChange(value: Field['default']): void;
}

interface RadioChipsProps {
  name: string;
  options: readonly (readonly [key: string, content: ComponentChildren])[];
  selectedKey: string;
  onSelect(key: string): void;
}

export function RadioChips({
  name,
  options,
  selectedKey,
  onSelect,
}: RadioChipsProps): JSX.Element {
  return (
    <div className="chips">
      {options.map(([key, content]) => (
        <label key={key} className="radio">
          <input
            type="radio"
            name={name}
            checked={key === selectedKey}
            onChange={() => onSelect(key)}
          />
          <span className="chip">
            <span>{content}</span>
          </span>
        </label>
      ))}
    </div>
  );
}

export function ToggleEditor({
  field,
  value,
  onChange,
}: EditorProps<ToggleField>): JSX.Element {
  return (
    <label className="toggle">
      <span>
        <RichText text={field.label} />
      </span>
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.currentTarget.checked)}
      />
    </label>
  );
}

export function SliderEditor({
  name,
  field,
  value,
  onChange,
}: EditorProps<SliderField>): JSX.Element {
  const id = `field-${name}`;
  const valueText = field.formatValue(value);
  return (
    <div className="slider">
      <label htmlFor={id}>
        <RichText text={field.label} />
      </label>
      <span aria-hidden="true">
        <RichText text={valueText} />
      </span>
      <Slider
        id={id}
        aria-valuetext={valueText}
        min={field.min}
        max={field.max}
        step={field.step}
        value={value}
        onValueChange={onChange}
      />
    </div>
  );
}
