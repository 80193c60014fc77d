# Scalanie k ciągów niemalejących za pomocą kopca.
# Wejście: k, a potem dla każdego ciągu jego długość i elementy.
# Wyjście: scalony ciąg w jednym wierszu.
import heapq
import sys


def k_way_merge(sequences: list[list[int]]) -> list[int]:
    # Czoło to (wartość, numer ciągu, indeks); remis rozstrzyga numer ciągu.
    heap = [
        (sequence[0], source, 0)
        for source, sequence in enumerate(sequences)
        if sequence
    ]
    heapq.heapify(heap)

    merged = []
    while heap:
        value, source, index = heapq.heappop(heap)
        merged.append(value)
        # Następca pochodzi z tego samego ciągu co usunięte minimum.
        index += 1
        if index < len(sequences[source]):
            heapq.heappush(heap, (sequences[source][index], source, index))
    return merged


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    sequences = []
    for _ in range(next(numbers)):
        length = next(numbers)
        sequences.append([next(numbers) for _ in range(length)])
    print(*k_way_merge(sequences))


if __name__ == "__main__":
    main()
