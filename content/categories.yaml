# Categories appear in the app in this order; one without articles is left out.
# A key is a directory name, and an icon is a free solid FontAwesome 6 name.

basics:
  title: Podstawy
  summary: Czym jest algorytm, jak go zapisać i jak ocenić jego koszt.
  icon: graduation-cap
  subcategories:
    concepts:
      title: Pojęcia
      summary: Specyfikacja, schematy blokowe, niezmienniki i rekurencja.
      icon: lightbulb
    complexity:
      title: Złożoność i obliczalność
      summary: Notacja O, szacowanie kosztu i granice tego, co da się obliczyć.
      icon: stopwatch
    calendar:
      title: Kalendarz
      summary: Lata przestępne, dzień tygodnia i data Wielkanocy.
      icon: calendar-days

arithmetic:
  title: Liczby w komputerze
  summary: Jak komputer zapisuje liczby i jak na nich rachuje.
  icon: calculator
  subcategories:
    representation:
      title: Zapis liczb
      summary: Systemy pozycyjne, kod U2, zapis zmiennoprzecinkowy i bity.
      icon: microchip
    operations:
      title: Działania
      summary: Ułamki, potęgi, schemat Hornera i bardzo duże liczby.
      icon: plus-minus

sorting:
  title: Sortowanie
  summary: 'Porządkowanie danych: od zamiany sąsiadów po metody hybrydowe.'
  icon: arrow-down-short-wide
  subcategories:
    simple:
      title: Metody proste
      summary: Zamiany, wybieranie i wstawianie w kilku wierszach kodu.
      icon: arrow-right-arrow-left
    fast:
      title: Metody szybkie
      summary: Scalanie, podział i kopiec, czyli sposoby na duże tablice.
      icon: bolt
    distribution:
      title: Bez porównań
      summary: Zliczanie, cyfry i kubełki zamiast porównywania kluczy.
      icon: bucket
    related:
      title: Wokół sortowania
      summary: Wybór metody, dolna granica, inwersje i scalanie wielu ciągów.
      icon: scale-balanced

searching:
  title: Wyszukiwanie
  summary: Jak szybko znaleźć element, medianę albo najlepszy fragment ciągu.
  icon: magnifying-glass
  subcategories:
    lookup:
      title: Szukanie elementu
      summary: Od przeglądania po kolei do połowienia przedziału.
      icon: crosshairs
    selection:
      title: Wybór
      summary: Minimum, maksimum, mediana i lider bez sortowania.
      icon: ranking-star
    sequences:
      title: Ciągi
      summary: Sumy prefiksowe, dwa wskaźniki i spójne fragmenty.
      icon: chart-simple

data-structures:
  title: Struktury danych
  summary: Jak przechowywać dane, żeby szybko je odczytywać i zmieniać.
  icon: cubes-stacked
  subcategories:
    linear:
      title: Liniowe
      summary: Tablice, listy, stosy i kolejki.
      icon: list
    heaps:
      title: Kopce
      summary: Kolejki priorytetowe z najmniejszym elementem pod ręką.
      icon: mountain
    trees:
      title: Drzewa
      summary: Drzewa poszukiwań, ich równoważenie i zbiory rozłączne.
      icon: sitemap
    ranges:
      title: Zapytania o przedziały
      summary: Sumy i minima na fragmentach tablicy, także po jej zmianach.
      icon: ruler-horizontal
    hashing:
      title: Haszowanie
      summary: Tablice haszujące, kolizje i struktury probabilistyczne.
      icon: hashtag

