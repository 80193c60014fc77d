# Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
# Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
# Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.
import sys
from dataclasses import dataclass


@dataclass(frozen=True)
class DiffieHellman:
    """Jedna strona wymiany. Z kluczy prywatnych zna tylko własny."""

    p: int
    g: int
    private_key: int

    def compute_public_key(self) -> int:
        return pow(self.g, self.private_key, self.p)

    def compute_secret(self, peer_key: int) -> int | None:
        # Potęgi liczb 0, 1 i p - 1 można zgadnąć, nie znając wykładnika.
        if not 1 < peer_key < self.p - 1:
            return None
        return pow(peer_key, self.private_key, self.p)


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    p, g, count = next(numbers), next(numbers), next(numbers)
    for _ in range(count):
        alice = DiffieHellman(p, g, next(numbers))
        bob = DiffieHellman(p, g, next(numbers))
        alice_key = alice.compute_public_key()
        bob_key = bob.compute_public_key()
        alice_secret = alice.compute_secret(bob_key)
        bob_secret = bob.compute_secret(alice_key)
        if alice_secret is None or bob_secret is None:
            print("BRAK")
        else:
            print(alice_key, bob_key, alice_secret, bob_secret)


if __name__ == "__main__":
    main()
