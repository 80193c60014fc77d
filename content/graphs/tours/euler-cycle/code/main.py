# Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
# Wejście: n i m, a potem m krawędzi u v.
# Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.
import sys


def find_euler_cycle(n: int, edges: list[tuple[int, int]]) -> list[int] | None:
    # Oba wpisy krawędzi mają ten sam numer, a więc wspólny znacznik użycia.
    graph: list[list[tuple[int, int]]] = [[] for _ in range(n)]
    for edge_index, (u, v) in enumerate(edges):
        graph[u].append((v, edge_index))
        graph[v].append((u, edge_index))
    if not edges or any(len(entries) % 2 == 1 for entries in graph):
        return None

    # Iterator pamięta, w którym miejscu przerwaliśmy czytanie listy.
    unread = [iter(entries) for entries in graph]
    used = [False] * len(edges)
    stack = [edges[0][0]]
    cycle = []
    while stack:
        for v, edge_index in unread[stack[-1]]:
            if not used[edge_index]:
                used[edge_index] = True
                stack.append(v)
                break
        else:
            cycle.append(stack.pop())
    # Krótszy wynik oznacza krawędzie w innej składowej.
    return cycle if len(cycle) == len(edges) + 1 else None


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    edges = [(next(numbers), next(numbers)) for _ in range(m)]

    cycle = find_euler_cycle(n, edges)

    if cycle is None:
        print("BRAK")
    else:
        print(*cycle)


if __name__ == "__main__":
    main()
