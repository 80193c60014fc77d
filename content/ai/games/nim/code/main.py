# Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
# Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
# Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.
import sys
from collections.abc import Iterator
from functools import reduce
from operator import xor

Move = tuple[int, int]


def find_nim_move(piles: list[int]) -> Move | None:
    nim_sum = reduce(xor, piles, 0)
    for index, size in enumerate(piles):
        target = size ^ nim_sum
        if target < size:
            return index, size - target
    return None


def compute_grundy_numbers(
    allowed_counts: list[int], max_size: int
) -> list[int]:
    grundy: list[int] = []
    for size in range(max_size + 1):
        reachable = {
            grundy[size - count] for count in allowed_counts if count <= size
        }
        mex = 0
        while mex in reachable:
            mex += 1
        grundy.append(mex)
    return grundy


def find_grundy_move(
    piles: list[int], allowed_counts: list[int], grundy: list[int]
) -> Move | None:
    # Gramy w Nim na liczbach Grundy'ego, a potem szukamy prawdziwego ruchu.
    nim_move = find_nim_move([grundy[size] for size in piles])
    if nim_move is None:
        return None
    index, decrease = nim_move
    size = piles[index]
    target = grundy[size] - decrease
    # Z definicji mex każda mniejsza wartość jest osiągalna.
    return next(
        (index, count)
        for count in allowed_counts
        if count <= size and grundy[size - count] == target
    )


def read_list(numbers: Iterator[int]) -> list[int]:
    length = next(numbers)
    return [next(numbers) for _ in range(length)]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    allowed_counts = read_list(numbers)
    q = next(numbers)
    positions = [read_list(numbers) for _ in range(q)]
    sizes = (size for piles in positions for size in piles)
    # Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
    max_size = max(sizes, default=0) if allowed_counts else 0
    grundy = compute_grundy_numbers(allowed_counts, max_size)
    for piles in positions:
        if allowed_counts:
            move = find_grundy_move(piles, allowed_counts, grundy)
        else:
            move = find_nim_move(piles)
        if move is None:
            print("BRAK")
        else:
            print(*move)


if __name__ == "__main__":
    main()
