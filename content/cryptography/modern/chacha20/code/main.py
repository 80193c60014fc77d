# ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
# Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
# Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.
import struct
import sys

BLOCK_SIZE = 64
DOUBLE_ROUND_COUNT = 10
WORD_MASK = 0xFFFFFFFF
COLUMNS = ((0, 4, 8, 12), (1, 5, 9, 13), (2, 6, 10, 14), (3, 7, 11, 15))
DIAGONALS = ((0, 5, 10, 15), (1, 6, 11, 12), (2, 7, 8, 13), (3, 4, 9, 14))


def rotate_left(word: int, shift: int) -> int:
    return ((word << shift) | (word >> (32 - shift))) & WORD_MASK


def apply_quarter_round(x: list[int], a: int, b: int, c: int, d: int) -> None:
    x[a] = (x[a] + x[b]) & WORD_MASK
    x[d] = rotate_left(x[d] ^ x[a], 16)
    x[c] = (x[c] + x[d]) & WORD_MASK
    x[b] = rotate_left(x[b] ^ x[c], 12)
    x[a] = (x[a] + x[b]) & WORD_MASK
    x[d] = rotate_left(x[d] ^ x[a], 8)
    x[c] = (x[c] + x[d]) & WORD_MASK
    x[b] = rotate_left(x[b] ^ x[c], 7)


def generate_block(key: bytes, nonce: bytes, counter: int) -> bytes:
    packed = b"expand 32-byte k" + key + struct.pack("<I", counter) + nonce
    state = struct.unpack("<16I", packed)
    x = list(state)
    for _ in range(DOUBLE_ROUND_COUNT):
        for indexes in COLUMNS + DIAGONALS:
            apply_quarter_round(x, *indexes)
    # Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
    words = [(mixed + initial) & WORD_MASK for mixed, initial in zip(x, state)]
    return struct.pack("<16I", *words)


def apply_chacha20(
    key: bytes, nonce: bytes, counter: int, message: bytes
) -> bytes:
    """Para (key, nonce) może posłużyć tylko do jednej wiadomości."""
    result = bytearray()
    for offset in range(0, len(message), BLOCK_SIZE):
        keystream = generate_block(key, nonce, counter + offset // BLOCK_SIZE)
        chunk = message[offset : offset + BLOCK_SIZE]
        result.extend(a ^ b for a, b in zip(chunk, keystream))
    return bytes(result)


def main() -> None:
    key = bytes.fromhex(sys.stdin.readline())
    nonce = bytes.fromhex(sys.stdin.readline())
    counter = int(sys.stdin.readline())
    message = bytes.fromhex(sys.stdin.readline())
    print(apply_chacha20(key, nonce, counter, message).hex())


if __name__ == "__main__":
    main()
