# Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
# Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
# Wyjście: TAK lub NIE dla każdego wyszukiwania.
from __future__ import annotations

import math
import sys
from dataclasses import dataclass

INITIAL_BUCKET_COUNT = 5


@dataclass(slots=True)
class Node:
    key: int
    next: Node | None = None


class ChainedHashSet:
    def __init__(self) -> None:
        self._buckets: list[Node | None] = [None] * INITIAL_BUCKET_COUNT
        self._size = 0

    def __contains__(self, key: int) -> bool:
        node = self._buckets[self._hash_key(key)]
        while node and node.key != key:
            node = node.next
        return node is not None

    def insert(self, key: int) -> None:
        if key in self:
            return
        self._link_node(Node(key))
        self._size += 1
        if self._size > len(self._buckets):
            self._grow_table()

    def remove(self, key: int) -> None:
        index = self._hash_key(key)
        previous, node = None, self._buckets[index]
        while node and node.key != key:
            previous, node = node, node.next
        if node is None:
            return
        if previous is None:
            self._buckets[index] = node.next
        else:
            previous.next = node.next
        self._size -= 1

    def _hash_key(self, key: int) -> int:
        # W Pythonie ta reszta jest nieujemna także dla ujemnego klucza.
        return key % len(self._buckets)

    def _link_node(self, node: Node) -> None:
        index = self._hash_key(node.key)
        node.next = self._buckets[index]
        self._buckets[index] = node

    def _grow_table(self) -> None:
        old_buckets = self._buckets
        bucket_count = 2 * len(old_buckets) + 1
        while not is_prime(bucket_count):
            bucket_count += 1
        self._buckets = [None] * bucket_count
        for head in old_buckets:
            node = head
            while node:
                # Dołączenie do nowego łańcucha nadpisze pole next.
                next_node = node.next
                self._link_node(node)
                node = next_node


def is_prime(number: int) -> bool:
    divisors = range(2, math.isqrt(number) + 1)
    return number >= 2 and all(number % divisor != 0 for divisor in divisors)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    keys = ChainedHashSet()
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        if command == "+":
            keys.insert(key)
        elif command == "-":
            keys.remove(key)
        else:
            print("TAK" if key in keys else "NIE")


if __name__ == "__main__":
    main()
