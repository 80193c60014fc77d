# Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
# Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
# Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).
from collections.abc import Iterator

FNV_OFFSET = 2166136261
FNV_PRIME = 16777619
MIX_MULTIPLIER = 0x45D9F3B
MASK_32 = 0xFFFFFFFF


class BloomFilter:
    def __init__(self, bit_count: int, hash_count: int) -> None:
        self._bit_count = bit_count
        self._hash_count = hash_count
        # Każdy bajt przechowuje osiem bitów filtra.
        self._bits = bytearray((bit_count + 7) // 8)

    def add(self, word: str) -> None:
        for index in self._generate_indexes(word):
            self._bits[index // 8] |= 1 << (index % 8)

    def might_contain(self, word: str) -> bool:
        return all(
            self._bits[index // 8] & (1 << (index % 8))
            for index in self._generate_indexes(word)
        )

    def _generate_indexes(self, word: str) -> Iterator[int]:
        for seed in range(self._hash_count):
            yield hash_word(word, seed) % self._bit_count


def hash_word(word: str, seed: int) -> int:
    # Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
    value = ((FNV_OFFSET ^ seed) * FNV_PRIME) & MASK_32
    for byte in word.encode():
        value = ((value ^ byte) * FNV_PRIME) & MASK_32
    # Mieszanie uzależnia młodsze bity wyniku od starszych.
    value = ((value ^ (value >> 16)) * MIX_MULTIPLIER) & MASK_32
    value = ((value ^ (value >> 16)) * MIX_MULTIPLIER) & MASK_32
    return value ^ (value >> 16)


def main() -> None:
    bit_count, hash_count, command_count = map(int, input().split())
    bloom_filter = BloomFilter(bit_count, hash_count)
    for _ in range(command_count):
        command, word = input().split()
        if command == "+":
            bloom_filter.add(word)
        else:
            print("TAK" if bloom_filter.might_contain(word) else "NIE")


if __name__ == "__main__":
    main()
