# HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
# Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
# Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.
import math
from typing import Self

HASH_BITS = 32
HASH_MASK = 0xFFFFFFFF
FNV_OFFSET = 2166136261
FNV_PRIME = 16777619
MIX_MULTIPLIER = 0x45D9F3B


class HyperLogLog:
    def __init__(self, precision: int) -> None:
        self._suffix_bits = HASH_BITS - precision
        self._registers = bytearray(2**precision)

    def add(self, word: str) -> None:
        index, suffix = divmod(hash_word(word), 1 << self._suffix_bits)
        # Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
        rank = self._suffix_bits - suffix.bit_length() + 1
        self._registers[index] = max(self._registers[index], rank)

    def merge(self, other: Self) -> None:
        if len(other._registers) != len(self._registers):
            raise ValueError("other has a different precision")
        self._registers = bytearray(map(max, self._registers, other._registers))

    def estimate_count(self) -> float:
        m = len(self._registers)
        alpha = 0.7213 / (1 + 1.079 / m)
        estimate = alpha * m * m / sum(2.0**-rank for rank in self._registers)
        empty_count = self._registers.count(0)
        # Mały zbiór dokładniej opisuje liczba pustych rejestrów.
        if estimate <= 2.5 * m and empty_count > 0:
            return m * math.log(m / empty_count)
        return estimate


def hash_word(word: str) -> int:
    value = FNV_OFFSET
    for byte in word.encode():
        value = ((value ^ byte) * FNV_PRIME) & HASH_MASK
    # Bez mieszania podobne słowa miałyby podobne początki haszy.
    value = ((value ^ (value >> 16)) * MIX_MULTIPLIER) & HASH_MASK
    value = ((value ^ (value >> 16)) * MIX_MULTIPLIER) & HASH_MASK
    return value ^ (value >> 16)


def read_sketch(precision: int, word_count: int) -> HyperLogLog:
    sketch = HyperLogLog(precision)
    for _ in range(word_count):
        sketch.add(input().strip())
    return sketch


def main() -> None:
    precision, first_count, second_count = map(int, input().split())
    first = read_sketch(precision, first_count)
    second = read_sketch(precision, second_count)
    print(round(first.estimate_count()))
    print(round(second.estimate_count()))
    first.merge(second)
    print(round(first.estimate_count()))


if __name__ == "__main__":
    main()
