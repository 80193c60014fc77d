# Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
# Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
# Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.
from collections.abc import Iterator
from typing import Any, Generic, TypeVar

T = TypeVar("T")


class DynamicArray(Generic[T]):
    def __init__(self) -> None:
        # Ta lista udaje blok pamięci: nigdy nie zmieniamy jej długości.
        self._items: list[Any] = [None]
        self._size = 0

    @property
    def capacity(self) -> int:
        return len(self._items)

    def __len__(self) -> int:
        return self._size

    def __iter__(self) -> Iterator[T]:
        return (self._items[i] for i in range(self._size))

    def __getitem__(self, index: int) -> T:
        self._check_index(index, self._size - 1)
        return self._items[index]

    def __setitem__(self, index: int, value: T) -> None:
        self._check_index(index, self._size - 1)
        self._items[index] = value

    def append(self, value: T) -> None:
        self.insert(self._size, value)

    def insert(self, index: int, value: T) -> None:
        self._check_index(index, self._size)
        if self._size == self.capacity:
            self._resize_block(2 * self.capacity)
        # Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
        for j in range(self._size, index, -1):
            self._items[j] = self._items[j - 1]
        self._items[index] = value
        self._size += 1

    def remove(self, index: int) -> T:
        value = self[index]
        for j in range(index, self._size - 1):
            self._items[j] = self._items[j + 1]
        self._size -= 1
        # Referencja w wolnej komórce blokowałaby odśmiecanie.
        self._items[self._size] = None
        if self.capacity > 1 and 4 * self._size <= self.capacity:
            self._resize_block(self.capacity // 2)
        return value

    @staticmethod
    def _check_index(index: int, max_index: int) -> None:
        if not 0 <= index <= max_index:
            raise IndexError(f"invalid index {index}")

    def _resize_block(self, capacity: int) -> None:
        free_cells = [None] * (capacity - self._size)
        self._items = self._items[: self._size] + free_cells


def main() -> None:
    array: DynamicArray[int] = DynamicArray()
    for _ in range(int(input())):
        try:
            match input().split():
                case ["append", value]:
                    array.append(int(value))
                case ["insert", index, value]:
                    array.insert(int(index), int(value))
                case ["set", index, value]:
                    array[int(index)] = int(value)
                case ["remove", index]:
                    print(array.remove(int(index)))
                case ["get", index]:
                    print(array[int(index)])
        except IndexError:
            print("BRAK")
    print(len(array), array.capacity)
    print(*array)


if __name__ == "__main__":
    main()
