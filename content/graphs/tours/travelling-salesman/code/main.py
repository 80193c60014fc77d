# Problem komiwojażera: dokładny algorytm Helda-Karpa.
# Wejście: n, a potem macierz odległości n na n.
# Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.
import sys


def get_city_bit(city: int) -> int:
    """Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu."""
    return 0 if city == 0 else 1 << (city - 1)


def held_karp(weights: list[list[int]]) -> tuple[int, list[int]]:
    n = len(weights)
    mask_count = 1 << (n - 1)
    bits = [get_city_bit(city) for city in range(n)]
    # costs[u][mask]: najkrótszy przejazd z u przez miasta z maski do 0.
    costs = [[0] * mask_count for _ in range(n)]
    successors = [[0] * mask_count for _ in range(n)]
    for u in range(n):
        costs[u][0] = weights[u][0]
    # Maska bez jednego miasta jest mniejsza, a więc już policzona.
    for mask in range(1, mask_count):
        members = [v for v in range(n) if mask & bits[v]]
        for u, row in enumerate(weights):
            if not mask & bits[u]:
                costs[u][mask], successors[u][mask] = min(
                    (row[v] + costs[v][mask ^ bits[v]], v) for v in members
                )

    tour = [0]
    remaining = mask_count - 1
    while remaining:
        city = successors[tour[-1]][remaining]
        tour.append(city)
        remaining ^= bits[city]
    return costs[0][mask_count - 1], [*tour, 0]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n = next(numbers)
    weights = [[next(numbers) for _ in range(n)] for _ in range(n)]

    cost, tour = held_karp(weights)

    print(cost)
    print(*tour)


if __name__ == "__main__":
    main()
