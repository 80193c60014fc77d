# Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
# Wejście: n (co najmniej 1), a potem n liczb.
# Wyjście: największa suma, a pod nią indeksy końców fragmentu.
import sys
from typing import NamedTuple


class Subarray(NamedTuple):
    sum: int
    left: int
    right: int


def find_maximum_subarray(values: list[int]) -> Subarray:
    """Tablica values nie może być pusta."""
    best = Subarray(values[0], 0, 0)
    # Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
    current_sum = values[0]
    start = 0
    for i in range(1, len(values)):
        # Przedłużać opłaca się tylko fragment o dodatniej sumie.
        if current_sum > 0:
            current_sum += values[i]
        else:
            current_sum = values[i]
            start = i
        if current_sum > best.sum:
            best = Subarray(current_sum, start, i)
    return best


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    best = find_maximum_subarray(numbers[:count])
    print(best.sum)
    print(best.left, best.right)


if __name__ == "__main__":
    main()
