# Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
# Wejście: n, a potem n liczb.
# Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.
import sys
from collections.abc import Iterator


def generate_subsets(values: list[int]) -> Iterator[list[int]]:
    for mask in range(1 << len(values)):
        # Bit o wadze 2^i mówi, czy bierzemy element o indeksie i.
        yield [value for i, value in enumerate(values) if mask & (1 << i)]


def generate_subsets_recursive(values: list[int]) -> Iterator[list[int]]:
    subset: list[int] = []

    def extend_subset(index: int) -> Iterator[list[int]]:
        if index == len(values):
            # Zwracamy kopię, bo lista jest wspólna dla wszystkich wywołań.
            yield subset.copy()
            return
        yield from extend_subset(index + 1)
        subset.append(values[index])
        yield from extend_subset(index + 1)
        subset.pop()

    return extend_subset(0)


def print_subset(subset: list[int]) -> None:
    print("{" + ", ".join(map(str, subset)) + "}")


def main() -> None:
    _, *values = map(int, sys.stdin.read().split())
    for subset in generate_subsets(values):
        print_subset(subset)
    print()
    for subset in generate_subsets_recursive(values):
        print_subset(subset)


if __name__ == "__main__":
    main()
