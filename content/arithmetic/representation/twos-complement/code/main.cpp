// Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
// Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
// Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).
#include <iostream>
#include <optional>
#include <vector>

// Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
using Bits = std::vector<int>;

void negate_code(Bits& bits) {
    // Jedynka dodawana po negacji to początkowe przeniesienie.
    int carry = 1;
    for (int& bit : bits) {
        const int sum = (1 - bit) + carry;
        bit = sum % 2;
        carry = sum / 2;
    }
}

std::optional<Bits> encode_twos_complement(long long value, int width) {
    Bits bits(width);
    // Dzielimy liczbę ze znakiem, bo moduł -2^63 nie mieści się w typie.
    long long quotient = value;
    for (int& bit : bits) {
        bit = quotient % 2 == 0 ? 0 : 1;
        quotient /= 2;
    }
    if (value < 0) {
        negate_code(bits);
    }
    // Liczba spoza zakresu gubi cyfry albo dostaje zły bit znaku.
    const int sign_bit = value < 0 ? 1 : 0;
    if (quotient != 0 || bits.back() != sign_bit) {
        return std::nullopt;
    }
    return bits;
}

long long decode_twos_complement(const Bits& bits) {
    long long value = -bits.back();
    for (auto bit = bits.rbegin() + 1; bit != bits.rend(); ++bit) {
        value = 2 * value + *bit;
    }
    return value;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int query = 0; query < query_count; ++query) {
        int width = 0;
        long long value = 0;
        std::cin >> width >> value;
        const auto bits = encode_twos_complement(value, width);
        if (!bits) {
            std::cout << "BRAK\n";
            continue;
        }
        for (auto bit = bits->rbegin(); bit != bits->rend(); ++bit) {
            std::cout << *bit;
        }
        std::cout << ' ' << decode_twos_complement(*bits) << '\n';
    }
}
