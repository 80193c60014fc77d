school:
  title: Szkoła średnia i matura
  summary: Od pierwszego schematu blokowego po algorytmy, które warto umieć napisać z pamięci.
  icon: school
  stages:
    - title: Język algorytmów
      description: Najpierw naucz się zapisywać algorytm i oceniać, ile pracy wykonuje.
      articles:
        [what-is-an-algorithm, flowcharts, recursion, asymptotic-notation]
    - title: Zapis liczb
      description: Cyfry, systemy pozycyjne i to, jak liczby mieszczą się w pamięci.
      articles:
        [
          digit-operations,
          base-conversion,
          horner,
          twos-complement,
          floating-point,
        ]
    - title: Własności liczb
      description: Podzielność i liczby pierwsze wracają w większości zadań rachunkowych.
      articles:
        [
          divisors,
          euclid,
          least-common-multiple,
          fractions,
          primality-test,
          prime-factorization,
          sieve-of-eratosthenes,
          fibonacci,
          fast-exponentiation,
        ]
    - title: Szukanie i porządkowanie
      description: Na tablicach najlepiej widać różnicę między metodą wolną a szybką.
      articles:
        [
          linear-search,
          min-and-max,
          binary-search,
          bubble-sort,
          insertion-sort,
          merge-sort,
          quicksort,
          longest-monotone-run,
          maximum-subarray,
        ]
    - title: Teksty i szyfry
      description: Te same pętle, tylko zamiast liczb przetwarzasz znaki.
      articles:
        [
          palindromes,
          anagrams,
          lexicographic-order,
          naive-matching,
          caesar,
          rail-fence,
          reverse-polish-notation,
          rsa,
        ]
    - title: Obliczenia przybliżone i geometria
      description: Gdy nie ma gotowego wzoru, wynik można przybliżać krok po kroku.
      articles:
        [
          bisection,
          heron-square-root,
          trapezoid-rule,
          monte-carlo,
          orientation,
          point-in-triangle,
          sierpinski,
        ]
    - title: Sposoby na nowe zadania
      description: Trzy ogólne pomysły, z których zbudujesz własne rozwiązania.
      articles:
        [
          divide-and-conquer,
          greedy-change,
          activity-selection,
          dynamic-programming,
          longest-common-subsequence,
        ]

university:
  title: Studia
  summary: Materiał typowego kursu algorytmów i struktur danych, z dowodami i analizą kosztów.
  icon: graduation-cap
  stages:
    - title: Narzędzia analizy
      description: Niezmienniki dowodzą poprawności, a rekurencje i amortyzacja mierzą koszt.
      articles:
        [
          loop-invariants,
          asymptotic-notation,
          divide-and-conquer,
          master-theorem,
          amortized-analysis,
        ]
    - title: Sortowanie i wybór
      description: Poznasz szybkie metody i granicę, której samymi porównaniami nie da się przekroczyć.
      articles:
        [
          merge-sort,
          quicksort,
          heapsort,
          sorting-lower-bound,
          counting-sort,
          radix-sort,
          quickselect,
          median-of-medians,
        ]
    - title: Struktury danych
      description: Każda z nich przyspiesza jedne operacje kosztem innych.
      articles:
        [
          singly-linked-list,
          stack,
          queue,
          binary-heap,
          binary-search-tree,
          avl-tree,
          red-black-tree,
          b-tree,
          hash-chaining,
          open-addressing,
          union-find,
        ]
    - title: Grafy
      description: Od przeszukiwania, przez najkrótsze ścieżki, do przepływów.
      articles:
        [
          graph-terms,
          graph-representations,
          bfs,
          dfs,
          topological-sort,
          kosaraju,
          dijkstra,
          bellman-ford,
          floyd-warshall,
          kruskal,
          prim,
          edmonds-karp,
        ]
    - title: Projektowanie algorytmów
      description: Zobaczysz, kiedy wystarcza wybór zachłanny, a kiedy trzeba pamiętać wyniki podproblemów.
      articles:
        [
          greedy-method,
          huffman,
          dynamic-programming,
          knapsack,
          matrix-chain,
          kmp,
          graham-scan,
          fft,
        ]
    - title: Granice obliczeń
      description: Niektórych problemów nie umiemy rozwiązać szybko, a niektórych nie da się wcale.
      articles:
        [finite-automata, turing-machine, halting-problem, p-and-np, set-cover]

