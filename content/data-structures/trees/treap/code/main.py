# Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
from __future__ import annotations

import sys
from collections.abc import Iterator
from dataclasses import dataclass

MULTIPLIER = 48271
MODULUS = 2**31 - 1


@dataclass(slots=True)
class Node:
    key: int
    priority: int
    left: Node | None = None
    right: Node | None = None


class Treap:
    def __init__(self, seed: int) -> None:
        """Ziarno musi być liczbą od 1 do MODULUS - 1."""
        self._root: Node | None = None
        self._random_state = seed

    def __contains__(self, key: int) -> bool:
        node = self._root
        while node and node.key != key:
            node = node.left if key < node.key else node.right
        return node is not None

    def insert(self, key: int) -> None:
        if key in self:
            return
        left, right = split_tree(self._root, key)
        node = Node(key, self._generate_priority())
        self._root = merge_trees(merge_trees(left, node), right)

    def remove(self, key: int) -> None:
        self._root = remove_key(self._root, key)

    def list_preorder(self) -> list[int]:
        return list(traverse_preorder(self._root))

    def _generate_priority(self) -> int:
        self._random_state = self._random_state * MULTIPLIER % MODULUS
        return self._random_state


def split_tree(node: Node | None, key: int) -> tuple[Node | None, Node | None]:
    """Zwraca drzewo kluczy mniejszych od key i drzewo pozostałych."""
    if node is None:
        return None, None
    if node.key < key:
        node.right, right = split_tree(node.right, key)
        return node, right
    left, node.left = split_tree(node.left, key)
    return left, node


def merge_trees(left: Node | None, right: Node | None) -> Node | None:
    """Każdy klucz z left musi być mniejszy od każdego klucza z right."""
    if left is None or right is None:
        return left or right
    if left.priority > right.priority:
        left.right = merge_trees(left.right, right)
        return left
    right.left = merge_trees(left, right.left)
    return right


def remove_key(node: Node | None, key: int) -> Node | None:
    if node is None:
        return None
    if key == node.key:
        return merge_trees(node.left, node.right)
    if key < node.key:
        node.left = remove_key(node.left, key)
    else:
        node.right = remove_key(node.right, key)
    return node


def traverse_preorder(node: Node | None) -> Iterator[int]:
    if node:
        yield node.key
        yield from traverse_preorder(node.left)
        yield from traverse_preorder(node.right)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    treap = Treap(seed=123456789)
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        if command == "+":
            treap.insert(key)
        elif command == "-":
            treap.remove(key)
        else:
            print("TAK" if key in treap else "NIE")
    print(*treap.list_preorder())


if __name__ == "__main__":
    main()
