# Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
# Wejście: n, n kluczy, q, a potem q poleceń: push x, pop lub top.
# Wyjście: minimum albo BRAK dla pop i top, na końcu tablica kopca.
import sys
from collections.abc import Iterable, Iterator


class BinaryHeap:
    def __init__(self, keys: Iterable[int] = ()) -> None:
        """Buduje kopiec od dołu, w czasie O(n)."""
        self._keys = list(keys)
        for i in reversed(range(len(self._keys) // 2)):
            self._sift_down(i)

    def __len__(self) -> int:
        return len(self._keys)

    def __iter__(self) -> Iterator[int]:
        """Podaje klucze w kolejności tablicy, a nie posortowane."""
        return iter(self._keys)

    def top(self) -> int:
        if not self._keys:
            raise IndexError("heap is empty")
        return self._keys[0]

    def push(self, key: int) -> None:
        self._keys.append(key)
        self._sift_up(len(self._keys) - 1)

    def pop(self) -> int:
        minimum = self.top()
        self._keys[0] = self._keys[-1]
        self._keys.pop()
        self._sift_down(0)
        return minimum

    def _sift_up(self, i: int) -> None:
        keys = self._keys
        while i > 0:
            parent = (i - 1) // 2
            if keys[parent] <= keys[i]:
                break
            keys[i], keys[parent] = keys[parent], keys[i]
            i = parent

    def _sift_down(self, i: int) -> None:
        keys = self._keys
        while (child := 2 * i + 1) < len(keys):
            # Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
            if child + 1 < len(keys) and keys[child + 1] < keys[child]:
                child += 1
            if keys[i] <= keys[child]:
                break
            keys[i], keys[child] = keys[child], keys[i]
            i = child


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    heap = BinaryHeap(int(next(tokens)) for _ in range(n))
    for _ in range(int(next(tokens))):
        match next(tokens):
            case "push":
                heap.push(int(next(tokens)))
            case "pop":
                print(heap.pop() if heap else "BRAK")
            case "top":
                print(heap.top() if heap else "BRAK")
    print(*heap)


if __name__ == "__main__":
    main()
