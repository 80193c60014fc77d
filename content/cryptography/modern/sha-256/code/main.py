# SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
# Wejście: jeden wiersz, traktowany jako bajty UTF-8.
# Wyjście: skrót zapisany 64 cyframi szesnastkowymi.
import math
import struct
import sys

BLOCK_SIZE = 64
ROUND_COUNT = 64
WORD_MASK = 0xFFFFFFFF


def find_primes(count: int) -> list[int]:
    primes: list[int] = []
    candidate = 2
    while len(primes) < count:
        if all(candidate % prime != 0 for prime in primes):
            primes.append(candidate)
        candidate += 1
    return primes


def extract_fraction(root: float) -> int:
    """Zwraca pierwsze 32 bity po przecinku."""
    return int(root % 1 * 2**32)


PRIMES = find_primes(ROUND_COUNT)
INITIAL_STATE = [extract_fraction(math.sqrt(prime)) for prime in PRIMES[:8]]
CONSTANTS = [extract_fraction(prime ** (1 / 3)) for prime in PRIMES]


def rotate_right(word: int, shift: int) -> int:
    return ((word >> shift) | (word << (32 - shift))) & WORD_MASK


def pad_message(message: bytes) -> bytes:
    # Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
    zero_count = -(len(message) + 9) % BLOCK_SIZE
    bit_count = struct.pack(">Q", 8 * len(message))
    return message + b"\x80" + bytes(zero_count) + bit_count


def expand_block(block: bytes) -> list[int]:
    w = list(struct.unpack(">16I", block))
    for i in range(16, ROUND_COUNT):
        x, y = w[i - 15], w[i - 2]
        s0 = rotate_right(x, 7) ^ rotate_right(x, 18) ^ (x >> 3)
        s1 = rotate_right(y, 17) ^ rotate_right(y, 19) ^ (y >> 10)
        w.append((w[i - 16] + w[i - 7] + s0 + s1) & WORD_MASK)
    return w


def compress_block(state: list[int], block: bytes) -> None:
    a, b, c, d, e, f, g, h = state
    for constant, word in zip(CONSTANTS, expand_block(block)):
        s0 = rotate_right(a, 2) ^ rotate_right(a, 13) ^ rotate_right(a, 22)
        s1 = rotate_right(e, 6) ^ rotate_right(e, 11) ^ rotate_right(e, 25)
        choice = (e & f) ^ (~e & g)
        majority = (a & b) ^ (a & c) ^ (b & c)
        t1 = h + s1 + choice + constant + word
        t2 = s0 + majority
        e, f, g, h = (d + t1) & WORD_MASK, e, f, g
        a, b, c, d = (t1 + t2) & WORD_MASK, a, b, c
    # Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
    for i, word in enumerate((a, b, c, d, e, f, g, h)):
        state[i] = (state[i] + word) & WORD_MASK


def compute_sha256(message: bytes) -> bytes:
    state = INITIAL_STATE.copy()
    padded = pad_message(message)
    for offset in range(0, len(padded), BLOCK_SIZE):
        compress_block(state, padded[offset : offset + BLOCK_SIZE])
    return struct.pack(">8I", *state)


def main() -> None:
    message = sys.stdin.buffer.readline().rstrip(b"\r\n")
    print(compute_sha256(message).hex())


if __name__ == "__main__":
    main()
