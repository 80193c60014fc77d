# Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.
import sys

UNASSIGNED = -1


def find_components(graph: list[list[int]]) -> tuple[list[int], list[int]]:
    """Zwraca numer składowej każdego wierzchołka i rozmiary składowych."""
    components = [UNASSIGNED] * len(graph)

    def label_component(source: int, label: int) -> int:
        """Oznacza składową i zwraca liczbę jej wierzchołków."""
        components[source] = label
        stack = [source]
        size = 0
        while stack:
            u = stack.pop()
            size += 1
            for v in graph[u]:
                if components[v] == UNASSIGNED:
                    # Numer nadajemy od razu, żeby v trafił na stos tylko raz.
                    components[v] = label
                    stack.append(v)
        return size

    sizes: list[int] = []
    for source in range(len(graph)):
        if components[source] == UNASSIGNED:
            sizes.append(label_component(source, len(sizes)))
    return components, sizes


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
        graph[v].append(u)

    components, sizes = find_components(graph)

    print(len(sizes))
    print(*components)
    print(*sizes)


if __name__ == "__main__":
    main()