graphs:
  title: Grafy
  summary: 'Wierzchołki i krawędzie: ścieżki, spójność, przepływy.'
  icon: circle-nodes
  subcategories:
    traversal:
      title: Podstawy i przeszukiwanie
      summary: Zapis grafu oraz przeszukiwanie wszerz i w głąb.
      icon: compass
    connectivity:
      title: Spójność
      summary: Składowe, mosty i punkty artykulacji.
      icon: bridge
    shortest-paths:
      title: Najkrótsze ścieżki
      summary: Najtańsza trasa z jednego źródła i między każdą parą wierzchołków.
      icon: route
    spanning-trees:
      title: Drzewa rozpinające
      summary: Jak połączyć wszystkie wierzchołki najmniejszym kosztem.
      icon: share-nodes
    on-trees:
      title: Algorytmy na drzewach
      summary: Średnica, wspólny przodek i dekompozycje drzewa.
      icon: tree
    flows:
      title: Przepływy i skojarzenia
      summary: Największy przepływ, najmniejszy przekrój i dobieranie w pary.
      icon: faucet-drip
    tours:
      title: Cykle, kliki i kolorowanie
      summary: Cykle Eulera i Hamiltona, komiwojażer i inne trudne problemy.
      icon: arrows-spin

techniques:
  title: Metody algorytmiczne
  summary: Ogólne sposoby projektowania algorytmów na klasycznych zadaniach.
  icon: puzzle-piece
  subcategories:
    dynamic:
      title: Programowanie dynamiczne
      summary: Rozwiązanie składane z zapamiętanych wyników podproblemów.
      icon: table-cells
    greedy:
      title: Algorytmy zachłanne
      summary: 'Najlepszy wybór w każdym kroku: kiedy wystarcza, a kiedy zawodzi.'
      icon: coins
    exhaustive:
      title: Podział i nawroty
      summary: Dzielenie zadania i przeglądanie możliwości z odcinaniem.
      icon: chess-queen

strings:
  title: Teksty
  summary: Wyszukiwanie, porównywanie i analiza napisów.
  icon: font
  subcategories:
    words:
      title: Własności słów
      summary: Palindromy, anagramy i porządek słownikowy.
      icon: spell-check
    matching:
      title: Wyszukiwanie wzorca
      summary: Wszystkie wystąpienia jednego lub wielu wzorców w tekście.
      icon: highlighter
    similarity:
      title: Podobieństwo
      summary: Odległość edycyjna, wspólne podciągi i różnice między plikami.
      icon: code-compare
    indexes:
      title: Indeksy
      summary: Struktury sufiksowe i indeks odwrócony do wielu zapytań.
      icon: book-bookmark
    parsing:
      title: Wyrażenia i automaty
      summary: Nawiasy, ONP, analiza składniowa i wyrażenia regularne.
      icon: code

number-theory:
  title: Teoria liczb
  summary: Dzielniki, liczby pierwsze i rachunek na resztach.
  icon: infinity
  subcategories:
    divisibility:
      title: Podzielność
      summary: NWD, NWW, dzielniki i równania w liczbach całkowitych.
      icon: divide
    primes:
      title: Liczby pierwsze
      summary: Sita, testy pierwszości i rozkład na czynniki.
      icon: filter
    modular:
      title: Arytmetyka modularna
      summary: Potęgi, odwrotności i logarytmy modulo.
      icon: clock

combinatorics:
  title: Kombinatoryka i losowość
  summary: Ile jest możliwości, jak je wypisać i jak uczciwie losować.
  icon: dice
  subcategories:
    counting:
      title: Zliczanie
      summary: Silnia, symbol Newtona i słynne ciągi liczbowe.
      icon: list-ol
    generation:
      title: Generowanie
      summary: Kolejne permutacje, kombinacje i podzbiory.
      icon: layer-group
    randomness:
      title: Losowość
      summary: Generatory pseudolosowe, tasowanie i metoda Monte Carlo.
      icon: shuffle

geometry:
  title: Geometria
  summary: Obliczenia na punktach, odcinkach i wielokątach.
  icon: shapes
  subcategories:
    primitives:
      title: Punkty i odcinki
      summary: Kierunek skrętu, odległości i przecięcia.
      icon: compass-drafting
    polygons:
      title: Wielokąty
      summary: Pole, położenie punktu, otoczka wypukła i triangulacja.
      icon: draw-polygon
    point-sets:
      title: Zbiory punktów
      summary: Najbliższa para, zamiatanie i podział płaszczyzny.
      icon: braille

