import {formatCount, formatNumber} from './formatCount';

function formatMegabytes(bytes: number): string {
  return `${Math.ceil(bytes / 1_000_000)} MB`;
}

/** All the text of the interface. */
export const STRINGS = {
  appName: 'Algownik',
  common: {
    back: 'Wstecz',
    close: 'Zamknij',
    cancel: 'Anuluj',
    delete: 'Usuń',
    deleteItem: (title: string) => `Usuń: ${title}`,
    undo: 'Cofnij',
    retry: 'Spróbuj ponownie',
    understood: 'Rozumiem',
    saveFailed:
      'Nie udało się zapisać zmiany. Sprawdź wolne miejsce w telefonie.',
    articleCount: (count: number) =>
      formatCount(count, ['artykuł', 'artykuły', 'artykułów']),
    lineCount: (count: number) =>
      formatCount(count, ['linia', 'linie', 'linii']),
  },
  tabs: {
    Home: 'Start',
    Search: 'Szukaj',
    Bookmarks: 'Zakładki',
    History: 'Historia',
  },
  error: {
    title: 'Nie udało się otworzyć tego ekranu',
    message:
      'Spróbuj ponownie, a jeśli błąd wróci, zamknij aplikację i uruchom ją od nowa.',
    missingTitle: 'Ta treść jest niedostępna',
    missingMessage: 'Nie ma jej w tej wersji biblioteki.',
  },
  unavailable: {
    heading: (count: number) => `Niedostępne (${count})`,
    explanation:
      'Tych treści nie ma w obecnej wersji biblioteki. Jeśli wrócą, wrócą też na listę.',
  },
  launch: {
    preparing: 'Przygotowujemy bibliotekę…',
    storageFullTitle: 'Za mało miejsca w telefonie',
    storageFull: (bytes: number) =>
      `Biblioteka potrzebuje ${formatMegabytes(bytes)} wolnego miejsca. Zwolnij je i spróbuj ponownie.`,
    newerTitle: 'Zaktualizuj Algownik',
    newer:
      'Twoje dane zapisała nowsza wersja aplikacji. Są nienaruszone i otworzą się po aktualizacji.',
    failedTitle: 'Nie udało się otworzyć biblioteki',
    failed: 'Twoje zakładki i notatki pozostały bez zmian.',
    updateFailedTitle: 'Biblioteka nie została zaktualizowana',
    updateNeedsSpace: (bytes: number) =>
      `Nowa wersja potrzebuje ${formatMegabytes(bytes)} wolnego miejsca.`,
    updateFailed:
      'Możesz dalej czytać poprzednią wersję. Spróbujemy ponownie przy następnym uruchomieniu.',
    recoveredTitle: 'Biblioteka została naprawiona',
    recovered:
      'Plik z danymi był uszkodzony. Przenieśliśmy z niego wszystko, co dało się odczytać. Sprawdź swoje zakładki i notatki.',
  },
  home: {
    greeting: 'Jaki algorytm\ndziś poznasz?',
    searchPrompt: 'Szukaj algorytmu lub kodu',
    continueReading: 'Czytaj dalej',
    bookmarkCount: (count: number) =>
      count === 0
        ? 'Tu znajdziesz zapisane artykuły i kod'
        : formatCount(count, ['zakładka', 'zakładki', 'zakładek']),
    categories: 'Działy',
    paths: 'Ścieżki nauki',
  },
  path: {
    progress: (done: number, total: number) => `Ukończono ${done} z ${total}`,
    stage: (number: number, title: string) => `${number}. ${title}`,
    markCompleted: (title: string) => `Ukończone: ${title}`,
    disclaimer:
      'Ścieżka to nasz własny wybór tematów, a nie oficjalny program ani lista wymagań.',
  },
  article: {
    breadcrumbs: 'Ścieżka działów',
    costs: 'Złożoność',
    contents: 'Spis treści',
    example: 'Przykład interaktywny',
    code: 'Kod',
    implementations: 'Implementacje',
    openCode: (language: string) => `Otwórz kod: ${language}`,
    enlargeFigure: (caption: string) => `Powiększ rysunek: ${caption}`,
    missingFigure: 'Nie udało się wczytać rysunku',
    answer: 'Odpowiedź',
    previous: 'Poprzedni artykuł',
    next: 'Następny artykuł',
    completed: 'Oznacz jako ukończony',
    updated: (date: string) => `Ostatnia zmiana: ${date}`,
  },
  figure: {title: 'Rysunek', zoomIn: 'Powiększ', zoomOut: 'Pomniejsz'},
  example: {
    reset: 'Resetuj',
    failed: 'Przykład nie mógł zostać uruchomiony',
    failedHint: 'Zresetuj go, aby zacząć od nowa.',
  },
  code: {
    openArticle: 'Otwórz artykuł',
    copy: 'Kopiuj',
    copied: 'Skopiowano kod do schowka',
    copyFailed: 'Nie udało się skopiować kodu',
    wrap: 'Zawijaj wiersze',
    sample: 'Przykładowe dane',
    sampleInput: 'Wejście',
    sampleOutput: 'Wyjście',
    matchingLine: 'Pasujący wiersz',
  },
  search: {
    placeholder: 'Nazwa, pojęcie lub kod',
    fieldLabel: 'Szukana fraza',
    clear: 'Wyczyść pole',
    scopes: {
      all: 'Wszystko',
      articles: 'Artykuły',
      implementations: 'Implementacje',
    },
    anyLanguage: 'Każdy język',
    languageFilterLabel: (language: string) => `Filtr języka: ${language}`,
    recent: 'Ostatnie wyszukiwania',
    introTitle: 'Czego szukasz?',
    intro:
      'Pisz po polsku lub po angielsku, z ogonkami lub bez: „sito”, „merge sort”, „dijkstra python”.',
    noResults: 'Brak wyników',
    noResultsTip:
      'Sprawdź pisownię albo zmień filtr zakresu: Wszystko, Artykuły lub Implementacje.',
    suggestion: (query: string) => `Czy chodziło o „${query}”?`,
    capped: (count: number) =>
      `To pierwsze ${count} wyników. Doprecyzuj zapytanie, aby zawęzić listę.`,
    tooLongTitle: 'Zapytanie jest za długie',
    tooLong: (limit: number) => `Skróć je do ${limit} znaków.`,
    codeResult: (title: string, language: string) =>
      `${title}: kod w języku ${language}`,
  },
  bookmarks: {
    add: 'Dodaj zakładkę',
    remove: 'Usuń zakładkę',
    deleted: 'Usunięto zakładkę',
    views: {bookmarks: 'Zakładki', notes: 'Notatki'},
    article: 'Artykuł',
    code: (language: string) => `Kod: ${language}`,
    emptyTitle: 'Nie masz jeszcze zakładek',
    empty:
      'Stuknij ikonę zakładki u góry artykułu lub kodu, a znajdziesz go tutaj.',
    hint: 'Przesuń w lewo, aby usunąć. Przytrzymaj i przeciągnij, aby zmienić kolejność.',
    options: (title: string) => `Opcje zakładki: ${title}`,
    moveUp: 'Przenieś wyżej',
    moveDown: 'Przenieś niżej',
  },
  notes: {
    title: 'Notatka',
    add: 'Dodaj notatkę',
    edit: 'Edytuj notatkę',
    fieldLabel: 'Treść notatki',
    placeholder: 'Co warto zapamiętać?',
    counter: (length: number, limit: number) =>
      `${formatNumber(length)} / ${formatNumber(limit)}`,
    limitReached: 'Osiągnięto limit znaków',
    save: 'Zapisz',
    saved: 'Zapisano notatkę',
    deleted: 'Usunięto notatkę',
    saveFailed:
      'Nie udało się zapisać notatki. Tekst pozostał w polu. Sprawdź wolne miejsce i spróbuj ponownie.',
    closeSheet: 'Zamknij notatkę',
    discardTitle: 'Odrzucić zmiany?',
    discardMessage: 'Zmiany w notatce nie zostały zapisane.',
    discard: 'Odrzuć',
    keepEditing: 'Edytuj dalej',
    emptyTitle: 'Nie masz jeszcze notatek',
    empty: 'Stuknij ikonę notatki u góry artykułu, aby zapisać własne uwagi.',
  },
  history: {
    today: 'Dzisiaj',
    yesterday: 'Wczoraj',
    clearAll: 'Wyczyść wszystko',
    clearTitle: 'Wyczyścić historię?',
    clearMessage:
      'Zakładki, notatki i postępy na ścieżkach nauki zostaną zachowane.',
    clear: 'Wyczyść',
    emptyTitle: 'Historia jest pusta',
    empty: 'Pojawią się tu artykuły, które przeczytasz.',
  },
  settings: {
    title: 'Ustawienia',
    fontSize: 'Rozmiar tekstu',
    fontSteps: ['Mały', 'Średni', 'Duży'],
    fontSample: 'Tak wygląda tekst artykułu.',
    theme: 'Motyw',
    themes: {system: 'Systemowy', light: 'Jasny', dark: 'Ciemny'},
    language: 'Preferowany język programowania',
    noLanguage: 'Brak',
    clearSearches: 'Wyczyść ostatnie wyszukiwania',
    searchesCleared: 'Wyczyszczono ostatnie wyszukiwania',
  },
  about: {
    title: 'O treści',
    summary: 'Wersja, liczby i licencje',
    version: 'Wersja treści',
    counts: {
      articleCount: 'Artykuły',
      assetCount: 'Rysunki',
      formulaCount: 'Wzory',
      exampleCount: 'Przykłady interaktywne',
      implementationCount: 'Implementacje',
      totalLines: 'Linie kodu',
    },
    authorship:
      'Artykuły, rysunki, przykłady i programy napisał model językowy. Nie recenzował ich człowiek. Każdy program jest automatycznie kompilowany i sprawdzany na zestawie testów, ale w tekstach mogą zdarzyć się błędy.',
    privacy:
      'Algownik nie łączy się z internetem. Zakładki, notatki i historia zostają w Twoim telefonie.',
    licenses: 'Licencje',
    licensesSummary: 'Kroje pisma, zdjęcia i biblioteki',
  },
} as const;
