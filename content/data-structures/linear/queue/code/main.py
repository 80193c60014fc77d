# Kolejka w buforze cyklicznym o stałej pojemności c.
# Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
# Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.
from typing import Any, Generic, TypeVar

T = TypeVar("T")


class CircularQueue(Generic[T]):
    def __init__(self, capacity: int) -> None:
        # Kolejka zaczyna się w _head, a za ostatnią komórką wraca do pierwszej.
        self._items: list[Any] = [None] * capacity
        self._head = 0
        self._size = 0

    def __len__(self) -> int:
        return self._size

    def enqueue(self, value: T) -> bool:
        """Zwraca False, gdy kolejka jest pełna."""
        if self._size == len(self._items):
            return False
        self._items[(self._head + self._size) % len(self._items)] = value
        self._size += 1
        return True

    def front(self) -> T:
        if self._size == 0:
            raise IndexError("queue is empty")
        return self._items[self._head]

    def dequeue(self) -> T:
        value = self.front()
        # Bufor nie powinien trzymać w pamięci wydanego obiektu.
        self._items[self._head] = None
        self._head = (self._head + 1) % len(self._items)
        self._size -= 1
        return value


def main() -> None:
    capacity, command_count = map(int, input().split())
    queue: CircularQueue[int] = CircularQueue(capacity)
    for _ in range(command_count):
        match input().split():
            case ["enqueue", value]:
                if not queue.enqueue(int(value)):
                    print("NIE")
            case ["dequeue"]:
                print(queue.dequeue() if queue else "BRAK")
            case ["front"]:
                print(queue.front() if queue else "BRAK")
            case ["size"]:
                print(len(queue))


if __name__ == "__main__":
    main()
