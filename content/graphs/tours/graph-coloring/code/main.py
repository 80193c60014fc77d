# Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
import sys


def color_graph(graph: list[list[int]]) -> list[int] | None:
    # Wierzchołek z pętlą musiałby różnić się kolorem od samego siebie.
    if any(u in neighbors for u, neighbors in enumerate(graph)):
        return None
    # Sortowanie jest stabilne: przy remisie wygrywa mniejszy numer.
    order = sorted(range(len(graph)), key=lambda u: -len(graph[u]))
    # Zero oznacza brak koloru, więc taki sąsiad niczego nie blokuje.
    colors = [0] * len(graph)
    for u in order:
        neighbor_colors = {colors[v] for v in graph[u]}
        color = 1
        while color in neighbor_colors:
            color += 1
        colors[u] = color
    return colors


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
        graph[v].append(u)

    colors = color_graph(graph)

    if colors is None:
        print("BRAK")
    else:
        print(max(colors))
        print(*colors)


if __name__ == "__main__":
    main()
