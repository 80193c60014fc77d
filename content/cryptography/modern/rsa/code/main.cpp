// Algorytm RSA bez dopełnienia, tylko do nauki.
// Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
// Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.
#include <iostream>
#include <numeric>
#include <optional>
#include <utility>

struct RsaKey {
    long long modulus;
    long long exponent;
};

struct KeyPair {
    RsaKey public_key;
    RsaKey private_key;
};

// Rozszerzony algorytm Euklidesa dla liczb względnie pierwszych.
long long compute_inverse(long long value, long long modulus) {
    long long a = value;
    long long b = modulus;
    long long u = 1;
    long long next_u = 0;
    while (b != 0) {
        u = std::exchange(next_u, u - a / b * next_u);
        a = std::exchange(b, a % b);
    }
    return (u + modulus) % modulus;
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

std::optional<KeyPair> generate_rsa_keys(long long p, long long q,
                                         long long e) {
    const long long totient = (p - 1) * (q - 1);
    if (std::gcd(e, totient) != 1) {
        return std::nullopt;
    }
    return KeyPair{{p * q, e}, {p * q, compute_inverse(e, totient)}};
}

// Wiadomość musi być nieujemna i mniejsza od modułu.
long long encrypt_message(long long message, const RsaKey& public_key) {
    return compute_power(message, public_key.exponent, public_key.modulus);
}

long long decrypt_message(long long ciphertext, const RsaKey& private_key) {
    return compute_power(ciphertext, private_key.exponent, private_key.modulus);
}

int main() {
    long long p = 0, q = 0, e = 0;
    int count = 0;
    std::cin >> p >> q >> e >> count;
    const auto keys = generate_rsa_keys(p, q, e);
    if (!keys) {
        std::cout << "BRAK\n";
        return 0;
    }
    const auto& [public_key, private_key] = *keys;
    std::cout << private_key.modulus << ' ' << private_key.exponent << '\n';
    for (int i = 0; i < count; ++i) {
        long long message = 0;
        std::cin >> message;
        const long long ciphertext = encrypt_message(message, public_key);
        const long long decrypted = decrypt_message(ciphertext, private_key);
        std::cout << ciphertext << ' ' << decrypted << '\n';
    }
}
