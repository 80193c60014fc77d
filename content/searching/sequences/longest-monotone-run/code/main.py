# Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
# Wejście: n, a potem n liczb.
# Wyjście: długość podciągu, a pod nią jego elementy.
import sys


def find_longest_run(values: list[int]) -> tuple[int, int]:
    """Zwraca początek i długość najdłuższej serii."""
    best_start = 0
    best_length = 0
    start = 0
    for i, value in enumerate(values):
        # Element mniejszy od poprzednika otwiera nową serię.
        if i > 0 and value < values[i - 1]:
            start = i
        # Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
        length = i - start + 1
        if length > best_length:
            best_start = start
            best_length = length
    return best_start, best_length


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    start, length = find_longest_run(values)
    print(length)
    print(*values[start : start + length])


if __name__ == "__main__":
    main()
