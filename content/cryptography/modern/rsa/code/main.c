// Algorytm RSA bez dopełnienia, tylko do nauki.
// Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
// Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long modulus;
    long long exponent;
} RsaKey;

// Rozszerzony algorytm Euklidesa. Zwraca 0, gdy odwrotność nie istnieje.
long long compute_inverse(long long value, long long modulus) {
    long long a = value;
    long long b = modulus;
    long long u = 1;
    long long next_u = 0;
    while (b != 0) {
        long long remainder = a % b;
        long long coefficient = u - a / b * next_u;
        a = b;
        b = remainder;
        u = next_u;
        next_u = coefficient;
    }
    return a == 1 ? (u + modulus) % modulus : 0;
}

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

// Zwraca false, gdy e nie ma odwrotności.
bool generate_rsa_keys(long long p, long long q, long long e,
                       RsaKey *public_key, RsaKey *private_key) {
    long long d = compute_inverse(e, (p - 1) * (q - 1));
    if (d == 0) {
        return false;
    }
    *public_key = (RsaKey){p * q, e};
    *private_key = (RsaKey){p * q, d};
    return true;
}

// Wiadomość musi być nieujemna i mniejsza od modułu.
long long encrypt_message(long long message, RsaKey public_key) {
    return compute_power(message, public_key.exponent, public_key.modulus);
}

long long decrypt_message(long long ciphertext, RsaKey private_key) {
    return compute_power(ciphertext, private_key.exponent, private_key.modulus);
}

int main(void) {
    long long p, q, e;
    int count;
    if (scanf("%lld %lld %lld %d", &p, &q, &e, &count) != 4) {
        return EXIT_FAILURE;
    }
    RsaKey public_key, private_key;
    if (!generate_rsa_keys(p, q, e, &public_key, &private_key)) {
        puts("BRAK");
        return EXIT_SUCCESS;
    }
    printf("%lld %lld\n", private_key.modulus, private_key.exponent);
    for (int i = 0; i < count; i++) {
        long long message;
        if (scanf("%lld", &message) != 1) {
            return EXIT_FAILURE;
        }
        long long ciphertext = encrypt_message(message, public_key);
        long long decrypted = decrypt_message(ciphertext, private_key);
        printf("%lld %lld\n", ciphertext, decrypted);
    }
    return EXIT_SUCCESS;
}
