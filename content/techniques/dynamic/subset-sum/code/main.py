# Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
# Wejście: n i S, a potem n nieujemnych liczb całkowitych.
# Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.
import sys


def solve_subset_sum(values: list[int], target: int) -> list[int] | None:
    """Zwraca rosnące indeksy elementów albo None, gdy podzbioru nie ma."""
    reachable = [True] + [False] * target
    # Indeks elementu, dzięki któremu suma po raz pierwszy stała się osiągalna.
    reached_by = [0] * (target + 1)
    for i, value in enumerate(values):
        # Od największej sumy, żeby nie dodać tego elementu dwa razy.
        for s in range(target, value - 1, -1):
            if reachable[s - value] and not reachable[s]:
                reachable[s] = True
                reached_by[s] = i
    if not reachable[target]:
        return None

    indexes = []
    remaining = target
    while remaining > 0:
        index = reached_by[remaining]
        indexes.append(index)
        remaining -= values[index]
    return indexes[::-1]


def main() -> None:
    count, target, *numbers = map(int, sys.stdin.read().split())
    indexes = solve_subset_sum(numbers[:count], target)
    if indexes is None:
        print("NIE")
    else:
        print("TAK")
        print(*indexes)


if __name__ == "__main__":
    main()
