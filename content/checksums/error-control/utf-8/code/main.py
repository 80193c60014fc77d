# UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
# Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
# Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.
import sys

# Prefiks bajtu początkowego dla każdej długości zapisu.
PREFIXES = {1: 0x00, 2: 0xC0, 3: 0xE0, 4: 0xF0}


def get_encoded_length(code_point: int) -> int:
    is_surrogate = 0xD800 <= code_point <= 0xDFFF
    if is_surrogate or not 0 <= code_point <= 0x10FFFF:
        raise ValueError(f"invalid code point {code_point:#x}")
    if code_point < 0x80:
        return 1
    if code_point < 0x800:
        return 2
    return 3 if code_point < 0x10000 else 4


def get_declared_length(lead: int) -> int:
    if lead >> 7 == 0b0:
        return 1
    if lead >> 5 == 0b110:
        return 2
    if lead >> 4 == 0b1110:
        return 3
    if lead >> 3 == 0b11110:
        return 4
    raise ValueError(f"invalid lead byte {lead:#x}")


def encode_utf8(code_point: int) -> bytes:
    length = get_encoded_length(code_point)
    data = bytearray(length)
    # Bajty kontynuacji biorą po sześć bitów, zaczynając od najmłodszych.
    for i in range(length - 1, 0, -1):
        data[i] = 0x80 | (code_point & 0x3F)
        code_point >>= 6
    data[0] = PREFIXES[length] | code_point
    return bytes(data)


def decode_utf8(data: bytes) -> list[int]:
    code_points = []
    start = 0
    while start < len(data):
        length = get_declared_length(data[start])
        code_point = data[start] - PREFIXES[length]
        for i in range(start + 1, start + length):
            if i == len(data) or data[i] >> 6 != 0b10:
                raise ValueError(f"missing continuation byte at index {i}")
            code_point = (code_point << 6) | (data[i] & 0x3F)
        # Poprawny jest tylko najkrótszy zapis danego numeru.
        if get_encoded_length(code_point) != length:
            raise ValueError(f"overlong encoding at index {start}")
        code_points.append(code_point)
        start += length
    return code_points


def answer_query(command: str, argument: str) -> str:
    if command == "K":
        return encode_utf8(int(argument.removeprefix("U+"), 16)).hex().upper()
    code_points = decode_utf8(bytes.fromhex(argument))
    return " ".join(f"U+{code_point:04X}" for code_point in code_points)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    for _ in range(int(next(tokens))):
        try:
            print(answer_query(next(tokens), next(tokens)))
        except ValueError:
            print("BRAK")


if __name__ == "__main__":
    main()
