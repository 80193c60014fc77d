// Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
// Wejście: n i m, a potem n nieujemnych liczb całkowitych.
// Wyjście: bity, a pod nimi odczytane z nich liczby.
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

// Gdy m jest potęgą dwójki, jest to kod Rice'a.
class GolombCode {
public:
    explicit GolombCode(int m) : m_(m) {
        for (int rest = m; rest > 1; rest /= 2) {
            ++k_;
        }
        // Reszty poniżej progu zajmują k bitów, a pozostałe k + 1.
        threshold_ = (1 << (k_ + 1)) - m;
    }

    std::string encode_values(const std::vector<int>& values) const {
        std::string bits;
        for (const int value : values) {
            bits.append(value / m_, '1');
            bits += '0';
            const int remainder = value % m_;
            if (remainder < threshold_) {
                write_bits(bits, remainder, k_);
            } else {
                write_bits(bits, remainder + threshold_, k_ + 1);
            }
        }
        return bits;
    }

    std::vector<int> decode_bits(std::string_view bits) const {
        std::vector<int> values;
        while (!bits.empty()) {
            int quotient = 0;
            while (read_bits(bits, 1) == 1) {
                ++quotient;
            }
            int remainder = read_bits(bits, k_);
            if (remainder >= threshold_) {
                remainder = 2 * remainder + read_bits(bits, 1) - threshold_;
            }
            values.push_back(quotient * m_ + remainder);
        }
        return values;
    }

private:
    static void write_bits(std::string& bits, int value, int width) {
        for (int i = width - 1; i >= 0; --i) {
            bits += (value >> i) & 1 ? '1' : '0';
        }
    }

    // Przeczytane bity znikają z początku widoku.
    static int read_bits(std::string_view& bits, int width) {
        int value = 0;
        for (int i = 0; i < width; ++i) {
            value = 2 * value + (bits.at(i) - '0');
        }
        bits.remove_prefix(width);
        return value;
    }

    int m_;
    int k_ = 0;
    int threshold_ = 0;
};

int main() {
    std::size_t n = 0;
    int m = 1;
    std::cin >> n >> m;
    std::vector<int> values(n);
    for (int& value : values) {
        std::cin >> value;
    }
    const GolombCode code(m);
    const std::string bits = code.encode_values(values);
    std::cout << bits << '\n';
    const char* separator = "";
    for (const int value : code.decode_bits(bits)) {
        std::cout << separator << value;
        separator = " ";
    }
    std::cout << '\n';
}
