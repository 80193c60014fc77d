# Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
# Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
# Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.
from collections.abc import Iterator
from typing import Any, Generic, TypeVar

T = TypeVar("T")

INITIAL_CAPACITY = 4


class Deque(Generic[T]):
    def __init__(self) -> None:
        self._items: list[Any] = [None] * INITIAL_CAPACITY
        self._head = 0
        self._size = 0

    def __len__(self) -> int:
        return self._size

    def __iter__(self) -> Iterator[T]:
        return (self[i] for i in range(self._size))

    def __getitem__(self, index: int) -> T:
        if not 0 <= index < self._size:
            raise IndexError(f"invalid index {index}")
        return self._items[self._get_cell_index(index)]

    def get_front(self) -> T:
        return self[0]

    def get_back(self) -> T:
        return self[self._size - 1]

    def push_back(self, value: T) -> None:
        self._grow_if_full()
        self._items[self._get_cell_index(self._size)] = value
        self._size += 1

    def push_front(self, value: T) -> None:
        self._grow_if_full()
        # W Pythonie reszta z dzielenia przez liczbę dodatnią nie bywa ujemna.
        self._head = self._get_cell_index(-1)
        self._items[self._head] = value
        self._size += 1

    def pop_back(self) -> T:
        value = self.get_back()
        self._size -= 1
        self._items[self._get_cell_index(self._size)] = None
        return value

    def pop_front(self) -> T:
        value = self.get_front()
        self._items[self._head] = None
        self._head = self._get_cell_index(1)
        self._size -= 1
        return value

    def _get_cell_index(self, index: int) -> int:
        return (self._head + index) % len(self._items)

    def _grow_if_full(self) -> None:
        if self._size == len(self._items):
            # Kopiujemy według numerów, bo kolejka może być zawinięta.
            self._items = list(self) + [None] * self._size
            self._head = 0


def main() -> None:
    deque: Deque[int] = Deque()
    for _ in range(int(input())):
        try:
            match input().split():
                case ["push_front", value]:
                    deque.push_front(int(value))
                case ["push_back", value]:
                    deque.push_back(int(value))
                case ["pop_front"]:
                    print(deque.pop_front())
                case ["pop_back"]:
                    print(deque.pop_back())
                case ["front"]:
                    print(deque.get_front())
                case ["back"]:
                    print(deque.get_back())
                case ["get", index]:
                    print(deque[int(index)])
        except IndexError:
            print("BRAK")
    print(*deque)


if __name__ == "__main__":
    main()
