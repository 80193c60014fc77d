/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {useLayoutEffect, useRef} from 'preact/hooks';
import type {TextCodec} from '../../fields/types';

interface TextBoxProps extends JSX.AriaAttributes {
  id: string;
  codec: Pick<TextCodec<unknown>, 'inputMode' | 'isMultiline'>;
  text: string;
  onTextChange(text: string): void;
  onSubmit(): void;
}

/** A textarea even for one line, so that a long list wraps and stays visible. */
export function TextBox({
  codec,
  text,
  onTextChange,
  onSubmit,
  ...attributes
}: TextBoxProps): JSX.Element {
  const element = useRef<HTMLTextAreaElement>(null);
  // Set as an attribute: Safari's boolean property would read "off" as true.
  useLayoutEffect(
    () => element.current?.setAttribute('autocorrect', 'off'),
    [],
  );
  return (
    <div className="text-box-sizer" data-text={text}>
      <textarea
        {...attributes}
        ref={element}
        className="text-box"
        rows={1}
        value={text}
        inputMode={codec.inputMode}
        enterkeyhint={codec.isMultiline ? 'enter' : 'go'}
        autoComplete="off"
        autoCapitalize="off"
        spellcheck={false}
        onInput={event => onTextChange(event.currentTarget.value)}
        onKeyDown={event => {
          if (event.key === 'Enter' && !codec.isMultiline) {
            event.preventDefault();
            onSubmit();
          }
        }}
      />
    </div>
  );
}
