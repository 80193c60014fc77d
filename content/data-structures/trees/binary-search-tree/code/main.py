# Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
# Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
# Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.
from __future__ import annotations

import sys
from dataclasses import dataclass


@dataclass(slots=True)
class Node:
    key: int
    left: Node | None = None
    right: Node | None = None


class BinarySearchTree:
    def __init__(self) -> None:
        self._root: Node | None = None

    def __contains__(self, key: int) -> bool:
        _, node = self._find_position(key)
        return node is not None

    def insert(self, key: int) -> None:
        parent, node = self._find_position(key)
        if node is None:
            self._set_link(parent, key, Node(key))

    def remove(self, key: int) -> None:
        parent, node = self._find_position(key)
        if node is None:
            return
        if node.left and node.right:
            # Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
            parent, successor = node, node.right
            while successor.left:
                parent, successor = successor, successor.left
            self._set_link(parent, successor.key, successor.right)
            node.key = successor.key
        else:
            self._set_link(parent, key, node.left or node.right)

    def find_successor(self, key: int) -> int | None:
        candidate = None
        node = self._root
        while node:
            if node.key > key:
                candidate = node.key
                node = node.left
            else:
                node = node.right
        return candidate

    def find_predecessor(self, key: int) -> int | None:
        candidate = None
        node = self._root
        while node:
            if node.key < key:
                candidate = node.key
                node = node.right
            else:
                node = node.left
        return candidate

    def list_preorder(self) -> list[int]:
        # Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
        keys = []
        stack = [self._root]
        while stack:
            if node := stack.pop():
                keys.append(node.key)
                stack += [node.right, node.left]
        return keys

    def _find_position(self, key: int) -> tuple[Node | None, Node | None]:
        """Zwraca rodzica i węzeł, na których kończy się szukanie klucza."""
        parent, node = None, self._root
        while node and node.key != key:
            parent = node
            node = node.left if key < node.key else node.right
        return parent, node

    def _set_link(
        self, parent: Node | None, key: int, child: Node | None
    ) -> None:
        """Podpina dziecko po tej stronie rodzica, po której leży klucz."""
        if parent is None:
            self._root = child
        elif key < parent.key:
            parent.left = child
        else:
            parent.right = child


def format_key(key: int | None) -> str:
    return "BRAK" if key is None else str(key)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    tree = BinarySearchTree()
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        match command:
            case "+":
                tree.insert(key)
            case "-":
                tree.remove(key)
            case "?":
                print("TAK" if key in tree else "NIE")
            case ">":
                print(format_key(tree.find_successor(key)))
            case "<":
                print(format_key(tree.find_predecessor(key)))
    print(*tree.list_preorder())


if __name__ == "__main__":
    main()
