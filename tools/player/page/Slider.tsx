/** @jsxImportSource preact */
import type {JSX} from 'preact';

interface SliderProps extends JSX.AriaAttributes {
  id?: string;
  min: number;
  max: number;
  step?: number;
  value: number;
  onValueChange(value: number): void;
}

export function Slider({
  onValueChange,
  ...attributes
}: SliderProps): JSX.Element {
  const {min, max, value} = attributes;
  return (
    <input
      {...attributes}
      type="range"
      style={`--ratio:${max > min ? (value - min) / (max - min) : 0}`}
      onInput={event => onValueChange(Number(event.currentTarget.value))}
    />
  );
}
