# Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys

INSERTION_THRESHOLD = 16


def introsort(values: list[int]) -> None:
    if len(values) > 1:
        # Liczba bitów bez jednego to logarytm zaokrąglony w dół.
        depth_limit = 2 * (len(values).bit_length() - 1)
        sort_range(values, 0, len(values) - 1, depth_limit)


def sort_range(
    values: list[int], left: int, right: int, depth_limit: int
) -> None:
    """Sortuje fragment od left do right włącznie."""
    if right - left + 1 <= INSERTION_THRESHOLD:
        insertion_sort(values, left, right)
    elif depth_limit == 0:
        # Dalsze podziały groziłyby czasem kwadratowym.
        heap_sort(values, left, right)
    else:
        split = partition_range(values, left, right)
        sort_range(values, left, split, depth_limit - 1)
        sort_range(values, split + 1, right, depth_limit - 1)


def partition_range(values: list[int], left: int, right: int) -> int:
    """Podział Hoare'a. Zwraca ostatni indeks lewej części."""
    middle = (left + right) // 2
    # Po tych trzech krokach mediana z trzech leży pośrodku.
    order_pair(values, left, middle)
    order_pair(values, middle, right)
    order_pair(values, left, middle)
    pivot = values[middle]
    i, j = left, right
    while True:
        while values[i] < pivot:
            i += 1
        while values[j] > pivot:
            j -= 1
        if i >= j:
            return j
        values[i], values[j] = values[j], values[i]
        i += 1
        j -= 1


def order_pair(values: list[int], i: int, j: int) -> None:
    if values[i] > values[j]:
        values[i], values[j] = values[j], values[i]


def heap_sort(values: list[int], left: int, right: int) -> None:
    count = right - left + 1
    for parent in reversed(range(left, left + count // 2)):
        sift_down(values, parent, left, right)
    for last in range(right, left, -1):
        values[left], values[last] = values[last], values[left]
        sift_down(values, left, left, last - 1)


def sift_down(values: list[int], parent: int, left: int, right: int) -> None:
    while True:
        # Korzeń kopca ma indeks left, więc od niego liczymy pozycje.
        child = left + 2 * (parent - left) + 1
        if child < right and values[child + 1] > values[child]:
            child += 1
        if child > right or values[parent] >= values[child]:
            return
        values[parent], values[child] = values[child], values[parent]
        parent = child


def insertion_sort(values: list[int], left: int, right: int) -> None:
    for i in range(left + 1, right + 1):
        key = values[i]
        j = i
        while j > left and values[j - 1] > key:
            values[j] = values[j - 1]
            j -= 1
        values[j] = key


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    introsort(values)
    print(*values)


if __name__ == "__main__":
    main()
