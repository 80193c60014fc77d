# Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
# Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
# Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.
import sys

ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/"


def encode_base64(data: bytes) -> str:
    parts = []
    for i in range(0, len(data), 3):
        chunk = data[i : i + 3]
        k = len(chunk)
        x = int.from_bytes(chunk.ljust(3, b"\0"), "big")
        digits = [ALPHABET[(x >> shift) & 63] for shift in (18, 12, 6, 0)]
        # Grupa k bajtów daje k + 1 znaków alfabetu; reszta to dopełnienie.
        parts.append("".join(digits[: k + 1]).ljust(4, "="))
    return "".join(parts)


def decode_base64(text: str) -> bytes | None:
    """Dla niepoprawnego napisu zwraca None."""
    digits = text.rstrip("=")
    if len(text) % 4 != 0 or len(text) - len(digits) > 2:
        return None
    data = bytearray()
    buffer = 0
    bit_count = 0
    for digit in digits:
        value = ALPHABET.find(digit)
        if value < 0:
            return None
        # Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
        buffer = ((buffer << 6) | value) & 0xFFF
        bit_count += 6
        if bit_count >= 8:
            bit_count -= 8
            data.append((buffer >> bit_count) & 0xFF)
    return bytes(data)


def main() -> None:
    line = sys.stdin.buffer.readline().rstrip(b"\r\n")
    print(encode_base64(line))
    for text in sys.stdin.buffer.read().decode().splitlines():
        if text:
            data = decode_base64(text)
            print("BRAK" if data is None else data.hex())


if __name__ == "__main__":
    main()
