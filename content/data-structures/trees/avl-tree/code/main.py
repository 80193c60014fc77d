# Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
from __future__ import annotations

import sys
from collections.abc import Iterator
from dataclasses import dataclass


@dataclass(slots=True)
class Node:
    key: int
    height: int = 0
    left: Node | None = None
    right: Node | None = None


class AvlTree:
    def __init__(self) -> None:
        self._root: Node | None = None

    def __contains__(self, key: int) -> bool:
        node = self._root
        while node and node.key != key:
            node = node.left if key < node.key else node.right
        return node is not None

    def insert(self, key: int) -> None:
        self._root = insert_key(self._root, key)

    def remove(self, key: int) -> None:
        self._root = remove_key(self._root, key)

    def list_preorder(self) -> list[int]:
        return list(traverse_preorder(self._root))


def get_height(node: Node | None) -> int:
    return node.height if node else -1


def get_balance(node: Node) -> int:
    return get_height(node.left) - get_height(node.right)


def update_height(node: Node) -> None:
    node.height = 1 + max(get_height(node.left), get_height(node.right))


def rotate_left(node: Node) -> Node:
    child = node.right
    node.right = child.left
    child.left = node
    update_height(node)
    update_height(child)
    return child


def rotate_right(node: Node) -> Node:
    child = node.left
    node.left = child.right
    child.right = node
    update_height(node)
    update_height(child)
    return child


def rebalance_node(node: Node) -> Node:
    """Zwraca nowy korzeń poddrzewa."""
    balance = get_balance(node)
    if balance > 1:
        # Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
        if get_balance(node.left) < 0:
            node.left = rotate_left(node.left)
        return rotate_right(node)
    if balance < -1:
        if get_balance(node.right) > 0:
            node.right = rotate_right(node.right)
        return rotate_left(node)
    update_height(node)
    return node


def insert_key(node: Node | None, key: int) -> Node:
    if node is None:
        return Node(key)
    if key < node.key:
        node.left = insert_key(node.left, key)
    elif key > node.key:
        node.right = insert_key(node.right, key)
    return rebalance_node(node)


def remove_key(node: Node | None, key: int) -> Node | None:
    if node is None:
        return None
    if key < node.key:
        node.left = remove_key(node.left, key)
    elif key > node.key:
        node.right = remove_key(node.right, key)
    elif node.left and node.right:
        # Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
        successor = node.right
        while successor.left:
            successor = successor.left
        node.key = successor.key
        node.right = remove_key(node.right, node.key)
    else:
        return node.left or node.right
    return rebalance_node(node)


def traverse_preorder(node: Node | None) -> Iterator[int]:
    if node:
        yield node.key
        yield from traverse_preorder(node.left)
        yield from traverse_preorder(node.right)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    tree = AvlTree()
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        if command == "+":
            tree.insert(key)
        elif command == "-":
            tree.remove(key)
        else:
            print("TAK" if key in tree else "NIE")
    print(*tree.list_preorder())


if __name__ == "__main__":
    main()
