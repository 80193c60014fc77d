# Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
from __future__ import annotations

import sys
from dataclasses import dataclass


@dataclass(slots=True, eq=False)
class Node:
    key: int
    parent: Node | None = None
    left: Node | None = None
    right: Node | None = None


class SplayTree:
    def __init__(self) -> None:
        self._root: Node | None = None

    def __contains__(self, key: int) -> bool:
        """Przebudowuje drzewo także wtedy, gdy klucza nie ma."""
        if self._root is None:
            return False
        self._splay_node(self._find_last_visited(key))
        return self._root.key == key

    def insert(self, key: int) -> None:
        if self._root is None:
            self._root = Node(key)
            return
        node = self._find_last_visited(key)
        if key < node.key:
            node.left = Node(key, node)
            node = node.left
        elif key > node.key:
            node.right = Node(key, node)
            node = node.right
        self._splay_node(node)

    def remove(self, key: int) -> None:
        if key not in self:
            return
        # Wyszukiwanie wyniosło usuwany klucz do korzenia.
        left, right = self._root.left, self._root.right
        self._replace_node(self._root, left or right)
        if left:
            # Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
            self._splay_node(self._find_last_visited(key))
            self._root.right = right
            if right:
                right.parent = self._root

    def list_preorder(self) -> list[int]:
        """Używa stosu, bo drzewo może być za wysokie na rekurencję."""
        keys = []
        stack = [self._root]
        while stack:
            if node := stack.pop():
                keys.append(node.key)
                stack += [node.right, node.left]
        return keys

    def _find_last_visited(self, key: int) -> Node:
        """Drzewo nie może być puste."""
        node = self._root
        while key != node.key:
            child = node.left if key < node.key else node.right
            if child is None:
                break
            node = child
        return node

    def _replace_node(self, node: Node, replacement: Node | None) -> None:
        if node.parent is None:
            self._root = replacement
        elif node is node.parent.left:
            node.parent.left = replacement
        else:
            node.parent.right = replacement
        if replacement:
            replacement.parent = node.parent

    def _rotate_up(self, node: Node) -> None:
        parent = node.parent
        if node is parent.left:
            self._replace_node(node, node.right)
            node.right = parent
        else:
            self._replace_node(node, node.left)
            node.left = parent
        self._replace_node(parent, node)
        parent.parent = node

    def _splay_node(self, node: Node) -> None:
        while parent := node.parent:
            if grandparent := parent.parent:
                # Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
                is_zig_zig = (node is parent.left) == (
                    parent is grandparent.left
                )
                self._rotate_up(parent if is_zig_zig else node)
            self._rotate_up(node)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    tree = SplayTree()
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
