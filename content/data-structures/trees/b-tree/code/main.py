# B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.
from __future__ import annotations

import sys
from bisect import bisect_left, insort
from dataclasses import dataclass


@dataclass(slots=True)
class Node:
    keys: list[int]
    children: list[Node]  # W liściu lista jest pusta.

    def has_key_at(self, index: int, key: int) -> bool:
        return index < len(self.keys) and self.keys[index] == key

    def find_minimum(self) -> int:
        if self.children:
            return self.children[0].find_minimum()
        return self.keys[0]

    def find_maximum(self) -> int:
        if self.children:
            return self.children[-1].find_maximum()
        return self.keys[-1]

    def split_child(self, index: int) -> None:
        child = self.children[index]
        middle = len(child.keys) // 2
        right = Node(child.keys[middle + 1 :], child.children[middle + 1 :])
        self.keys.insert(index, child.keys[middle])
        self.children.insert(index + 1, right)
        del child.keys[middle:]
        del child.children[middle + 1 :]

    def merge_children(self, index: int) -> None:
        """Scala dzieci index i index + 1 z rozdzielającym je kluczem."""
        left = self.children[index]
        right = self.children.pop(index + 1)
        left.keys += [self.keys.pop(index), *right.keys]
        left.children += right.children

    def borrow_from_left(self, index: int) -> None:
        child, sibling = self.children[index], self.children[index - 1]
        child.keys.insert(0, self.keys[index - 1])
        self.keys[index - 1] = sibling.keys.pop()
        if sibling.children:
            child.children.insert(0, sibling.children.pop())

    def borrow_from_right(self, index: int) -> None:
        child, sibling = self.children[index], self.children[index + 1]
        child.keys.append(self.keys[index])
        self.keys[index] = sibling.keys.pop(0)
        if sibling.children:
            child.children.append(sibling.children.pop(0))


class BTree:
    def __init__(self, min_degree: int) -> None:
        """Stopień minimalny musi wynosić co najmniej 2."""
        self._min_degree = min_degree
        self._root = Node([], [])

    def __contains__(self, key: int) -> bool:
        node = self._root
        while True:
            index = bisect_left(node.keys, key)
            if node.has_key_at(index, key):
                return True
            if not node.children:
                return False
            node = node.children[index]

    def insert(self, key: int) -> None:
        if key in self:
            return
        if self._is_full(self._root):
            self._root = Node([], [self._root])
            self._root.split_child(0)
        # Niezmiennik: node nie jest pełny.
        node = self._root
        while node.children:
            index = bisect_left(node.keys, key)
            if self._is_full(node.children[index]):
                node.split_child(index)
                index = bisect_left(node.keys, key)
            node = node.children[index]
        insort(node.keys, key)

    def remove(self, key: int) -> None:
        # Niezmiennik: node jest korzeniem albo może stracić klucz.
        node = self._root
        while node.children:
            index = bisect_left(node.keys, key)
            if not node.has_key_at(index, key):
                index = self._fill_child(node, index)
            elif self._has_spare_key(node.children[index]):
                # Dalej usuwamy już klucz, który zajął miejsce szukanego.
                key = node.children[index].find_maximum()
                node.keys[index] = key
            elif self._has_spare_key(node.children[index + 1]):
                key = node.children[index + 1].find_minimum()
                node.keys[index] = key
                index += 1
            else:
                node.merge_children(index)
            node = node.children[index]
        if key in node.keys:
            node.keys.remove(key)
        if len(self._root.children) == 1:
            self._root = self._root.children[0]

    def list_levels(self) -> list[list[list[int]]]:
        levels = []
        nodes = [self._root]
        while nodes:
            levels.append([node.keys.copy() for node in nodes])
            nodes = [child for node in nodes for child in node.children]
        return levels

    def _is_full(self, node: Node) -> bool:
        return len(node.keys) == 2 * self._min_degree - 1

    def _has_spare_key(self, node: Node) -> bool:
        return len(node.keys) >= self._min_degree

    def _fill_child(self, parent: Node, index: int) -> int:
        """Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks."""
        children = parent.children
        if self._has_spare_key(children[index]):
            return index
        has_right = index < len(parent.keys)
        if index > 0 and self._has_spare_key(children[index - 1]):
            parent.borrow_from_left(index)
        elif has_right and self._has_spare_key(children[index + 1]):
            parent.borrow_from_right(index)
        else:
            index = index if has_right else index - 1
            parent.merge_children(index)
        return index


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    tree = BTree(min_degree=2)
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        if command == "+":
            tree.insert(key)
        elif command == "-":
            tree.remove(key)
        else:
            print("TAK" if key in tree else "NIE")
    for level in tree.list_levels():
        print(*(f"[{' '.join(map(str, keys))}]" for keys in level))


if __name__ == "__main__":
    main()
