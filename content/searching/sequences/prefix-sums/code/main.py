# Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
# Wejście: n i q, potem n liczb oraz q par indeksów l r.
# Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.
import sys


def build_prefix_sums(values: list[int]) -> list[int]:
    # Pod indeksem i stoi suma pierwszych i elementów.
    prefix_sums = [0]
    for value in values:
        prefix_sums.append(prefix_sums[-1] + value)
    return prefix_sums


def sum_range(prefix_sums: list[int], left: int, right: int) -> int:
    """Zwraca sumę elementów o indeksach od left do right włącznie."""
    return prefix_sums[right + 1] - prefix_sums[left]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    query_count = next(numbers)
    prefix_sums = build_prefix_sums([next(numbers) for _ in range(count)])
    for _ in range(query_count):
        left = next(numbers)
        right = next(numbers)
        print(sum_range(prefix_sums, left, right))


if __name__ == "__main__":
    main()
