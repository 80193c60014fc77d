# Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
# Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
# Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).
import sys

# Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
Bits = list[int]


def negate_code(bits: Bits) -> None:
    # Jedynka dodawana po negacji to początkowe przeniesienie.
    carry = 1
    for i, bit in enumerate(bits):
        carry, bits[i] = divmod((1 - bit) + carry, 2)


def encode_twos_complement(value: int, width: int) -> Bits | None:
    limit = 2 ** (width - 1)
    if not -limit <= value < limit:
        return None
    bits = []
    quotient = abs(value)
    for _ in range(width):
        quotient, bit = divmod(quotient, 2)
        bits.append(bit)
    if value < 0:
        negate_code(bits)
    return bits


def decode_twos_complement(bits: Bits) -> int:
    value = -bits[-1]
    for bit in reversed(bits[:-1]):
        value = 2 * value + bit
    return value


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        width, value = next(numbers), next(numbers)
        bits = encode_twos_complement(value, width)
        if bits is None:
            print("BRAK")
        else:
            code = "".join(map(str, reversed(bits)))
            print(code, decode_twos_complement(bits))


if __name__ == "__main__":
    main()
