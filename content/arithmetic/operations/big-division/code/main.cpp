// Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
// Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <string>
#include <vector>

using Digits = std::vector<int>;

struct Division {
    Digits quotient;
    Digits remainder;
};

void trim_zeros(Digits& digits) {
    while (digits.size() > 1 && digits.back() == 0) {
        digits.pop_back();
    }
}

bool is_less(const Digits& a, const Digits& b) {
    if (a.size() != b.size()) {
        return a.size() < b.size();
    }
    return std::lexicographical_compare(a.rbegin(), a.rend(), b.rbegin(),
                                        b.rend());
}

void subtract_in_place(Digits& a, const Digits& b) {
    int borrow = 0;
    for (std::size_t i = 0; i < a.size(); ++i) {
        const int column = a[i] - (i < b.size() ? b[i] : 0) - borrow;
        borrow = column < 0 ? 1 : 0;
        a[i] = column + 10 * borrow;
    }
    trim_zeros(a);
}

// Dzielnik b musi być dodatni i nie może mieć zer wiodących.
Division divide_big(const Digits& a, const Digits& b) {
    Digits quotient(a.size(), 0);
    Digits remainder{0};
    for (int i = static_cast<int>(a.size()) - 1; i >= 0; --i) {
        // Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
        remainder.insert(remainder.begin(), a[i]);
        trim_zeros(remainder);
        // Reszta jest mniejsza od 10 * b, więc odejmiemy najwyżej 9 razy.
        while (!is_less(remainder, b)) {
            subtract_in_place(remainder, b);
            ++quotient[i];
        }
    }
    trim_zeros(quotient);
    return {quotient, remainder};
}

Digits read_number() {
    std::string text;
    std::cin >> text;
    Digits digits(text.rbegin(), text.rend());
    for (int& digit : digits) {
        digit -= '0';
    }
    trim_zeros(digits);
    return digits;
}

void print_number(const Digits& digits) {
    for (auto it = digits.rbegin(); it != digits.rend(); ++it) {
        std::cout << *it;
    }
    std::cout << '\n';
}

int main() {
    const Digits a = read_number();
    const Digits b = read_number();
    if (!std::cin) {
        return 1;
    }
    if (b == Digits{0}) {
        std::cout << "BRAK\n";
        return 0;
    }
    const auto [quotient, remainder] = divide_big(a, b);
    print_number(quotient);
    print_number(remainder);
}
