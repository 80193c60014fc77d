// Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
// Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
// Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.
#include <iostream>
#include <optional>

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

// Jedna strona wymiany. Z kluczy prywatnych zna tylko własny.
class DiffieHellman {
public:
    DiffieHellman(long long p, long long g, long long private_key)
        : p_(p), g_(g), private_key_(private_key) {}

    long long compute_public_key() const {
        return compute_power(g_, private_key_, p_);
    }

    std::optional<long long> compute_secret(long long peer_key) const {
        // Potęgi liczb 0, 1 i p - 1 można zgadnąć, nie znając wykładnika.
        if (peer_key <= 1 || peer_key >= p_ - 1) {
            return std::nullopt;
        }
        return compute_power(peer_key, private_key_, p_);
    }

private:
    long long p_;
    long long g_;
    long long private_key_;
};

int main() {
    long long p = 0, g = 0;
    int count = 0;
    std::cin >> p >> g >> count;
    for (int i = 0; i < count; ++i) {
        long long a = 0, b = 0;
        std::cin >> a >> b;
        const DiffieHellman alice(p, g, a);
        const DiffieHellman bob(p, g, b);
        const long long alice_key = alice.compute_public_key();
        const long long bob_key = bob.compute_public_key();
        const auto alice_secret = alice.compute_secret(bob_key);
        const auto bob_secret = bob.compute_secret(alice_key);
        if (alice_secret && bob_secret) {
            std::cout << alice_key << ' ' << bob_key << ' ' << *alice_secret
                      << ' ' << *bob_secret << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
