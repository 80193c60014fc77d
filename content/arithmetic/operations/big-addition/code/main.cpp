// Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: suma a + b, a pod nią różnica a - b.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <string>
#include <vector>

using Digits = std::vector<int>;

int get_digit(const Digits& digits, std::size_t index) {
    return index < digits.size() ? digits[index] : 0;
}

void trim_zeros(Digits& digits) {
    while (digits.size() > 1 && digits.back() == 0) {
        digits.pop_back();
    }
}

Digits add_big(const Digits& a, const Digits& b) {
    Digits sum;
    int carry = 0;
    for (std::size_t i = 0; i < std::max(a.size(), b.size()); ++i) {
        const int column = get_digit(a, i) + get_digit(b, i) + carry;
        sum.push_back(column % 10);
        carry = column / 10;
    }
    if (carry > 0) {
        sum.push_back(carry);
    }
    return sum;
}

// Wymaga, aby a >= b.
Digits subtract_big(const Digits& a, const Digits& b) {
    Digits difference;
    int borrow = 0;
    for (std::size_t i = 0; i < a.size(); ++i) {
        const int column = a[i] - get_digit(b, i) - borrow;
        borrow = column < 0 ? 1 : 0;
        difference.push_back(column + 10 * borrow);
    }
    trim_zeros(difference);
    return difference;
}

bool is_less(const Digits& a, const Digits& b) {
    // Bez zer wiodących krótsza liczba jest zawsze mniejsza.
    if (a.size() != b.size()) {
        return a.size() < b.size();
    }
    return std::lexicographical_compare(a.rbegin(), a.rend(), b.rbegin(),
                                        b.rend());
}

Digits parse_number(const std::string& text) {
    Digits digits;
    for (auto it = text.rbegin(); it != text.rend(); ++it) {
        digits.push_back(*it - '0');
    }
    trim_zeros(digits);
    return digits;
}

std::string format_number(const Digits& digits) {
    std::string text;
    for (auto it = digits.rbegin(); it != digits.rend(); ++it) {
        text += static_cast<char>('0' + *it);
    }
    return text;
}

int main() {
    std::string first;
    std::string second;
    std::cin >> first >> second;
    const Digits a = parse_number(first);
    const Digits b = parse_number(second);
    std::cout << format_number(add_big(a, b)) << '\n';
    if (is_less(a, b)) {
        std::cout << '-' << format_number(subtract_big(b, a)) << '\n';
    } else {
        std::cout << format_number(subtract_big(a, b)) << '\n';
    }
}
