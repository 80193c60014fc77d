import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {browserPlatform} from './browserPlatform';
import {linking} from './linking';
import {emulateNativeGestures} from './nativeGestures';

const root = createRoot(document.getElementById('root')!);
emulateNativeGestures();

// Only one tab at a time can open the database files.
const waitingTimer = setTimeout(
  () =>
    root.render(
      <p role="alert">
        Algownik jest otwarty w innej karcie. Zamknij ją, aby czytać tutaj.
      </p>,
    ),
  1000,
);
navigator.locks.request('algownik-database', () => {
  clearTimeout(waitingTimer);
  root.render(<App platform={browserPlatform} linking={linking} />);
  return new Promise(() => {});
});
