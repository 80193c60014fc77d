# Algorytm RSA bez dopełnienia, tylko do nauki.
# Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
# Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.
import math
import sys
from typing import NamedTuple


class RsaKey(NamedTuple):
    modulus: int
    exponent: int


def generate_rsa_keys(p: int, q: int, e: int) -> tuple[RsaKey, RsaKey] | None:
    """Zwraca klucz publiczny i prywatny, o ile e ma odwrotność."""
    totient = (p - 1) * (q - 1)
    if math.gcd(e, totient) != 1:
        return None
    # Potęga o wykładniku -1 to odwrotność modulo.
    d = pow(e, -1, totient)
    return RsaKey(p * q, e), RsaKey(p * q, d)


def encrypt_message(message: int, public_key: RsaKey) -> int:
    """Wiadomość musi być nieujemna i mniejsza od modułu."""
    return pow(message, public_key.exponent, public_key.modulus)


def decrypt_message(ciphertext: int, private_key: RsaKey) -> int:
    return pow(ciphertext, private_key.exponent, private_key.modulus)


def main() -> None:
    p, q, e, count, *messages = map(int, sys.stdin.read().split())
    keys = generate_rsa_keys(p, q, e)
    if keys is None:
        print("BRAK")
        return
    public_key, private_key = keys
    print(private_key.modulus, private_key.exponent)
    for message in messages[:count]:
        ciphertext = encrypt_message(message, public_key)
        print(ciphertext, decrypt_message(ciphertext, private_key))


if __name__ == "__main__":
    main()
