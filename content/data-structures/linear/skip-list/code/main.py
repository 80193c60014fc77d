# Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.
import sys
from collections.abc import Iterator

MAX_HEIGHT = 32
MULTIPLIER = 48271
MODULUS = 2**31 - 1


class Node:
    def __init__(self, key: int, height: int) -> None:
        self.key = key
        self.next: list[Node | None] = [None] * height


class SkipList:
    def __init__(self, seed: int) -> None:
        """Ziarno musi być liczbą od 1 do MODULUS - 1."""
        # Klucza głowy nigdy nie odczytujemy.
        self._head = Node(0, MAX_HEIGHT)
        self._random_state = seed
        self.level_count = 0

    def __contains__(self, key: int) -> bool:
        node = self._find_predecessors(key)[0].next[0]
        return node is not None and node.key == key

    def insert(self, key: int) -> None:
        predecessors = self._find_predecessors(key)
        successor = predecessors[0].next[0]
        if successor is not None and successor.key == key:
            return
        height = self._generate_height()
        node = Node(key, height)
        for level in range(height):
            node.next[level] = predecessors[level].next[level]
            predecessors[level].next[level] = node
        self.level_count = max(self.level_count, height)

    def remove(self, key: int) -> None:
        predecessors = self._find_predecessors(key)
        node = predecessors[0].next[0]
        if node is None or node.key != key:
            return
        for level, successor in enumerate(node.next):
            predecessors[level].next[level] = successor
            if self._head.next[level] is None:
                self.level_count -= 1

    def traverse_level(self, level: int) -> Iterator[int]:
        node = self._head.next[level]
        while node is not None:
            yield node.key
            node = node.next[level]

    def _find_predecessors(self, key: int) -> list[Node]:
        # Na pustych poziomach poprzednikiem pozostaje głowa.
        predecessors = [self._head] * MAX_HEIGHT
        node = self._head
        for level in reversed(range(self.level_count)):
            while (successor := node.next[level]) and successor.key < key:
                node = successor
            predecessors[level] = node
        return predecessors

    def _generate_height(self) -> int:
        # Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2.
        height = 1
        while height < MAX_HEIGHT and self._generate_bit() == 1:
            height += 1
        return height

    def _generate_bit(self) -> int:
        self._random_state = self._random_state * MULTIPLIER % MODULUS
        return self._random_state % 2


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    skip_list = SkipList(seed=324)
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        if command == "+":
            skip_list.insert(key)
        elif command == "-":
            skip_list.remove(key)
        else:
            print("TAK" if key in skip_list else "NIE")
    for level in reversed(range(skip_list.level_count)):
        print(*skip_list.traverse_level(level))


if __name__ == "__main__":
    main()
