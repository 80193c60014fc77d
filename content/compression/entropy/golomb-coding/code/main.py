# Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
# Wejście: n i m, a potem n nieujemnych liczb całkowitych.
# Wyjście: bity, a pod nimi odczytane z nich liczby.
import sys
from collections.abc import Iterable, Iterator


class GolombCode:
    """Gdy m jest potęgą dwójki, jest to kod Rice'a."""

    def __init__(self, m: int) -> None:
        self.m = m
        self.k = m.bit_length() - 1
        # Reszty poniżej progu zajmują k bitów, a pozostałe k + 1.
        self.threshold = 2 ** (self.k + 1) - m

    def encode_values(self, values: Iterable[int]) -> str:
        bits = []
        for value in values:
            quotient, remainder = divmod(value, self.m)
            bits.append("1" * quotient + "0")
            if remainder < self.threshold:
                bits.append(format_bits(remainder, self.k))
            else:
                bits.append(format_bits(remainder + self.threshold, self.k + 1))
        return "".join(bits)

    def decode_bits(self, bits: str) -> Iterator[int]:
        position = 0
        while position < len(bits):
            zero_index = bits.index("0", position)
            quotient = zero_index - position
            position = zero_index + 1 + self.k
            # Zero kończące iloraz czytamy razem z resztą: nie zmienia jej.
            remainder = int(bits[zero_index:position], 2)
            if remainder >= self.threshold:
                remainder = 2 * remainder + int(bits[position]) - self.threshold
                position += 1
            yield quotient * self.m + remainder


def format_bits(value: int, width: int) -> str:
    return f"{value:0{width}b}" if width > 0 else ""


def main() -> None:
    _, m, *values = map(int, sys.stdin.read().split())
    code = GolombCode(m)
    bits = code.encode_values(values)
    print(bits)
    print(*code.decode_bits(bits))


if __name__ == "__main__":
    main()
