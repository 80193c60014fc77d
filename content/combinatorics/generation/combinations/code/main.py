# Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
# Wejście: nieujemne liczby n i k.
# Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.
import sys
from collections.abc import Iterator


def advance_combination(combination: list[int], n: int) -> bool:
    """Zamienia kombinację na następną. Dla ostatniej zwraca fałsz."""
    k = len(combination)
    for i in reversed(range(k)):
        # Element musi zostawić miejsce dla k - 1 - i większych od siebie.
        if combination[i] < n - k + 1 + i:
            combination[i] += 1
            for j in range(i + 1, k):
                combination[j] = combination[j - 1] + 1
            return True
    return False


def generate_combinations(n: int, k: int) -> Iterator[tuple[int, ...]]:
    if k > n:
        return
    combination = list(range(1, k + 1))
    yield tuple(combination)
    while advance_combination(combination, n):
        yield tuple(combination)


def main() -> None:
    n, k = map(int, sys.stdin.read().split())
    combination_count = 0
    for combination in generate_combinations(n, k):
        print(*combination)
        combination_count += 1
    print(combination_count)


if __name__ == "__main__":
    main()
