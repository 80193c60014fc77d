# Generowanie permutacji: wypisuje je w porządku leksykograficznym.
# Wejście: n, a potem n liczb, które mogą się powtarzać.
# Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
import sys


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
    left, right = i + 1, len(values) - 1
    while left < right:
        values[left], values[right] = values[right], values[left]
        left += 1
        right -= 1
    return True


def main() -> None:
    n, *numbers = map(int, sys.stdin.read().split())
    values = sorted(numbers[:n])
    permutation_count = 0
    while True:
        print(*values)
        permutation_count += 1
        if not advance_permutation(values):
            break
    print(permutation_count)


if __name__ == "__main__":
    main()
