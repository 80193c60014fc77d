# Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
# Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
# Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.
import sys
from enum import Enum, auto

# Listy par (sąsiad, numer krawędzi). Oba wpisy krawędzi nieskierowanej
# mają ten sam numer.
Graph = list[list[tuple[int, int]]]


class State(Enum):
    UNVISITED = auto()
    ACTIVE = auto()
    FINISHED = auto()


def find_cycle(graph: Graph) -> list[int] | None:
    states = [State.UNVISITED] * len(graph)
    path: list[int] = []

    def visit_vertex(u: int, entry_edge_id: int | None) -> list[int] | None:
        states[u] = State.ACTIVE
        path.append(u)
        for v, edge_id in graph[u]:
            # Powrót tą samą krawędzią nie jest cyklem.
            if edge_id == entry_edge_id or states[v] is State.FINISHED:
                continue
            if states[v] is State.ACTIVE:
                return path[path.index(v) :]
            if cycle := visit_vertex(v, edge_id):
                return cycle
        path.pop()
        states[u] = State.FINISHED
        return None

    for u in range(len(graph)):
        if states[u] is State.UNVISITED and (cycle := visit_vertex(u, None)):
            return cycle
    return None


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    is_directed = next(numbers) == 1
    graph: Graph = [[] for _ in range(n)]
    for edge_id in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append((v, edge_id))
        if not is_directed:
            graph[v].append((u, edge_id))
    # Na długiej ścieżce rekurencja osiąga głębokość n.
    sys.setrecursionlimit(sys.getrecursionlimit() + n)

    cycle = find_cycle(graph)

    if cycle is None:
        print("NIE")
    else:
        print("TAK")
        print(*cycle)


if __name__ == "__main__":
    main()
