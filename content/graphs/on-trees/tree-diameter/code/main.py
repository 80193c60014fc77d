# Średnica i centrum drzewa: dwa przeszukiwania wszerz.
# Wejście: n, a potem n - 1 krawędzi u v.
# Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.
import sys
from collections import deque

Tree = list[list[int]]


def find_diameter_path(tree: Tree) -> list[int]:
    # Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
    endpoint = find_path_from_farthest(tree, 0)[0]
    return find_path_from_farthest(tree, endpoint)


def find_path_from_farthest(tree: Tree, source: int) -> list[int]:
    """Zwraca ścieżkę do source z najdalszego od niego wierzchołka."""
    previous = {source: source}
    queue = deque([source])
    last = source
    while queue:
        last = queue.popleft()
        for v in tree[last]:
            if v not in previous:
                previous[v] = last
                queue.append(v)
    # Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
    path = [last]
    while path[-1] != source:
        path.append(previous[path[-1]])
    return path


def find_center(diameter_path: list[int]) -> list[int]:
    length = len(diameter_path)
    return diameter_path[(length - 1) // 2 : length // 2 + 1]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n = next(numbers)
    tree: Tree = [[] for _ in range(n)]
    for _ in range(n - 1):
        u, v = next(numbers), next(numbers)
        tree[u].append(v)
        tree[v].append(u)

    path = find_diameter_path(tree)

    print(len(path) - 1)
    print(*path)
    print(*find_center(path))


if __name__ == "__main__":
    main()
