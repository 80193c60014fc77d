# Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
# Wejście: n, a potem n dodatnich liczb całkowitych.
# Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
import sys
from io import StringIO


def encode_gamma(x: int) -> str:
    binary = f"{x:b}"
    return "0" * (len(binary) - 1) + binary


def encode_delta(x: int) -> str:
    binary = f"{x:b}"
    return encode_gamma(len(binary)) + binary[1:]


def encode_omega(x: int) -> str:
    # Słowo rośnie od końca: każda grupa zapowiada długość następnej.
    codeword = "0"
    while x > 1:
        codeword = f"{x:b}{codeword}"
        x = x.bit_length() - 1
    return codeword


def read_number(reader: StringIO, bit_count: int) -> int:
    """Dokleja bit_count kolejnych bitów do wiodącej jedynki."""
    return int("1" + reader.read(bit_count), 2)


def decode_gamma(reader: StringIO) -> int:
    zero_count = 0
    while reader.read(1) == "0":
        zero_count += 1
    return read_number(reader, zero_count)


def decode_delta(reader: StringIO) -> int:
    return read_number(reader, decode_gamma(reader) - 1)


def decode_omega(reader: StringIO) -> int:
    x = 1
    # Jedynka otwiera następną grupę, a zero kończy słowo.
    while reader.read(1) == "1":
        x = read_number(reader, x)
    return x


def main() -> None:
    n, *values = map(int, sys.stdin.read().split())
    for encode, decode in (
        (encode_gamma, decode_gamma),
        (encode_delta, decode_delta),
        (encode_omega, decode_omega),
    ):
        bits = "".join(map(encode, values))
        reader = StringIO(bits)
        print(bits)
        print(*(decode(reader) for _ in range(n)))


if __name__ == "__main__":
    main()
