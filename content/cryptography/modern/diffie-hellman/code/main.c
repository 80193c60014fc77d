// Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
// Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
// Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Jedna strona wymiany. Z kluczy prywatnych zna tylko własny.
typedef struct {
    long long p;
    long long g;
    long long private_key;
} DiffieHellman;

// Kwadrat modułu musi mieścić się w typie long long.
long long compute_power(long long base, long long exponent, long long modulus) {
    long long result = 1;
    for (; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            result = result * base % modulus;
        }
        base = base * base % modulus;
    }
    return result;
}

long long compute_public_key(const DiffieHellman *party) {
    return compute_power(party->g, party->private_key, party->p);
}

// Zwraca false, gdy odebrany klucz trzeba odrzucić.
bool compute_secret(const DiffieHellman *party, long long peer_key,
                    long long *secret) {
    // Potęgi liczb 0, 1 i p - 1 można zgadnąć, nie znając wykładnika.
    if (peer_key <= 1 || peer_key >= party->p - 1) {
        return false;
    }
    *secret = compute_power(peer_key, party->private_key, party->p);
    return true;
}

int main(void) {
    long long p, g;
    int count;
    if (scanf("%lld %lld %d", &p, &g, &count) != 3) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        long long a, b;
        if (scanf("%lld %lld", &a, &b) != 2) {
            return EXIT_FAILURE;
        }
        DiffieHellman alice = {p, g, a};
        DiffieHellman bob = {p, g, b};
        long long alice_key = compute_public_key(&alice);
        long long bob_key = compute_public_key(&bob);
        long long alice_secret, bob_secret;
        if (compute_secret(&alice, bob_key, &alice_secret) &&
            compute_secret(&bob, alice_key, &bob_secret)) {
            printf("%lld %lld %lld %lld\n", alice_key, bob_key, alice_secret,
                   bob_secret);
        } else {
            puts("BRAK");
        }
    }
    return EXIT_SUCCESS;
}
