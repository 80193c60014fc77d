# Timsort: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys
from bisect import bisect_left, bisect_right
from typing import NamedTuple

MIN_MERGE = 64
MIN_GALLOP = 7


class Run(NamedTuple):
    start: int
    length: int


def timsort(values: list[int]) -> None:
    min_run = len(values)
    while min_run >= MIN_MERGE:
        min_run = (min_run + 1) // 2
    runs: list[Run] = []
    start = 0
    while start < len(values):
        run = build_run(values, start, min_run)
        runs.append(run)
        start += run.length
        balance_stack(values, runs)
    while len(runs) > 1:
        merge_runs(values, runs, len(runs) - 2)


def build_run(values: list[int], start: int, min_run: int) -> Run:
    end = start + 1
    if end < len(values) and values[end] < values[start]:
        # Tylko serię ściśle malejącą da się odwrócić stabilnie.
        while end < len(values) and values[end] < values[end - 1]:
            end += 1
        values[start:end] = reversed(values[start:end])
    else:
        while end < len(values) and values[end] >= values[end - 1]:
            end += 1
    # Zbyt krótką serię wydłużamy przez wstawianie binarne.
    while end < min(start + min_run, len(values)):
        key = values[end]
        index = bisect_right(values, key, start, end)
        values[index + 1 : end + 1] = values[index:end]
        values[index] = key
        end += 1
    return Run(start, end - start)


def balance_stack(values: list[int], runs: list[Run]) -> None:
    while len(runs) > 1:
        top = len(runs) - 1
        if is_too_short(runs, top - 2) or is_too_short(runs, top - 3):
            # Środkową serię scalamy z krótszą sąsiadką.
            is_left_shorter = runs[top - 2].length < runs[top].length
            merge_runs(values, runs, top - 2 if is_left_shorter else top - 1)
        elif runs[top - 1].length <= runs[top].length:
            merge_runs(values, runs, top - 1)
        else:
            break


def is_too_short(runs: list[Run], i: int) -> bool:
    """Seria ma być dłuższa niż dwie następne razem."""
    return i >= 0 and runs[i].length <= runs[i + 1].length + runs[i + 2].length


def merge_runs(values: list[int], runs: list[Run], index: int) -> None:
    left = runs[index]
    right = runs.pop(index + 1)
    merge_ranges(values, left.start, right.start, right.start + right.length)
    runs[index] = Run(left.start, left.length + right.length)


def merge_ranges(values: list[int], start: int, middle: int, end: int) -> None:
    buffer = values[start:middle]
    i, j, k = 0, middle, start
    left_wins = right_wins = 0
    while i < len(buffer) and j < end:
        if buffer[i] <= values[j]:
            left_wins += 1
            right_wins = 0
            stop = i + 1
            if left_wins >= MIN_GALLOP:
                stop = find_block_end(
                    buffer, stop, len(buffer), values[j], skip_equal=True
                )
            values[k : k + stop - i] = buffer[i:stop]
            k += stop - i
            i = stop
        else:
            right_wins += 1
            left_wins = 0
            stop = j + 1
            if right_wins >= MIN_GALLOP:
                stop = find_block_end(
                    values, stop, end, buffer[i], skip_equal=False
                )
            values[k : k + stop - j] = values[j:stop]
            k += stop - j
            j = stop
    values[k:j] = buffer[i:]


def find_block_end(
    values: list[int], low: int, high: int, key: int, skip_equal: bool
) -> int:
    """Galop: mija elementy mniejsze od key, a przy skip_equal też równe."""
    step = 1
    while low + step <= high:
        probe = low + step - 1
        precedes = values[probe] <= key if skip_equal else values[probe] < key
        if not precedes:
            high = probe
            break
        low = probe + 1
        step *= 2
    find_boundary = bisect_right if skip_equal else bisect_left
    return find_boundary(values, key, low, high)


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    timsort(values)
    print(*values)


if __name__ == "__main__":
    main()