numerical:
  title: Metody numeryczne
  summary: Obliczenia przybliżone z błędem pod kontrolą.
  icon: square-root-variable
  subcategories:
    equations:
      title: Równania
      summary: Miejsca zerowe, pierwiastki i błędy zaokrągleń.
      icon: equals
    linear-algebra:
      title: Algebra liniowa
      summary: Macierze, układy równań i programowanie liniowe.
      icon: border-all
    approximation:
      title: Interpolacja, aproksymacja i całkowanie
      summary: Krzywe dopasowane do danych, całki i transformata Fouriera.
      icon: chart-area

compression:
  title: Kompresja
  summary: Jak zapisać te same dane w mniejszej liczbie bitów.
  icon: file-zipper
  subcategories:
    entropy:
      title: Kody
      summary: Entropia i krótkie słowa kodowe dla częstych symboli.
      icon: compress
    dictionary:
      title: Metody słownikowe i transformaty
      summary: Rodzina LZ i przekształcenia, które ujawniają powtórzenia.
      icon: book

cryptography:
  title: Kryptografia
  summary: 'Ukrywanie i podpisywanie wiadomości: od Cezara do RSA.'
  icon: lock
  subcategories:
    classical:
      title: Szyfry klasyczne
      summary: Podstawienia, przestawienia i sposoby ich łamania.
      icon: scroll
    modern:
      title: Kryptografia współczesna
      summary: Szyfry symetryczne, klucz publiczny, podpisy i skróty.
      icon: key

checksums:
  title: Sumy kontrolne i kodowanie
  summary: Jak zauważyć pomyłkę w numerze i przekłamanie w transmisji.
  icon: barcode
  subcategories:
    identifiers:
      title: Numery identyfikacyjne
      summary: Cyfry kontrolne w numerach PESEL, NIP, IBAN i ISBN.
      icon: id-card
    error-control:
      title: Wykrywanie błędów i kodowanie
      summary: Parzystość, CRC, kod Hamminga, Base64 i UTF-8.
      icon: check-double

graphics:
  title: Grafika i fraktale
  summary: Od pojedynczego piksela do filtrów i figur samopodobnych.
  icon: palette
  subcategories:
    drawing:
      title: Rysowanie
      summary: Odcinki, okręgi, krzywe i wypełnianie na siatce pikseli.
      icon: bezier-curve
    images:
      title: Przetwarzanie obrazów
      summary: Barwy, histogram, progowanie i wykrywanie krawędzi.
      icon: image
    fractals:
      title: Fraktale
      summary: Złożone kształty z powtarzania prostej reguły.
      icon: snowflake

ai:
  title: Sztuczna inteligencja i gry
  summary: Programy, które grają, szukają optimum i uczą się z danych.
  icon: robot
  subcategories:
    games:
      title: Gry
      summary: Wybór ruchu, strategie wygrywające i gra w życie.
      icon: chess-knight
    optimization:
      title: Optymalizacja
      summary: Spadek gradientu, wyżarzanie i ewolucja rozwiązań.
      icon: bullseye
    learning:
      title: Uczenie maszynowe
      summary: Klasyfikacja, skupienia i sieci neuronowe.
      icon: brain

systems:
  title: Systemy i sieci
  summary: Algorytmy, na których działają systemy operacyjne i serwery.
  icon: server
  subcategories:
    operating-systems:
      title: Systemy operacyjne
      summary: Przydział procesora i pamięci, zakleszczenia, odśmiecanie.
      icon: gears
    services:
      title: Usługi i sieci
      summary: Pamięć podręczna, ograniczanie ruchu i systemy rozproszone.
      icon: network-wired
