# CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
# Wejście: jeden wiersz, traktowany jako bajty UTF-8.
# Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
import sys

REVERSED_POLYNOMIAL = 0xEDB88320


def compute_table_entry(index: int) -> int:
    """Wykonuje osiem kroków dzielenia dla rejestru równego `index`."""
    entry = index
    for _ in range(8):
        entry = (entry >> 1) ^ REVERSED_POLYNOMIAL if entry & 1 else entry >> 1
    return entry


TABLE = [compute_table_entry(index) for index in range(256)]


def compute_crc32(data: bytes) -> int:
    # Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
    crc = 0xFFFFFFFF
    for byte in data:
        crc = (crc >> 8) ^ TABLE[(crc ^ byte) & 0xFF]
    return crc ^ 0xFFFFFFFF


def main() -> None:
    data = sys.stdin.buffer.readline().rstrip(b"\r\n")
    print(f"{compute_crc32(data):08x}")


if __name__ == "__main__":
    main()
