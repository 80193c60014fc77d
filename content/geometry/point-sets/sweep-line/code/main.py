# Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
# Wejście: n, a potem n odcinków x1 y1 x2 y2.
# Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.
import sys
from enum import IntEnum
from typing import NamedTuple


class Segment(NamedTuple):
    x1: int
    y1: int
    x2: int
    y2: int


# Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
class EventKind(IntEnum):
    INSERT = 0
    QUERY = 1
    REMOVE = 2


class Event(NamedTuple):
    x: int
    kind: EventKind
    low: int
    high: int


class FenwickTree:
    def __init__(self, size: int) -> None:
        self._sums = [0] * (size + 1)

    def add_value(self, index: int, delta: int) -> None:
        i = index + 1
        while i < len(self._sums):
            self._sums[i] += delta
            i += i & -i

    def sum_prefix(self, length: int) -> int:
        total = 0
        while length > 0:
            total += self._sums[length]
            length -= length & -length
        return total


def create_events(segments: list[Segment]) -> list[Event]:
    events = []
    for x1, y1, x2, y2 in segments:
        if x1 == x2:
            events.append(Event(x1, EventKind.QUERY, min(y1, y2), max(y1, y2)))
        else:
            events.append(Event(min(x1, x2), EventKind.INSERT, y1, y1))
            events.append(Event(max(x1, x2), EventKind.REMOVE, y1, y1))
    return sorted(events)


def count_intersections(segments: list[Segment]) -> int:
    # Kompresja współrzędnych: różne y dostają rosnąco numery od 0.
    heights = {y for _, y1, _, y2 in segments for y in (y1, y2)}
    ranks = {y: rank for rank, y in enumerate(sorted(heights))}
    active = FenwickTree(len(ranks))
    total = 0
    for event in create_events(segments):
        low, high = ranks[event.low], ranks[event.high]
        match event.kind:
            case EventKind.INSERT:
                active.add_value(low, 1)
            case EventKind.QUERY:
                total += active.sum_prefix(high + 1) - active.sum_prefix(low)
            case EventKind.REMOVE:
                active.add_value(low, -1)
    return total


def main() -> None:
    n, *numbers = map(int, sys.stdin.read().split())
    segments = [Segment(*numbers[i : i + 4]) for i in range(0, 4 * n, 4)]
    print(count_intersections(segments))


if __name__ == "__main__":
    main()
