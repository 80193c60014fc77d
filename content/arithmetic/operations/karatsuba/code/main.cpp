// Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <string>
#include <vector>

constexpr std::size_t THRESHOLD = 32;

using Digits = std::vector<long long>;

Digits multiply_naive(const Digits& a, const Digits& b) {
    Digits product(a.size() + b.size(), 0);
    for (std::size_t i = 0; i < a.size(); ++i) {
        for (std::size_t j = 0; j < b.size(); ++j) {
            product[i + j] += a[i] * b[j];
        }
    }
    return product;
}

// Dla nieparzystej długości starsza połowa ma o jeden element więcej.
Digits add_halves(Digits high, const Digits& low) {
    for (std::size_t i = 0; i < low.size(); ++i) {
        high[i] += low[i];
    }
    return high;
}

// Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów.
Digits karatsuba(const Digits& a, const Digits& b) {
    if (a.size() <= THRESHOLD) {
        return multiply_naive(a, b);
    }
    const std::size_t k = a.size() / 2;
    const Digits a0(a.begin(), a.begin() + k);
    const Digits a1(a.begin() + k, a.end());
    const Digits b0(b.begin(), b.begin() + k);
    const Digits b1(b.begin() + k, b.end());
    const Digits z2 = karatsuba(a1, b1);
    const Digits z0 = karatsuba(a0, b0);
    const Digits s = karatsuba(add_halves(a1, a0), add_halves(b1, b0));

    // z0 ma dokładnie 2k elementów, więc z2 zaczyna się tuż za nim.
    Digits product = z0;
    product.insert(product.end(), z2.begin(), z2.end());
    // Dodajemy z1 = s - z2 - z0 z przesunięciem o k pozycji.
    for (std::size_t i = 0; i < s.size(); ++i) {
        product[k + i] += s[i] - z2[i] - (i < z0.size() ? z0[i] : 0);
    }
    return product;
}

Digits propagate_carries(Digits digits) {
    for (std::size_t i = 0; i + 1 < digits.size(); ++i) {
        digits[i + 1] += digits[i] / 10;
        digits[i] %= 10;
    }
    while (digits.size() > 1 && digits.back() == 0) {
        digits.pop_back();
    }
    return digits;
}

Digits parse_number(const std::string& text, std::size_t length) {
    Digits digits(length, 0);
    for (std::size_t i = 0; i < text.size(); ++i) {
        digits[i] = text[text.size() - 1 - i] - '0';
    }
    return digits;
}

int main() {
    std::string a;
    std::string b;
    std::cin >> a >> b;
    const std::size_t n = std::max(a.size(), b.size());
    const Digits product = karatsuba(parse_number(a, n), parse_number(b, n));
    const Digits digits = propagate_carries(product);
    for (auto it = digits.rbegin(); it != digits.rend(); ++it) {
        std::cout << *it;
    }
    std::cout << '\n';
}
