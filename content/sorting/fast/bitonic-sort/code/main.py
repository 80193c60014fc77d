# Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
# Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def bitonic_sort(values: list[int]) -> None:
    block_size = 2
    # Na początku fazy obie połowy każdego bloku są posortowane.
    while block_size // 2 < len(values):
        # Maska z samych jedynek łączy elementy bloku lustrzanie.
        apply_layer(values, block_size - 1)
        distance = block_size // 4
        while distance > 0:
            apply_layer(values, distance)
            distance //= 2
        block_size *= 2


def apply_layer(values: list[int], mask: int) -> None:
    """Pary są rozłączne, więc można by je porównywać równolegle."""
    count = len(values)
    for i in range(count):
        j = i ^ mask
        # Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
        if i < j < count and values[i] > values[j]:
            values[i], values[j] = values[j], values[i]


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    bitonic_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
