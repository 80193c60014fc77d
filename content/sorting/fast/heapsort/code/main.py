# Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def heap_sort(values: list[int]) -> None:
    # Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
    for parent in reversed(range(len(values) // 2)):
        sift_down(values, parent, len(values))
    # Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
    for size in range(len(values) - 1, 0, -1):
        values[0], values[size] = values[size], values[0]
        sift_down(values, 0, size)


def sift_down(values: list[int], parent: int, size: int) -> None:
    """Przesiewa w dół w kopcu złożonym z pierwszych size elementów."""
    while 2 * parent + 1 < size:
        child = 2 * parent + 1
        # Tylko większe dziecko może zostać rodzicem drugiego.
        if child + 1 < size and values[child + 1] > values[child]:
            child += 1
        if values[parent] >= values[child]:
            break
        values[parent], values[child] = values[child], values[parent]
        parent = child


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    heap_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
