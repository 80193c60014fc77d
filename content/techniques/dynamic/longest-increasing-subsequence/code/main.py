# Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
# Wejście: n, a potem n liczb.
# Wyjście: długość podciągu, a pod nią jego elementy.
import sys
from bisect import bisect_left


def find_longest_increasing(values: list[int]) -> list[int]:
    # tails[k] to najmniejsza końcówka podciągu rosnącego długości k + 1.
    tails: list[int] = []
    tail_indexes: list[int] = []
    previous: list[int | None] = []
    for i, value in enumerate(values):
        k = bisect_left(tails, value)
        previous.append(tail_indexes[k - 1] if k > 0 else None)
        if k == len(tails):
            tails.append(value)
            tail_indexes.append(i)
        else:
            tails[k] = value
            tail_indexes[k] = i

    # Same końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
    subsequence = []
    index = tail_indexes[-1] if tail_indexes else None
    while index is not None:
        subsequence.append(values[index])
        index = previous[index]
    return subsequence[::-1]


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    subsequence = find_longest_increasing(numbers[:count])
    print(len(subsequence))
    print(*subsequence)


if __name__ == "__main__":
    main()
