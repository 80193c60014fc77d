# MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
# Wejście: jeden wiersz, traktowany jako bajty UTF-8.
# Wyjście: skrót zapisany 32 cyframi szesnastkowymi.
import math
import struct
import sys

BLOCK_SIZE = 64
WORD_MASK = 0xFFFFFFFF
SHIFTS = ((7, 12, 17, 22), (5, 9, 14, 20), (4, 11, 16, 23), (6, 10, 15, 21))
CONSTANTS = [int(2**32 * abs(math.sin(i + 1))) for i in range(64)]


def rotate_left(word: int, shift: int) -> int:
    return ((word << shift) | (word >> (32 - shift))) & WORD_MASK


def pad_message(message: bytes) -> bytes:
    # Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
    zero_count = -(len(message) + 9) % BLOCK_SIZE
    bit_count = struct.pack("<Q", 8 * len(message))
    return message + b"\x80" + bytes(zero_count) + bit_count


def compress_block(state: list[int], block: bytes) -> None:
    words = struct.unpack("<16I", block)
    a, b, c, d = state
    for i, constant in enumerate(CONSTANTS):
        if i < 16:
            f, g = (b & c) | (~b & d), i
        elif i < 32:
            f, g = (d & b) | (~d & c), 5 * i + 1
        elif i < 48:
            f, g = b ^ c ^ d, 3 * i + 5
        else:
            f, g = c ^ (b | ~d), 7 * i
        # Negacja daje liczbę ujemną, ale maska zostawia właściwe 32 bity.
        total = (a + f + constant + words[g % 16]) & WORD_MASK
        rotated = rotate_left(total, SHIFTS[i // 16][i % 4])
        a, b, c, d = d, (b + rotated) & WORD_MASK, b, c
    for i, word in enumerate((a, b, c, d)):
        state[i] = (state[i] + word) & WORD_MASK


def compute_md5(message: bytes) -> bytes:
    state = [0x67452301, 0xEFCDAB89, 0x98BADCFE, 0x10325476]
    padded = pad_message(message)
    for offset in range(0, len(padded), BLOCK_SIZE):
        compress_block(state, padded[offset : offset + BLOCK_SIZE])
    return struct.pack("<4I", *state)


def main() -> None:
    message = sys.stdin.buffer.readline().rstrip(b"\r\n")
    print(compute_md5(message).hex())


if __name__ == "__main__":
    main()
