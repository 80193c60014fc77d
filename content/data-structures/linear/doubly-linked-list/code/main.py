# Lista dwukierunkowa, cykliczna, z wartownikiem.
# Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
# Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.
from collections.abc import Iterator
from typing import Any, Generic, TypeVar

T = TypeVar("T")


class Node(Generic[T]):
    def __init__(self, value: T) -> None:
        self.value = value
        # Samotny węzeł, taki jak wartownik pustej listy, wskazuje na siebie.
        self.previous = self
        self.next = self


class DoublyLinkedList(Generic[T]):
    def __init__(self) -> None:
        self._sentinel: Node[Any] = Node(None)

    def __bool__(self) -> bool:
        return self._sentinel.next is not self._sentinel

    @property
    def first(self) -> Node[T] | None:
        return self._sentinel.next if self else None

    @property
    def last(self) -> Node[T] | None:
        return self._sentinel.previous if self else None

    def insert_after(self, previous: Node[T], value: T) -> Node[T]:
        node = Node(value)
        node.previous = previous
        node.next = previous.next
        node.previous.next = node
        node.next.previous = node
        return node

    def insert_before(self, next_node: Node[T], value: T) -> Node[T]:
        return self.insert_after(next_node.previous, value)

    def push_front(self, value: T) -> Node[T]:
        return self.insert_after(self._sentinel, value)

    def push_back(self, value: T) -> Node[T]:
        return self.insert_before(self._sentinel, value)

    def remove(self, node: Node[T]) -> T:
        """Węzeł musi należeć do listy."""
        node.previous.next = node.next
        node.next.previous = node.previous
        return node.value

    def find(self, value: T) -> Node[T] | None:
        """Zwraca pierwszy węzeł o podanej wartości."""
        node = self._sentinel.next
        while node is not self._sentinel:
            if node.value == value:
                return node
            node = node.next
        return None

    def __iter__(self) -> Iterator[T]:
        node = self._sentinel.next
        while node is not self._sentinel:
            yield node.value
            node = node.next

    def __reversed__(self) -> Iterator[T]:
        node = self._sentinel.previous
        while node is not self._sentinel:
            yield node.value
            node = node.previous


def main() -> None:
    _, command_count = map(int, input().split())
    tracks: DoublyLinkedList[int] = DoublyLinkedList()
    # nodes[x] to węzeł z numerem x, więc nie trzeba go szukać.
    nodes: dict[int, Node[int]] = {}

    def run_removal(node: Node[int] | None) -> None:
        if node is None:
            print("BRAK")
        else:
            del nodes[node.value]
            print(tracks.remove(node))

    for _ in range(command_count):
        command, *parameters = input().split()
        match [command, *map(int, parameters)]:
            case ["push_front", x]:
                nodes[x] = tracks.push_front(x)
            case ["push_back", x]:
                nodes[x] = tracks.push_back(x)
            case ["insert_after", y, x]:
                nodes[x] = tracks.insert_after(nodes[y], x)
            case ["insert_before", y, x]:
                nodes[x] = tracks.insert_before(nodes[y], x)
            case ["remove", x]:
                run_removal(nodes.get(x))
            case ["find", x]:
                print("TAK" if tracks.find(x) else "NIE")
            case ["pop_front"]:
                run_removal(tracks.first)
            case ["pop_back"]:
                run_removal(tracks.last)
    print(*tracks)
    print(*reversed(tracks))


if __name__ == "__main__":
    main()
