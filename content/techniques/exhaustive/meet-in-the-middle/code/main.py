# Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
# Wejście: n i nieujemny limit, a potem n liczb całkowitych.
# Wyjście: największa suma, a pod nią indeksy jej składników.
import sys


def meet_in_the_middle(values: list[int], limit: int) -> list[int]:
    middle = len(values) // 2
    left = list_subset_sums(values[:middle])
    right = list_subset_sums(values[middle:])
    left_sum, right_sum = find_best_pair(sorted(left), sorted(right), limit)
    mask = left.index(left_sum) | (right.index(right_sum) << middle)
    return [i for i in range(len(values)) if (mask >> i) & 1]


def list_subset_sums(values: list[int]) -> list[int]:
    """Indeks każdej sumy jest maską bitową jej podzbioru."""
    sums = [0]
    for value in values:
        sums += [total + value for total in sums]
    return sums


def find_best_pair(
    left: list[int], right: list[int], limit: int
) -> tuple[int, int]:
    best_left = best_right = 0
    i, j = 0, len(right) - 1
    # Para lepsza od rekordu ma lewy indeks >= i, a prawy <= j.
    while i < len(left) and j >= 0:
        total = left[i] + right[j]
        if total > limit:
            j -= 1
        else:
            if total > best_left + best_right:
                best_left, best_right = left[i], right[j]
            i += 1
    return best_left, best_right


def main() -> None:
    _, limit, *values = map(int, sys.stdin.read().split())

    indexes = meet_in_the_middle(values, limit)

    print(sum(values[i] for i in indexes))
    print(*indexes)


if __name__ == "__main__":
    main()
