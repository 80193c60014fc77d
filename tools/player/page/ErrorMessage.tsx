/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {useLayoutEffect, useRef} from 'preact/hooks';

export const ERROR_MESSAGE_ID = 'input-error';

export function ErrorMessage({error}: {error: {message: string}}): JSX.Element {
  const element = useRef<HTMLParagraphElement>(null);
  useLayoutEffect(() => {
    element.current?.scrollIntoView({block: 'nearest'});
  }, [error.message]);
  return (
    <p ref={element} id={ERROR_MESSAGE_ID} className="error" role="alert">
      {error.message}
    </p>
  );
}
