# Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
# Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
# Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.
from __future__ import annotations

from dataclasses import dataclass, field


@dataclass(slots=True, eq=False)
class Node:
    """Ścieżka od korzenia do węzła to depth znaków od pozycji start."""

    start: int
    depth: int
    link: Node | None = None
    children: dict[str, Node] = field(default_factory=dict)


class SuffixTree:
    def __init__(self, text: str) -> None:
        text += "$"
        self._text = text
        self._root = Node(0, 0)
        self.longest_repeat = 0
        node = self._root
        # Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
        j = 0
        for i, letter in enumerate(text):
            previous = None
            while j <= i:
                node = self._skip_edges(node, j, i - j)
                child = node.children.get(text[j + node.depth])
                is_present = child and text[child.start + i - j] == letter
                parent = node
                if child and not is_present:
                    parent = self._split_edge(node, child, i - j)
                if previous:
                    previous.link = parent
                # Krótsze sufiksy też już są w drzewie.
                if is_present:
                    break
                self._attach_child(parent, Node(j, len(text) - j))
                previous = parent
                node = node.link or self._root
                j += 1

    def find_occurrences(self, pattern: str) -> list[int]:
        """Zwraca nieposortowane pozycje wystąpień."""
        node = self._find_node(pattern)
        stack = [node] if node else []
        positions = []
        while stack:
            node = stack.pop()
            if not node.children:
                positions.append(node.start)
            stack.extend(node.children.values())
        return positions

    def _attach_child(self, parent: Node, child: Node) -> None:
        parent.children[self._text[child.start + parent.depth]] = child

    def _skip_edges(self, node: Node, j: int, depth: int) -> Node:
        """Schodzi wzdłuż sufiksu j całymi krawędziami do głębokości depth."""
        while True:
            child = node.children.get(self._text[j + node.depth])
            if child is None or child.depth > depth:
                return node
            node = child

    def _split_edge(self, parent: Node, child: Node, depth: int) -> Node:
        middle = Node(child.start, depth)
        self._attach_child(parent, middle)
        self._attach_child(middle, child)
        self.longest_repeat = max(self.longest_repeat, depth)
        return middle

    def _find_node(self, pattern: str) -> Node | None:
        node = self._root
        for h, letter in enumerate(pattern):
            if h == node.depth:
                node = node.children.get(letter)
            if node is None or self._text[node.start + h] != letter:
                return None
        return node


def main() -> None:
    tree = SuffixTree(input().strip())
    print(tree.longest_repeat)
    for _ in range(int(input())):
        positions = tree.find_occurrences(input().strip())
        print(len(positions), *sorted(positions))


if __name__ == "__main__":
    main()
