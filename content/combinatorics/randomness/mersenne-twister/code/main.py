# Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
# Wejście: n, liczba wyników do pominięcia i ziarno.
# Wyjście: n następnych wyników w jednym wierszu.
import sys

STATE_SIZE = 624
MIDDLE_OFFSET = 397


class MersenneTwister:
    def __init__(self, seed: int) -> None:
        self._state = [seed]
        for i in range(1, STATE_SIZE):
            previous = self._state[-1]
            word = 1812433253 * (previous ^ (previous >> 30)) + i
            self._state.append(word & 0xFFFFFFFF)
        # Pierwsze losowanie zacznie od odświeżenia stanu.
        self._index = STATE_SIZE

    def generate_value(self) -> int:
        if self._index == STATE_SIZE:
            self._twist_state()
            self._index = 0
        value = self._state[self._index]
        self._index += 1
        value ^= value >> 11
        value ^= (value << 7) & 0x9D2C5680
        value ^= (value << 15) & 0xEFC60000
        return value ^ (value >> 18)

    def _twist_state(self) -> None:
        """Działa w miejscu: dalsze słowa korzystają z już odświeżonych."""
        state = self._state
        for i in range(STATE_SIZE):
            upper = state[i] & 0x80000000
            lower = state[(i + 1) % STATE_SIZE] & 0x7FFFFFFF
            combined = upper | lower
            state[i] = state[(i + MIDDLE_OFFSET) % STATE_SIZE] ^ (combined >> 1)
            if combined & 1:
                state[i] ^= 0x9908B0DF


def main() -> None:
    count, skip_count, seed = map(int, sys.stdin.read().split())
    generator = MersenneTwister(seed)
    for _ in range(skip_count):
        generator.generate_value()
    print(*(generator.generate_value() for _ in range(count)))


if __name__ == "__main__":
    main()
