# Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
# Wejście: q, a potem q poleceń, każde w osobnym wierszu.
# Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.
from __future__ import annotations

from collections.abc import Iterator
from typing import Generic, TypeVar

T = TypeVar("T")


class Node(Generic[T]):
    def __init__(self, value: T, next_node: Node[T] | None) -> None:
        self.value = value
        self.next = next_node


class SinglyLinkedList(Generic[T]):
    def __init__(self) -> None:
        self._head: Node[T] | None = None
        self._tail: Node[T] | None = None

    def __bool__(self) -> bool:
        return self._head is not None

    def __iter__(self) -> Iterator[T]:
        node = self._head
        while node:
            yield node.value
            node = node.next

    def push_front(self, value: T) -> None:
        self._head = Node(value, self._head)
        if self._tail is None:
            self._tail = self._head

    def push_back(self, value: T) -> None:
        if self._tail is None:
            self.push_front(value)
        else:
            self.insert_after(self._tail, value)

    def insert_after(self, previous: Node[T], value: T) -> None:
        previous.next = Node(value, previous.next)
        if self._tail is previous:
            self._tail = previous.next

    def find(self, value: T) -> Node[T] | None:
        """Zwraca pierwszy węzeł o podanej wartości."""
        node = self._head
        while node and node.value != value:
            node = node.next
        return node

    def pop_front(self) -> T:
        if self._head is None:
            raise IndexError("list is empty")
        value = self._head.value
        self._unlink_node(None, self._head)
        return value

    def remove(self, value: T) -> bool:
        previous, node = None, self._head
        while node:
            if node.value == value:
                self._unlink_node(previous, node)
                return True
            previous, node = node, node.next
        return False

    def reverse(self) -> None:
        # Od previous zaczyna się część odwrócona, a od node nietknięta.
        previous, node = None, self._head
        while node:
            next_node = node.next
            node.next = previous
            previous, node = node, next_node
        self._head, self._tail = self._tail, self._head

    def _unlink_node(self, previous: Node[T] | None, node: Node[T]) -> None:
        # Tylko głowa nie ma poprzednika.
        if previous is None:
            self._head = node.next
        else:
            previous.next = node.next
        if self._tail is node:
            self._tail = previous


def main() -> None:
    numbers: SinglyLinkedList[int] = SinglyLinkedList()
    for _ in range(int(input())):
        match input().split():
            case ["push_front", value]:
                numbers.push_front(int(value))
            case ["push_back", value]:
                numbers.push_back(int(value))
            case ["insert_after", key, value]:
                if previous := numbers.find(int(key)):
                    numbers.insert_after(previous, int(value))
                else:
                    print("BRAK")
            case ["pop_front"]:
                print(numbers.pop_front() if numbers else "BRAK")
            case ["remove", value]:
                if not numbers.remove(int(value)):
                    print("BRAK")
            case ["find", value]:
                print("TAK" if numbers.find(int(value)) else "NIE")
            case ["reverse"]:
                numbers.reverse()
    print(*numbers)


if __name__ == "__main__":
    main()
