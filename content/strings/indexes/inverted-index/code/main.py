# Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
# Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
# Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.
from collections.abc import Sequence
from functools import reduce


class InvertedIndex:
    def __init__(self) -> None:
        # Dla każdego słowa rosnące numery dokumentów.
        self._postings: dict[str, list[int]] = {}
        self._document_count = 0

    def add_document(self, words: list[str]) -> None:
        document_id = self._document_count
        self._document_count += 1
        for word in words:
            ids = self._postings.setdefault(word, [])
            # Bieżący numer może stać tylko na końcu listy.
            if not ids or ids[-1] != document_id:
                ids.append(document_id)

    def find_documents(self, words: list[str]) -> Sequence[int]:
        lists = [self._postings.get(word, []) for word in words]
        # Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
        return reduce(intersect_lists, sorted(lists, key=len))


def intersect_lists(a: list[int], b: list[int]) -> list[int]:
    common = []
    i = j = 0
    while i < len(a) and j < len(b):
        if a[i] == b[j]:
            common.append(a[i])
            i += 1
            j += 1
        elif a[i] < b[j]:
            i += 1
        else:
            j += 1
    return common


def main() -> None:
    index = InvertedIndex()
    for _ in range(int(input())):
        index.add_document(input().split())
    for _ in range(int(input())):
        ids = index.find_documents(input().split())
        print(len(ids), *ids)


if __name__ == "__main__":
    main()
