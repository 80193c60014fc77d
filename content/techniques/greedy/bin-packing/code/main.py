# Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
# Wejście: n i pojemność, a potem n dodatnich rozmiarów.
# Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.
import sys


def pack_first_fit_decreasing(
    sizes: list[int], capacity: int
) -> list[list[int]] | None:
    """Zwraca None, gdy któryś przedmiot przekracza pojemność."""
    if any(size > capacity for size in sizes):
        return None
    bins: list[list[int]] = []
    free_space: list[int] = []
    # Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
    for size in sorted(sizes, reverse=True):
        for j, space in enumerate(free_space):
            if space >= size:
                bins[j].append(size)
                free_space[j] -= size
                break
        else:
            # Pętla doszła do końca, więc żaden otwarty pojemnik nie pasuje.
            bins.append([size])
            free_space.append(capacity - size)
    return bins


def main() -> None:
    count, capacity, *numbers = map(int, sys.stdin.read().split())
    bins = pack_first_fit_decreasing(numbers[:count], capacity)
    if bins is None:
        print("BRAK")
        return
    print(len(bins))
    for sizes in bins:
        print(*sizes)


if __name__ == "__main__":
    main()
