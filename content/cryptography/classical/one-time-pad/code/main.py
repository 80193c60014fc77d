# Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
# Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
# Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.


class OneTimePad:
    def __init__(self, key: bytes) -> None:
        self._key = key
        self._used_count = 0

    def xor_message(self, message: bytes) -> bytes | None:
        """Szyfruje lub odszyfrowuje. Bez zapasu klucza zwraca None."""
        if self._used_count + len(message) > len(self._key):
            return None
        result = bytearray(message)
        for i in range(len(message)):
            result[i] ^= self._key[self._used_count + i]
        # Licznik tylko rośnie, więc żaden bajt klucza nie posłuży dwa razy.
        self._used_count += len(message)
        return bytes(result)


def main() -> None:
    pad = OneTimePad(bytes.fromhex(input()))
    message_count = int(input())
    for _ in range(message_count):
        result = pad.xor_message(bytes.fromhex(input()))
        print("BRAK" if result is None else result.hex())


if __name__ == "__main__":
    main()
