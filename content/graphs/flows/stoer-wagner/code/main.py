# Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
# Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
# Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.
import sys
from typing import NamedTuple

Matrix = list[list[int]]


class Cut(NamedTuple):
    weight: int
    side: list[int]


def run_phase(weights: Matrix, vertices: list[int]) -> tuple[int, int, int]:
    """Zwraca dwa ostatnio wybrane wierzchołki i wagę przekroju fazy."""
    attachments = [0] * len(weights)
    remaining = vertices.copy()
    s = t = remaining[0]
    while remaining:
        s, t = t, max(remaining, key=lambda v: attachments[v])
        remaining.remove(t)
        for v in remaining:
            attachments[v] += weights[t][v]
    return s, t, attachments[t]


def stoer_wagner(graph: Matrix) -> Cut:
    weights = [row.copy() for row in graph]
    # Pierwotne wierzchołki zawarte w każdym z tych, które pozostały.
    groups = {v: [v] for v in range(len(graph))}
    cuts = []
    while len(groups) > 1:
        s, t, cut_weight = run_phase(weights, list(groups))
        cuts.append(Cut(cut_weight, sorted(groups[t])))
        # Lżejszy przekrój nie rozdziela s i t, więc wolno je skleić.
        groups[s] += groups.pop(t)
        for v in groups:
            weights[s][v] += weights[t][v]
            weights[v][s] = weights[s][v]
    return min(cuts, key=lambda cut: cut.weight)


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph = [[0] * n for _ in range(n)]
    for _ in range(m):
        u, v, weight = next(numbers), next(numbers), next(numbers)
        graph[u][v] += weight
        graph[v][u] += weight

    cut = stoer_wagner(graph)

    print(cut.weight)
    print(*cut.side)


if __name__ == "__main__":
    main()
