import {startTransition, useEffect, useState} from 'react';

/** False until the component has been painted once. */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setIsAfterFirstFrame(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return isAfterFirstFrame;
}
