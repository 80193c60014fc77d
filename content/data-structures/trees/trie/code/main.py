# Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
# Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
# Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.
from __future__ import annotations

import sys
from dataclasses import dataclass, field


@dataclass(slots=True)
class Node:
    children: dict[str, Node] = field(default_factory=dict)
    is_word: bool = False
    # Liczba słów, które kończą się w tym węźle lub pod nim.
    word_count: int = 0


class Trie:
    def __init__(self) -> None:
        self._root = Node()

    def __contains__(self, word: str) -> bool:
        node = self._find_node(word)
        return node is not None and node.is_word

    def insert(self, word: str) -> None:
        if word in self:
            return
        node = self._root
        node.word_count += 1
        for letter in word:
            if letter not in node.children:
                node.children[letter] = Node()
            node = node.children[letter]
            node.word_count += 1
        node.is_word = True

    def remove(self, word: str) -> None:
        if word not in self:
            return
        node = self._root
        node.word_count -= 1
        for letter in word:
            # Z tej gałęzi korzysta tylko usuwane słowo.
            if node.children[letter].word_count == 1:
                del node.children[letter]
                return
            node = node.children[letter]
            node.word_count -= 1
        node.is_word = False

    def count_words(self, prefix: str) -> int:
        node = self._find_node(prefix)
        return node.word_count if node else 0

    def list_words(self, prefix: str) -> list[str]:
        """Zwraca słowa o danym prefiksie w kolejności alfabetycznej."""
        words: list[str] = []
        if node := self._find_node(prefix):
            collect_words(node, list(prefix), words)
        return words

    def _find_node(self, prefix: str) -> Node | None:
        node = self._root
        for letter in prefix:
            if letter not in node.children:
                return None
            node = node.children[letter]
        return node


def collect_words(node: Node, path: list[str], words: list[str]) -> None:
    if node.is_word:
        words.append("".join(path))
    for letter in sorted(node.children):
        path.append(letter)
        collect_words(node.children[letter], path, words)
        path.pop()


def main() -> None:
    # Rekurencja sięga tak głęboko, jak długie jest najdłuższe słowo.
    sys.setrecursionlimit(10_000)
    trie = Trie()
    for _ in range(int(input())):
        match input().split():
            case ["insert", word]:
                trie.insert(word)
            case ["remove", word]:
                trie.remove(word)
            case ["contains", word]:
                print("TAK" if word in trie else "NIE")
            case ["complete", prefix]:
                print(trie.count_words(prefix), *trie.list_words(prefix))


if __name__ == "__main__":
    main()
