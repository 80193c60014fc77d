# Generowanie permutacji: wypisuje je w porządku leksykograficznym.
# Wejście: n, a potem n liczb, które mogą się powtarzać.
# Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
import sys
from collections.abc import Iterator


def advance_permutation(values: list[int]) -> bool:
    """Zamienia permutację na następną. Dla ostatniej zwraca fałsz."""
    # Nierosnącej końcówki nie da się już zwiększyć.
    i = len(values) - 2
    while i >= 0 and values[i] >= values[i + 1]:
        i -= 1
    if i < 0:
        return False
    j = len(values) - 1
    while values[j] <= values[i]:
        j -= 1
    values[i], values[j] = values[j], values[i]
    # Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
    values[i + 1 :] = reversed(values[i + 1 :])
    return True


def generate_permutations(values: list[int]) -> Iterator[tuple[int, ...]]:
    permutation = sorted(values)
    yield tuple(permutation)
    while advance_permutation(permutation):
        yield tuple(permutation)


def main() -> None:
    n, *values = map(int, sys.stdin.read().split())
    permutation_count = 0
    for permutation in generate_permutations(values[:n]):
        print(*permutation)
        permutation_count += 1
    print(permutation_count)


if __name__ == "__main__":
    main()
