# Stos w tablicy, która po zapełnieniu podwaja długość.
# Wejście: q, a potem q poleceń: push x, pop, top lub size.
# Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.
from typing import Any, Generic, TypeVar

T = TypeVar("T")

INITIAL_CAPACITY = 4


class Stack(Generic[T]):
    def __init__(self) -> None:
        self._items: list[Any] = [None] * INITIAL_CAPACITY
        self._size = 0  # Zarazem indeks pierwszej wolnej komórki.

    def __len__(self) -> int:
        return self._size

    def push(self, value: T) -> None:
        if self._size == len(self._items):
            self._items += [None] * self._size
        self._items[self._size] = value
        self._size += 1

    def top(self) -> T:
        if self._size == 0:
            raise IndexError("stack is empty")
        return self._items[self._size - 1]

    def pop(self) -> T:
        value = self.top()
        self._size -= 1
        # Pozostawiona referencja nie pozwoliłaby zwolnić obiektu.
        self._items[self._size] = None
        return value


def main() -> None:
    stack: Stack[int] = Stack()
    for _ in range(int(input())):
        match input().split():
            case ["push", value]:
                stack.push(int(value))
            case ["pop"]:
                print(stack.pop() if stack else "BRAK")
            case ["top"]:
                print(stack.top() if stack else "BRAK")
            case ["size"]:
                print(len(stack))


if __name__ == "__main__":
    main()
