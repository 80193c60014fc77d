# Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
# Wejście: jeden wiersz, traktowany jako bajty UTF-8.
# Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
import sys

# Największa liczba pierwsza mniejsza od 2^16.
MODULUS = 65521


def compute_adler32(data: bytes) -> int:
    a, b = 1, 0
    for byte in data:
        a = (a + byte) % MODULUS
        # Im wcześniejszy bajt, tym więcej razy trafia do b.
        b = (b + a) % MODULUS
    return (b << 16) | a


def main() -> None:
    data = sys.stdin.buffer.readline().rstrip(b"\r\n")
    print(f"{compute_adler32(data):08x}")


if __name__ == "__main__":
    main()
