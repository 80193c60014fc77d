import type {AppDriver} from './AppDriver';

/** Walks through every screen and its main states, yielding a name at each. */
export async function* visitScreenStates(
  app: AppDriver,
): AsyncGenerator<string> {
  async function tapAndWait(
    buttonName: string | RegExp,
    expectedText: string | RegExp,
  ) {
    await app.tapButton(buttonName);
    await app.getByText(expectedText).first().waitFor();
  }

  await app.launch();
  await app.getTab('Zakładki').tap();
  await app.getByText('Nie masz jeszcze zakładek').waitFor();
  yield 'no bookmarks';
  await app.getTab('Historia').tap();
  await app.getByText('Historia jest pusta').waitFor();
  yield 'no history';
  await app.getTab('Szukaj').tap();
  await app.getByText('Czego szukasz?').waitFor();
  yield 'search intro';
  await app.search('sortowanie babelkwoe');
  await app.getByTestId('highlight').nth(2).waitFor();
  yield 'search suggestion';
  await app.search('sortowanie');
  await app.getByText('Brak wyników').waitFor({state: 'hidden'});
  yield 'search results';
  await app.search('bubble sort');
  await tapAndWait('Implementacje', /bubble_sort/);
  yield 'code results';
  await app.openFirstResult();
  await app.tapButton('Dodaj zakładkę');
  await tapAndWait('Przykładowe dane', 'Wejście');
  yield 'code';
  await app.tapButton('Otwórz artykuł');
  await app.tapButton('Rozmiar tekstu');
  await app.tapButton('Duży');
  await app.tapButton('Spis treści');
  await app.waitForVisit();
  yield 'article at the largest font step';
  await tapAndWait(/^Powiększ rysunek/, 'Rysunek');
  yield 'image viewer';
  await app.tapButton('Zamknij');
  await app.tapButton('Przykład interaktywny');
  await app
    .getByTestId('screen-body')
    .frameLocator('iframe')
    .getByRole('status')
    .waitFor();
  yield 'example';
  await app.tapButton('Zamknij');
  await app.saveNote('Powtórzyć przed kolokwium.');
  await tapAndWait('Edytuj notatkę', 'Zapisz');
  yield 'note sheet';

  await app.launch('/bookmarks');
  await app.getByTestId('bookmark-row').waitFor();
  yield 'bookmarks';
  await tapAndWait(/^Opcje zakładki/, 'Anuluj');
  yield 'bookmark options';
  await app.tapButton('Anuluj');
  await tapAndWait('Notatki', 'Powtórzyć przed kolokwium.');
  yield 'notes';
  await app.getTab('Historia').tap();
  await app.getByTestId('history-row').waitFor();
  yield 'history';
  await tapAndWait('Wyczyść wszystko', 'Anuluj');
  yield 'confirmation';
  await app.tapButton('Anuluj');
  await app.getTab('Start').tap();
  await app.getByText('Czytaj dalej').waitFor();
  yield 'home';
  await tapAndWait(/^Sortowanie \d+/, 'Metody proste');
  yield 'category';
  await app.tapButton('Wstecz');
  await tapAndWait(/^Szkoła średnia/, /^1\. /);
  yield 'reading path';
  await app.tapButton('Wstecz');
  await tapAndWait('Ustawienia', 'Motyw');
  yield 'settings';
  await tapAndWait(/^O treści/, 'Wzory');
  yield 'about';
  await app.tapButton(/^Licencje/);
  await tapAndWait('Inter', /SIL OPEN FONT LICENSE/);
  yield 'licenses';
}