olympiad:
  title: Olimpiada
  summary: Techniki zawodów programistycznych, w których liczy się każda sekunda działania programu.
  icon: trophy
  stages:
    - title: Szybciej niż kwadratowo
      description: Kilka prostych sztuczek usuwa z rozwiązania wewnętrzną pętlę.
      articles:
        [
          prefix-sums,
          two-pointers,
          binary-search-on-answer,
          monotonic-queue,
          bit-operations,
          meet-in-the-middle,
        ]
    - title: Matematyka
      description: Wynik często trzeba podać modulo liczba pierwsza.
      articles:
        [
          linear-sieve,
          modular-exponentiation,
          extended-euclid,
          modular-inverse,
          binomial-coefficient,
          inclusion-exclusion,
          linear-recurrences,
          nim,
        ]
    - title: Programowanie dynamiczne
      description: Najtrudniej wybrać stan, więc poznaj jego najczęstsze rodzaje.
      articles:
        [
          knapsack,
          longest-increasing-subsequence,
          tree-dp,
          bitmask-dp,
          digit-dp,
          convex-hull-trick,
        ]
    - title: Zapytania
      description: Te struktury odpowiadają na setki tysięcy pytań o te same dane.
      articles:
        [
          union-find,
          fenwick-tree,
          segment-tree,
          lazy-segment-tree,
          sparse-table,
          sqrt-decomposition,
          mo-algorithm,
        ]
    - title: Grafy i drzewa
      description: Wiele zadań staje się prostych, gdy dostrzeżesz w nich graf.
      articles:
        [
          dijkstra,
          tarjan-scc,
          two-sat,
          bridges,
          euler-cycle,
          lowest-common-ancestor,
          heavy-light,
          centroid-decomposition,
          bipartite-matching,
          dinic,
        ]
    - title: Teksty i geometria
      description: W tych działach o wyniku decydują przypadki brzegowe.
      articles:
        [
          rabin-karp,
          kmp,
          manacher,
          aho-corasick,
          suffix-array,
          segment-intersection,
          graham-scan,
          sweep-line,
        ]

interview:
  title: Rozmowa kwalifikacyjna
  summary: Powtórka struktur i wzorców zadań, o które często pyta się programistów.
  icon: briefcase
  stages:
    - title: Podstawowe struktury
      description: Trzeba znać koszt każdej operacji i umieć go uzasadnić.
      articles:
        [
          asymptotic-notation,
          dynamic-array,
          hash-chaining,
          singly-linked-list,
          stack,
          queue,
          binary-heap,
        ]
    - title: Tablice i napisy
      description: Większość krótkich zadań to odmiany tych kilku wzorców.
      articles:
        [
          two-pointers,
          prefix-sums,
          binary-search,
          maximum-subarray,
          anagrams,
          balanced-brackets,
          monotonic-stack,
          floyd-cycle,
        ]
    - title: Sortowanie
      description: Rzadko pisze się je od zera, ale jego pomysły przydają się stale.
      articles:
        [choosing-a-sort, merge-sort, dutch-flag, quickselect, k-way-merge]
    - title: Drzewa i grafy
      description: Przećwicz oba sposoby przeszukiwania, aż napiszesz je bez namysłu.
      articles:
        [
          tree-traversal,
          binary-search-tree,
          trie,
          bfs,
          dfs,
          flood-fill,
          topological-sort,
          union-find,
          dijkstra,
        ]
    - title: Nawroty i podproblemy
      description: Zacznij od sprawdzenia wszystkich możliwości, a potem usuń powtarzaną pracę.
      articles:
        [
          subsets,
          permutations,
          n-queens,
          dynamic-programming,
          coin-change,
          levenshtein,
        ]
    - title: Projektowanie systemów
      description: Te algorytmy pojawiają się w pytaniach o usługi działające w dużej skali.
      articles:
        [
          lru-cache,
          token-bucket,
          consistent-hashing,
          bloom-filter,
          b-plus-tree,
          inverted-index,
        ]
