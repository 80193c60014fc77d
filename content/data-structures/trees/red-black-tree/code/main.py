# Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).
from __future__ import annotations

import sys
from collections.abc import Iterator
from dataclasses import dataclass


@dataclass(slots=True, eq=False)
class Node:
    key: int
    parent: Node | None
    red: bool = True
    left: Node | None = None
    right: Node | None = None

    def is_left_child(self) -> bool:
        return self is self.parent.left

    def get_sibling(self) -> Node | None:
        return self.parent.right if self.is_left_child() else self.parent.left


def is_red(node: Node | None) -> bool:
    return node is not None and node.red


def traverse_preorder(node: Node | None) -> Iterator[Node]:
    if node:
        yield node
        yield from traverse_preorder(node.left)
        yield from traverse_preorder(node.right)


class RedBlackTree:
    def __init__(self) -> None:
        self._root: Node | None = None

    def __contains__(self, key: int) -> bool:
        return self._find_node(key) is not None

    def insert(self, key: int) -> None:
        parent = None
        node = self._root
        while node:
            if key == node.key:
                return
            parent = node
            node = node.left if key < node.key else node.right
        leaf = Node(key, parent)
        if parent is None:
            self._root = leaf
        elif key < parent.key:
            parent.left = leaf
        else:
            parent.right = leaf
        self._fix_insertion(leaf)

    def remove(self, key: int) -> None:
        node = self._find_node(key)
        if node is None:
            return
        if node.left and node.right:
            successor = node.right
            while successor.left:
                successor = successor.left
            node.key = successor.key
            node = successor
        child = node.left or node.right
        if child:
            child.red = False
        else:
            # Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
            self._fix_removal(node)
        self._replace_node(node, child)

    def list_preorder(self) -> list[tuple[int, bool]]:
        """Zwraca pary (klucz, czy czerwony)."""
        return [(node.key, node.red) for node in traverse_preorder(self._root)]

    def _find_node(self, key: int) -> Node | None:
        node = self._root
        while node and node.key != key:
            node = node.left if key < node.key else node.right
        return node

    def _replace_node(self, node: Node, replacement: Node | None) -> None:
        if node.parent is None:
            self._root = replacement
        elif node.is_left_child():
            node.parent.left = replacement
        else:
            node.parent.right = replacement
        if replacement:
            replacement.parent = node.parent

    def _rotate_up(self, node: Node) -> None:
        """Rotacja, po której węzeł zajmuje miejsce rodzica."""
        parent = node.parent
        if node.is_left_child():
            self._replace_node(node, node.right)
            node.right = parent
        else:
            self._replace_node(node, node.left)
            node.left = parent
        self._replace_node(parent, node)
        parent.parent = node

    def _fix_insertion(self, node: Node) -> None:
        while is_red(node.parent):
            parent = node.parent
            grandparent = parent.parent
            uncle = parent.get_sibling()
            if is_red(uncle):
                # W1: konflikt może się powtórzyć dwa poziomy wyżej.
                parent.red = uncle.red = False
                grandparent.red = True
                node = grandparent
            elif node.is_left_child() != parent.is_left_child():
                # W2: prostujemy zygzak.
                self._rotate_up(node)
                node = parent
            else:
                # W3: czarny rodzic zajmuje miejsce dziadka.
                parent.red = False
                grandparent.red = True
                self._rotate_up(parent)
        self._root.red = False

    def _fix_removal(self, node: Node) -> None:
        """Uzupełnia niedobór czerni na ścieżkach przez node."""
        while node.parent and not node.red:
            parent = node.parent
            sibling = node.get_sibling()
            if node.is_left_child():
                near, far = sibling.left, sibling.right
            else:
                near, far = sibling.right, sibling.left
            if sibling.red:
                # U1: nowy brat będzie czarny.
                sibling.red = False
                parent.red = True
                self._rotate_up(sibling)
            elif not is_red(near) and not is_red(far):
                # U2: niedobór przechodzi na rodzica.
                sibling.red = True
                node = parent
            elif not is_red(far):
                # U3: sprowadzamy układ do U4.
                near.red = False
                sibling.red = True
                self._rotate_up(near)
            else:
                # U4: nad node przybywa czarny węzeł.
                sibling.red = parent.red
                parent.red = far.red = False
                self._rotate_up(sibling)
                return
        node.red = False


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    tree = RedBlackTree()
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        if command == "+":
            tree.insert(key)
        elif command == "-":
            tree.remove(key)
        else:
            print("TAK" if key in tree else "NIE")
    print(*(f"{key}*" if red else key for key, red in tree.list_preorder()))


if __name__ == "__main__":
    main()
