# B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
# Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
# Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.
from __future__ import annotations

import sys
from bisect import bisect_left, bisect_right
from dataclasses import dataclass


@dataclass(slots=True)
class Node:
    keys: list[int]
    children: list[Node]  # W liściu lista jest pusta.
    next_leaf: Node | None = None

    def has_key(self, key: int) -> bool:
        index = bisect_left(self.keys, key)
        return index < len(self.keys) and self.keys[index] == key

    def split_child(self, index: int) -> None:
        child = self.children[index]
        middle = len(child.keys) // 2
        if child.children:
            right = Node(child.keys[middle + 1 :], child.children[middle + 1 :])
            del child.children[middle + 1 :]
        else:
            # Liść zachowuje środkowy klucz; rodzic dostaje tylko kopię.
            right = Node(child.keys[middle:], [], child.next_leaf)
            child.next_leaf = right
        self.keys.insert(index, child.keys[middle])
        self.children.insert(index + 1, right)
        del child.keys[middle:]

    def merge_children(self, index: int) -> None:
        """Scala dzieci index i index + 1."""
        left = self.children[index]
        right = self.children.pop(index + 1)
        separator = self.keys.pop(index)
        if left.children:
            left.keys.append(separator)
        left.keys += right.keys
        left.children += right.children
        left.next_leaf = right.next_leaf


class BPlusTree:
    def __init__(self, order: int) -> None:
        """Węzeł inny niż korzeń ma od order do 2 * order kluczy."""
        self._order = order
        self._root = Node([], [])

    def __contains__(self, key: int) -> bool:
        return self._find_leaf(key).has_key(key)

    def find_range(self, low: int, high: int) -> list[int]:
        """Zwraca rosnąco klucze od low do high włącznie."""
        keys = []
        leaf = self._find_leaf(low)
        while leaf:
            end = bisect_right(leaf.keys, high)
            keys += leaf.keys[bisect_left(leaf.keys, low) : end]
            if end < len(leaf.keys):
                break
            leaf = leaf.next_leaf
        return keys

    def insert(self, key: int) -> None:
        self._insert_into_subtree(self._root, key)
        if self._is_overfull(self._root):
            self._root = Node([], [self._root])
            self._root.split_child(0)

    def remove(self, key: int) -> None:
        self._remove_from_subtree(self._root, key)
        if len(self._root.children) == 1:
            self._root = self._root.children[0]

    def list_levels(self) -> list[list[list[int]]]:
        levels = []
        nodes = [self._root]
        while nodes:
            levels.append([node.keys.copy() for node in nodes])
            nodes = [child for node in nodes for child in node.children]
        return levels

    def _is_overfull(self, node: Node) -> bool:
        return len(node.keys) > 2 * self._order

    def _find_leaf(self, key: int) -> Node:
        node = self._root
        while node.children:
            # Klucz równy separatorowi leży na prawo od niego.
            node = node.children[bisect_right(node.keys, key)]
        return node

    def _insert_into_subtree(self, node: Node, key: int) -> None:
        index = bisect_right(node.keys, key)
        if node.children:
            self._insert_into_subtree(node.children[index], key)
            if self._is_overfull(node.children[index]):
                node.split_child(index)
        elif not node.has_key(key):
            node.keys.insert(index, key)

    def _remove_from_subtree(self, node: Node, key: int) -> None:
        if node.children:
            index = bisect_right(node.keys, key)
            self._remove_from_subtree(node.children[index], key)
            if len(node.children[index].keys) < self._order:
                # Scalenie i ponowny podział wyrównują węzeł z bratem.
                left_index = max(index - 1, 0)
                node.merge_children(left_index)
                if self._is_overfull(node.children[left_index]):
                    node.split_child(left_index)
        elif node.has_key(key):
            node.keys.remove(key)


def format_keys(keys: list[int]) -> str:
    return f"[{' '.join(map(str, keys))}]"


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    tree = BPlusTree(order=2)
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        if command == "+":
            tree.insert(key)
        elif command == "-":
            tree.remove(key)
        elif command == "?":
            print("TAK" if key in tree else "NIE")
        else:
            high = int(next(tokens))
            print(format_keys(tree.find_range(key, high)))
    for level in tree.list_levels():
        print(*map(format_keys, level))


if __name__ == "__main__":
    main()
