# Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
# Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: każda klika maksymalna w osobnym wierszu.
import sys
from collections.abc import Iterator


def bron_kerbosch(graph: list[set[int]]) -> Iterator[set[int]]:
    def extend_clique(
        clique: set[int], candidates: set[int], excluded: set[int]
    ) -> Iterator[set[int]]:
        if not candidates and not excluded:
            yield clique
            return
        # Sortujemy tylko po to, żeby ustalić kolejność wyników.
        pivot = max(
            sorted(candidates | excluded),
            key=lambda u: len(candidates & graph[u]),
        )
        # Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
        for v in sorted(candidates - graph[pivot]):
            yield from extend_clique(
                clique | {v}, candidates & graph[v], excluded & graph[v]
            )
            candidates.remove(v)
            excluded.add(v)

    return extend_clique(set(), set(range(len(graph))), set())


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: list[set[int]] = [set() for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        # Algorytm wymaga grafu bez pętli.
        if u != v:
            graph[u].add(v)
            graph[v].add(u)

    for clique in bron_kerbosch(graph):
        print(*sorted(clique))


if __name__ == "__main__":
    main()
