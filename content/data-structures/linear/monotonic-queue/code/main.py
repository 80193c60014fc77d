# Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
# Wejście: n i k, a potem n liczb całkowitych.
# Wyjście: maksima kolejnych okien w jednym wierszu.
import sys
from collections import deque
from typing import NamedTuple


class Candidate(NamedTuple):
    position: int
    value: int


class MonotonicQueue:
    def __init__(self) -> None:
        # Wartości kandydatów maleją, a okno to numery od _left do _right - 1.
        self._candidates: deque[Candidate] = deque()
        self._left = 0
        self._right = 0

    def add_value(self, value: int) -> None:
        # Starszy element, który nie jest większy, nie będzie już potrzebny.
        while self._candidates and self._candidates[-1].value <= value:
            self._candidates.pop()
        self._candidates.append(Candidate(self._right, value))
        self._right += 1

    def remove_oldest(self) -> None:
        # Najstarszy element okna mógł zostać wyparty już wcześniej.
        if self._get_front().position == self._left:
            self._candidates.popleft()
        self._left += 1

    def get_maximum(self) -> int:
        return self._get_front().value

    def _get_front(self) -> Candidate:
        if not self._candidates:
            raise IndexError("queue is empty")
        return self._candidates[0]


def find_window_maxima(values: list[int], k: int) -> list[int]:
    queue = MonotonicQueue()
    maxima = []
    for i, value in enumerate(values):
        if i >= k:
            queue.remove_oldest()
        queue.add_value(value)
        if i >= k - 1:
            maxima.append(queue.get_maximum())
    return maxima


def main() -> None:
    _, k, *values = map(int, sys.stdin.read().split())
    print(*find_window_maxima(values, k))


if __name__ == "__main__":
    main()
