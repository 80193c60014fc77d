# AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
# Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
# Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.
import sys

BLOCK_SIZE = 16
MIX = (2, 3, 1, 1)
INVERSE_MIX = (14, 11, 13, 9)


def multiply_bytes(a: int, b: int) -> int:
    """Mnoży w ciele GF(2^8): sumuje podwojenia a wskazane bitami b."""
    product = 0
    while b > 0:
        if b & 1:
            product ^= a
        a <<= 1
        if a > 0xFF:
            a ^= 0x11B
        b >>= 1
    return product


def compute_substitute(value: int) -> int:
    # Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
    inverse = 0
    while value != 0 and multiply_bytes(value, inverse) != 1:
        inverse += 1
    result = 0x63
    for shift in range(5):
        result ^= (inverse << shift) | (inverse >> (8 - shift))
    return result & 0xFF


SBOX = bytes(compute_substitute(value) for value in range(256))
INVERSE_SBOX = bytes(SBOX.index(value) for value in range(256))


def xor_bytes(first: bytes, second: bytes) -> bytes:
    return bytes(a ^ b for a, b in zip(first, second, strict=True))


def shift_rows(state: bytes, shift: int) -> bytes:
    """Stan leży kolumnami, więc bajt i należy do wiersza i % 4."""
    return bytes(
        state[(i + 4 * shift * (i % 4)) % BLOCK_SIZE] for i in range(BLOCK_SIZE)
    )


def mix_columns(state: bytes, coefficients: tuple[int, ...]) -> bytes:
    mixed = bytearray(BLOCK_SIZE)
    for i in range(BLOCK_SIZE):
        column_start = i - i % 4
        for k, coefficient in enumerate(coefficients):
            value = state[column_start + (i + k) % 4]
            mixed[i] ^= multiply_bytes(value, coefficient)
    return bytes(mixed)


def expand_key(key: bytes, round_count: int) -> bytes:
    schedule = key
    round_constant = 1
    for i in range(len(key), BLOCK_SIZE * (round_count + 1), 4):
        word = schedule[-4:]
        if i % len(key) == 0:
            word = (word[1:] + word[:1]).translate(SBOX)
            word = bytes([word[0] ^ round_constant]) + word[1:]
            round_constant = multiply_bytes(round_constant, 2)
        elif len(key) == 32 and i % 32 == 16:
            # Tylko AES-256 podstawia także w połowie długości klucza.
            word = word.translate(SBOX)
        start = i - len(key)
        schedule += xor_bytes(schedule[start : start + 4], word)
    return schedule


class Aes:
    def __init__(self, key: bytes) -> None:
        self._round_count = len(key) // 4 + 6
        self._schedule = expand_key(key, self._round_count)

    def encrypt_block(self, block: bytes) -> bytes:
        state = self._add_round_key(block, 0)
        for round_index in range(1, self._round_count + 1):
            state = shift_rows(state.translate(SBOX), 1)
            if round_index < self._round_count:
                state = mix_columns(state, MIX)
            state = self._add_round_key(state, round_index)
        return state

    def decrypt_block(self, block: bytes) -> bytes:
        state = block
        for round_index in range(self._round_count, 0, -1):
            state = self._add_round_key(state, round_index)
            if round_index < self._round_count:
                state = mix_columns(state, INVERSE_MIX)
            # Trzy przesunięcia w lewo to jedno w prawo.
            state = shift_rows(state, 3).translate(INVERSE_SBOX)
        return self._add_round_key(state, 0)

    def _add_round_key(self, state: bytes, round_index: int) -> bytes:
        start = BLOCK_SIZE * round_index
        return xor_bytes(state, self._schedule[start : start + BLOCK_SIZE])


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    aes = Aes(bytes.fromhex(next(tokens)))
    command_count = int(next(tokens))
    for _ in range(command_count):
        command = next(tokens)
        block = bytes.fromhex(next(tokens))
        if command == "E":
            print(aes.encrypt_block(block).hex())
        else:
            print(aes.decrypt_block(block).hex())


if __name__ == "__main__":
    main()
