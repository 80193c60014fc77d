# Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
# Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
# Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.
from __future__ import annotations

import sys
from collections import deque


class Node:
    def __init__(self) -> None:
        self.children: dict[str, Node] = {}
        self.pattern: str | None = None
        # Najdłuższy sufiks właściwy obecny w drzewie.
        self.suffix_link: Node | None = None
        # Najdłuższy sufiks właściwy, który jest wzorcem.
        self.output_link: Node | None = None

    def get_longest_match(self) -> Node | None:
        return self if self.pattern is not None else self.output_link


class AhoCorasick:
    def __init__(self, patterns: list[str]) -> None:
        self._root = Node()
        for pattern in patterns:
            self._insert_pattern(pattern)
        self._build_links()

    def find_matches(self, text: str) -> list[tuple[int, str]]:
        matches = []
        node = self._root
        for end, symbol in enumerate(text, start=1):
            node = self._follow_symbol(node, symbol)
            output = node.get_longest_match()
            while output is not None:
                matches.append((end - len(output.pattern), output.pattern))
                output = output.output_link
        return matches

    def _insert_pattern(self, pattern: str) -> None:
        node = self._root
        for symbol in pattern:
            if symbol not in node.children:
                node.children[symbol] = Node()
            node = node.children[symbol]
        node.pattern = pattern

    def _build_links(self) -> None:
        # Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
        queue = deque([self._root])
        while queue:
            parent = queue.popleft()
            for symbol, child in parent.children.items():
                suffix = self._follow_symbol(parent.suffix_link, symbol)
                child.suffix_link = suffix
                child.output_link = suffix.get_longest_match()
                queue.append(child)

    def _follow_symbol(self, node: Node | None, symbol: str) -> Node:
        while node is not None:
            if symbol in node.children:
                return node.children[symbol]
            node = node.suffix_link
        return self._root


def main() -> None:
    text, count, *patterns = (line.rstrip("\r\n") for line in sys.stdin)
    matches = AhoCorasick(patterns[: int(count)]).find_matches(text)
    print(len(matches))
    for start, pattern in matches:
        print(start, pattern)


if __name__ == "__main__":
    main()
