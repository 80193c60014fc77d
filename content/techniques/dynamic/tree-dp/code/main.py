# Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
# Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
# Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.
import sys

ROOT = 0
NO_PARENT = -1


def find_independent_set(
    neighbors: list[list[int]], weights: list[int]
) -> tuple[int, list[int]]:
    """Zwraca wagę najcięższego zbioru niezależnego i jego wierzchołki."""
    n = len(weights)
    order, parents = root_tree(neighbors)
    with_vertex = weights.copy()
    without_vertex = [0] * n
    # Od liści: gdy u dolicza się do rodzica, ma już sumy swoich dzieci.
    for u in reversed(order[1:]):
        with_vertex[parents[u]] += without_vertex[u]
        without_vertex[parents[u]] += max(with_vertex[u], without_vertex[u])

    # Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
    selected = [False] * n
    for u in order:
        if u == ROOT or not selected[parents[u]]:
            selected[u] = with_vertex[u] > without_vertex[u]
    weight = max(with_vertex[ROOT], without_vertex[ROOT])
    return weight, [v for v in range(n) if selected[v]]


def root_tree(neighbors: list[list[int]]) -> tuple[list[int], list[int]]:
    """Zwraca kolejność przeszukiwania wszerz i rodziców wierzchołków."""
    order = [ROOT]
    parents = [NO_PARENT] * len(neighbors)
    for i in range(len(neighbors)):
        v = order[i]
        for u in neighbors[v]:
            if u != parents[v]:
                parents[u] = v
                order.append(u)
    return order, parents


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n = next(numbers)
    weights = [next(numbers) for _ in range(n)]
    neighbors: list[list[int]] = [[] for _ in range(n)]
    for _ in range(n - 1):
        u, v = next(numbers), next(numbers)
        neighbors[u].append(v)
        neighbors[v].append(u)

    weight, vertices = find_independent_set(neighbors, weights)

    print(weight)
    print(*vertices)


if __name__ == "__main__":
    main()
