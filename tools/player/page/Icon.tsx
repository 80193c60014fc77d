/** @jsxImportSource preact */
import type {JSX} from 'preact';

const ICON_PATHS = {
  first: 'M17 6l-6 6 6 6M7 6v12',
  previous: 'M15 6l-6 6 6 6',
  next: 'M9 6l6 6-6 6',
  last: 'M7 6l6 6-6 6M17 6v12',
  play: 'M9 6.5v11l9-5.5z',
  pause: 'M8 6.5h1.5v11H8zM14.5 6.5H16v11h-1.5z',
  dice: 'M7 3h10a4 4 0 0 1 4 4v10a4 4 0 0 1-4 4H7a4 4 0 0 1-4-4V7a4 4 0 0 1 4-4zM8 8h.1M16 8h.1M12 12h.1M8 16h.1M16 16h.1',
};

export function Icon({name}: {name: keyof typeof ICON_PATHS}): JSX.Element {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
