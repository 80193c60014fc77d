# Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
# Wejście: n i m, a potem n wierszy po m kosztów.
# Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).
import sys


def compute_cheapest_totals(costs: list[list[int]]) -> list[list[int]]:
    """Zwraca koszt najtańszego dojścia do każdego pola."""
    totals = [row.copy() for row in costs]
    # Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
    for i in range(len(costs)):
        for j in range(len(costs[i])):
            if i > 0 and j > 0:
                totals[i][j] += min(totals[i - 1][j], totals[i][j - 1])
            elif i > 0:
                totals[i][j] += totals[i - 1][j]
            elif j > 0:
                totals[i][j] += totals[i][j - 1]
    return totals


def restore_route(totals: list[list[int]]) -> str:
    i = len(totals) - 1
    j = len(totals[0]) - 1
    moves = []
    # Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
    while i > 0 or j > 0:
        if j == 0 or (i > 0 and totals[i - 1][j] <= totals[i][j - 1]):
            moves.append("D")
            i -= 1
        else:
            moves.append("P")
            j -= 1
    return "".join(reversed(moves))


def main() -> None:
    n, m, *numbers = map(int, sys.stdin.read().split())
    costs = [numbers[i * m : (i + 1) * m] for i in range(n)]
    totals = compute_cheapest_totals(costs)
    print(totals[-1][-1])
    print(restore_route(totals))


if __name__ == "__main__":
    main()
