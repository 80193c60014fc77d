# Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
# Wejście: n, a potem n liczb całkowitych.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def bucket_sort(values: list[int]) -> None:
    if not values:
        return
    minimum = min(values)
    # Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
    range_size = max(values) - minimum + 1
    buckets: list[list[int]] = [[] for _ in values]
    for value in values:
        index = (value - minimum) * len(buckets) // range_size
        buckets[index].append(value)

    # Wcześniejszy kubełek ma mniejsze liczby, więc wystarczy je skleić.
    values.clear()
    for bucket in buckets:
        insertion_sort(bucket)
        values.extend(bucket)


def insertion_sort(bucket: list[int]) -> None:
    for i in range(1, len(bucket)):
        value = bucket[i]
        j = i
        while j > 0 and bucket[j - 1] > value:
            bucket[j] = bucket[j - 1]
            j -= 1
        bucket[j] = value


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    bucket_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
