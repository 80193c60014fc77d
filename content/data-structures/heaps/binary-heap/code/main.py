# Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
# Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
# Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.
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

    def find_index(self, key: int) -> int:
        """Szuka klucza w czasie O(n); gdy go nie ma, zwraca -1."""
        return self._keys.index(key) if key in self._keys else -1

    # Zmiana i usunięcie wymagają indeksu istniejącego elementu.
    def change_key(self, i: int, key: int) -> None:
        self._keys[i] = key
        # Najwyżej jedno z dwóch przesiewań coś przestawi.
        self._sift_up(i)
        self._sift_down(i)

    def remove_at(self, i: int) -> None:
        last_key = self._keys.pop()
        if i < len(self._keys):
            self.change_key(i, last_key)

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
            case "remove":
                index = heap.find_index(int(next(tokens)))
                if index < 0:
                    print("BRAK")
                else:
                    heap.remove_at(index)
            case "change":
                index = heap.find_index(int(next(tokens)))
                new_key = int(next(tokens))
                if index < 0:
                    print("BRAK")
                else:
                    heap.change_key(index, new_key)
            case "pop":
                print(heap.pop() if heap else "BRAK")
            case "top":
                print(heap.top() if heap else "BRAK")
    print(*heap)


if __name__ == "__main__":
    main()
