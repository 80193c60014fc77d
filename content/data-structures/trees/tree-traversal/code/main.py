# Przechodzenie drzewa binarnego w głąb i poziomami.
# Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
# Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.
from __future__ import annotations

import sys
from collections import deque
from collections.abc import Callable
from dataclasses import dataclass

Visitor = Callable[[str], None]


@dataclass(slots=True)
class Node:
    label: str
    left: Node | None = None
    right: Node | None = None


def traverse_preorder(node: Node | None, visit: Visitor) -> None:
    if node:
        visit(node.label)
        traverse_preorder(node.left, visit)
        traverse_preorder(node.right, visit)


def traverse_inorder(node: Node | None, visit: Visitor) -> None:
    if node:
        traverse_inorder(node.left, visit)
        visit(node.label)
        traverse_inorder(node.right, visit)


def traverse_postorder(node: Node | None, visit: Visitor) -> None:
    if node:
        traverse_postorder(node.left, visit)
        traverse_postorder(node.right, visit)
        visit(node.label)


def traverse_level_order(root: Node | None, visit: Visitor) -> None:
    queue = deque([root] if root else [])
    while queue:
        node = queue.popleft()
        visit(node.label)
        if node.left:
            queue.append(node.left)
        if node.right:
            queue.append(node.right)


def get_height(node: Node | None) -> int:
    """Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1."""
    if node is None:
        return -1
    return 1 + max(get_height(node.left), get_height(node.right))


def read_tree(n: int) -> Node | None:
    rows = [input().split() for _ in range(n)]
    nodes = {i: Node(label) for i, (label, _, _) in enumerate(rows)}
    for i, (_, left, right) in enumerate(rows):
        nodes[i].left = nodes.get(int(left))
        nodes[i].right = nodes.get(int(right))
    return nodes.get(0)


def main() -> None:
    n = int(input())
    root = read_tree(n)
    # Drzewo może być ścieżką, a wtedy rekurencja ma n poziomów.
    sys.setrecursionlimit(sys.getrecursionlimit() + n)
    for traverse in (
        traverse_preorder,
        traverse_inorder,
        traverse_postorder,
        traverse_level_order,
    ):
        labels: list[str] = []
        traverse(root, labels.append)
        print(*labels)
    print(get_height(root))


if __name__ == "__main__":
    main()
