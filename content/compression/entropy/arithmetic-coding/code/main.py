# Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
# Wejście: wiersz znaków ASCII.
# Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.
import sys
from bisect import bisect_right
from dataclasses import dataclass
from itertools import accumulate

ALPHABET_SIZE = 256
PRECISION = 32
FULL = 1 << PRECISION
HALF = FULL // 2
QUARTER = FULL // 4


@dataclass
class Interval:
    """Przedział [low, high), w którym FULL oznacza jedynkę."""

    low: int = 0
    high: int = FULL

    def narrow_to_symbol(self, symbol: int, starts: list[int]) -> None:
        width = self.high - self.low
        self.high = self.low + width * starts[symbol + 1] // starts[-1]
        self.low += width * starts[symbol] // starts[-1]

    def double_width(self) -> int | None:
        """Skaluje przedział, jeśli można, i zwraca użyte przesunięcie."""
        for offset in (0, HALF, QUARTER):
            if offset <= self.low and self.high <= offset + HALF:
                self.low = 2 * (self.low - offset)
                self.high = 2 * (self.high - offset)
                return offset
        return None


def build_model(text: bytes) -> list[int]:
    """Pole x podaje, ile znaków tekstu ma kod mniejszy niż x."""
    counts = [0] * ALPHABET_SIZE
    for symbol in text:
        counts[symbol] += 1
    return list(accumulate(counts, initial=0))


def encode_arithmetic(text: bytes, starts: list[int]) -> str:
    interval = Interval()
    bits = []
    pending_count = 0
    for symbol in text:
        interval.narrow_to_symbol(symbol, starts)
        while (offset := interval.double_width()) is not None:
            if offset == QUARTER:
                pending_count += 1
            else:
                bit, opposite_bit = ("0", "1") if offset == 0 else ("1", "0")
                bits.append(bit + opposite_bit * pending_count)
                pending_count = 0
    # Przedział zawiera teraz HALF, czyli jedynkę i same zera.
    return "".join(bits) + "1"


def decode_arithmetic(bits: str, starts: list[int]) -> bytes:
    n = starts[-1]
    interval = Interval()
    # Za ostatnim bitem ułamka czytamy zera.
    value = int(bits[:PRECISION].ljust(PRECISION, "0"), 2)
    unread_bits = map(int, bits[PRECISION:])
    text = bytearray()
    for _ in range(n):
        width = interval.high - interval.low
        # Największa suma liczników, której granica nie przekracza value.
        rank = ((value - interval.low + 1) * n - 1) // width
        symbol = bisect_right(starts, rank) - 1
        text.append(symbol)
        interval.narrow_to_symbol(symbol, starts)
        while (offset := interval.double_width()) is not None:
            value = 2 * (value - offset) + next(unread_bits, 0)
    return bytes(text)


def main() -> None:
    text = sys.stdin.buffer.readline().rstrip(b"\r\n")
    starts = build_model(text)
    bits = encode_arithmetic(text, starts)
    print(bits)
    print(decode_arithmetic(bits, starts).decode())


if __name__ == "__main__":
    main()
