# Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
# Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
# Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
import sys


def greedy_set_cover(n: int, sets: list[set[int]]) -> list[int] | None:
    uncovered = set(range(n))
    chosen = []
    while uncovered:
        # Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
        gains = [len(elements & uncovered) for elements in sets]
        if not any(gains):
            # Pozostałych elementów nie zawiera żaden zbiór.
            return None
        best_index = gains.index(max(gains))
        chosen.append(best_index)
        uncovered -= sets[best_index]
    return chosen


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    sets = []
    for _ in range(m):
        size = next(numbers)
        sets.append({next(numbers) for _ in range(size)})

    chosen = greedy_set_cover(n, sets)

    if chosen is None:
        print("BRAK")
    else:
        print(len(chosen))
        print(*chosen)


if __name__ == "__main__":
    main()
