# Wyszukiwanie liniowe: zwykłe i z wartownikiem.
# Wejście: n, potem n liczb i klucz.
# Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.
import sys


def linear_search(values: list[int], key: int) -> int:
    for i, value in enumerate(values):
        if value == key:
            return i
    return -1


def sentinel_search(values: list[int], key: int) -> int:
    """Na czas szukania wydłuża tablicę o wartownika."""
    values.append(key)
    i = 0
    # Pętla zatrzyma się najpóźniej na wartowniku.
    while values[i] != key:
        i += 1
    values.pop()
    return i if i < len(values) else -1


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    key = next(numbers)
    print(linear_search(values, key))
    print(sentinel_search(values, key))


if __name__ == "__main__":
    main()
