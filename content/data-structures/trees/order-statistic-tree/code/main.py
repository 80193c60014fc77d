# Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
# Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
# Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.
from __future__ import annotations

from dataclasses import dataclass

# Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
MAX_WEIGHT_RATIO = 3
DOUBLE_ROTATION_RATIO = 2


@dataclass(slots=True)
class Node:
    key: int
    size: int = 1
    left: Node | None = None
    right: Node | None = None


class OrderStatisticTree:
    def __init__(self) -> None:
        self._root: Node | None = None

    def insert(self, key: int) -> None:
        self._root = insert_key(self._root, key)

    def remove(self, key: int) -> None:
        """Usuwa jedno wystąpienie klucza, jeśli istnieje."""
        self._root = remove_key(self._root, key)

    def select_key(self, index: int) -> int | None:
        """Najmniejszy klucz ma indeks 0."""
        node = self._root
        while node:
            left_size = get_size(node.left)
            if index == left_size:
                return node.key
            if index < left_size:
                node = node.left
            else:
                index -= left_size + 1
                node = node.right
        return None

    def get_rank(self, key: int) -> int:
        """Zwraca liczbę kluczy mniejszych od key."""
        rank = 0
        node = self._root
        while node:
            if key <= node.key:
                node = node.left
            else:
                rank += get_size(node.left) + 1
                node = node.right
        return rank


def get_size(node: Node | None) -> int:
    return node.size if node else 0


def get_weight(node: Node | None) -> int:
    return get_size(node) + 1


def update_size(node: Node) -> None:
    node.size = get_size(node.left) + 1 + get_size(node.right)


def rotate_left(node: Node) -> Node:
    child = node.right
    node.right = child.left
    child.left = node
    # Rozmiar child zależy od rozmiaru node, stąd ta kolejność.
    update_size(node)
    update_size(child)
    return child


def rotate_right(node: Node) -> Node:
    child = node.left
    node.left = child.right
    child.right = node
    update_size(node)
    update_size(child)
    return child


def needs_double_rotation(inner: Node | None, outer: Node | None) -> bool:
    return get_weight(inner) >= DOUBLE_ROTATION_RATIO * get_weight(outer)


def rebalance_node(node: Node) -> Node:
    """Przelicza rozmiar i zwraca nowy korzeń poddrzewa."""
    left_weight, right_weight = get_weight(node.left), get_weight(node.right)
    if left_weight > MAX_WEIGHT_RATIO * right_weight:
        if needs_double_rotation(node.left.right, node.left.left):
            node.left = rotate_left(node.left)
        return rotate_right(node)
    if right_weight > MAX_WEIGHT_RATIO * left_weight:
        if needs_double_rotation(node.right.left, node.right.right):
            node.right = rotate_right(node.right)
        return rotate_left(node)
    update_size(node)
    return node


def insert_key(node: Node | None, key: int) -> Node:
    if node is None:
        return Node(key)
    if key < node.key:
        node.left = insert_key(node.left, key)
    else:
        node.right = insert_key(node.right, key)
    return rebalance_node(node)


def remove_minimum(node: Node) -> tuple[int, Node | None]:
    """Zwraca usunięty klucz i resztę poddrzewa."""
    if node.left is None:
        return node.key, node.right
    minimum, node.left = remove_minimum(node.left)
    return minimum, rebalance_node(node)


def remove_key(node: Node | None, key: int) -> Node | None:
    if node is None:
        return None
    if key < node.key:
        node.left = remove_key(node.left, key)
    elif key > node.key:
        node.right = remove_key(node.right, key)
    elif node.right is None:
        return node.left
    else:
        # Miejsce usuwanego klucza zajmuje jego następnik.
        node.key, node.right = remove_minimum(node.right)
    return rebalance_node(node)


def main() -> None:
    tree = OrderStatisticTree()
    for _ in range(int(input())):
        match input().split():
            case ["insert", key]:
                tree.insert(int(key))
            case ["remove", key]:
                tree.remove(int(key))
            case ["rank", key]:
                print(tree.get_rank(int(key)))
            case ["select", index]:
                selected = tree.select_key(int(index))
                print("BRAK" if selected is None else selected)


if __name__ == "__main__":
    main()
