# Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
# Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
# Wyjście: TAK lub NIE dla każdego wyszukiwania.
import sys

INITIAL_TABLE_LENGTH = 8
MAX_LOAD_FACTOR = 0.4
MAX_EVICTIONS = 100
KEY_BYTES = 8


class CuckooHashSet:
    def __init__(self, seed: int) -> None:
        """Ziarno jest liczbą od 1 do 2^31 - 2."""
        self._random_state = seed
        self._size = 0
        self._reset_tables(INITIAL_TABLE_LENGTH)

    def __contains__(self, key: int) -> bool:
        return self._find_index(key) is not None

    def insert(self, key: int) -> None:
        if key in self:
            return
        self._size += 1
        if self._size > MAX_LOAD_FACTOR * len(self._cells):
            self._rehash_keys(2 * self._m, key)
        elif (evicted := self._place_key(key)) is not None:
            self._rehash_keys(self._m, evicted)

    def remove(self, key: int) -> None:
        index = self._find_index(key)
        if index is not None:
            self._cells[index] = None
            self._size -= 1

    def _generate_random(self) -> int:
        self._random_state = self._random_state * 48271 % (2**31 - 1)
        return self._random_state

    def _reset_tables(self, m: int) -> None:
        # Pierwsze m komórek to tablica 0, następne m to tablica 1.
        self._m = m
        self._cells: list[int | None] = [None] * (2 * m)
        # Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
        self._byte_hashes = [
            [self._generate_random() for _ in range(256)]
            for _ in range(2 * KEY_BYTES)
        ]

    def _get_index(self, side: int, key: int) -> int:
        key_hash = 0
        key_bytes = key.to_bytes(KEY_BYTES, "little", signed=True)
        for row, byte in enumerate(key_bytes, start=side * KEY_BYTES):
            key_hash ^= self._byte_hashes[row][byte]
        return side * self._m + key_hash % self._m

    def _find_index(self, key: int) -> int | None:
        for side in (0, 1):
            index = self._get_index(side, key)
            if self._cells[index] == key:
                return index
        return None

    def _place_key(self, key: int) -> int | None:
        """Zwraca klucz, który został bez miejsca, albo None."""
        for turn in range(MAX_EVICTIONS):
            index = self._get_index(turn % 2, key)
            evicted = self._cells[index]
            self._cells[index] = key
            if evicted is None:
                return None
            key = evicted
        return key

    def _rehash_keys(self, m: int, extra_key: int) -> None:
        keys = [key for key in self._cells if key is not None] + [extra_key]
        self._reset_tables(m)
        while any(self._place_key(key) is not None for key in keys):
            self._reset_tables(m)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    keys = CuckooHashSet(seed=123456789)
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        if command == "+":
            keys.insert(key)
        elif command == "-":
            keys.remove(key)
        else:
            print("TAK" if key in keys else "NIE")


if __name__ == "__main__":
    main()
