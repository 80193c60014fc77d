// Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
// Wejście: wiersz znaków ASCII.
// Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.
#include <algorithm>
#include <array>
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <numeric>
#include <optional>
#include <string>
#include <string_view>

constexpr int ALPHABET_SIZE = 256;
constexpr int PRECISION = 32;
constexpr std::int64_t FULL = std::int64_t{1} << PRECISION;
constexpr std::int64_t HALF = FULL / 2;
constexpr std::int64_t QUARTER = FULL / 4;
constexpr std::array<std::int64_t, 3> OFFSETS = {0, HALF, QUARTER};

// Pole x podaje, ile znaków tekstu ma kod mniejszy niż x.
using Model = std::array<int, ALPHABET_SIZE + 1>;

// Przedział [low, high), w którym FULL oznacza jedynkę.
struct Interval {
    std::int64_t low = 0;
    std::int64_t high = FULL;

    void narrow_to_symbol(unsigned char symbol, const Model& starts) {
        const std::int64_t width = high - low;
        high = low + width * starts[symbol + 1] / starts.back();
        low += width * starts[symbol] / starts.back();
    }

    // Skaluje przedział, jeśli można, i zwraca użyte przesunięcie.
    std::optional<std::int64_t> double_width() {
        for (const std::int64_t offset : OFFSETS) {
            if (offset <= low && high <= offset + HALF) {
                low = 2 * (low - offset);
                high = 2 * (high - offset);
                return offset;
            }
        }
        return std::nullopt;
    }
};

Model build_model(std::string_view text) {
    Model starts{};
    for (const unsigned char symbol : text) {
        ++starts[symbol + 1];
    }
    std::partial_sum(starts.begin(), starts.end(), starts.begin());
    return starts;
}

std::string encode_arithmetic(std::string_view text, const Model& starts) {
    Interval interval;
    std::string bits;
    std::size_t pending_count = 0;
    for (const unsigned char symbol : text) {
        interval.narrow_to_symbol(symbol, starts);
        while (const auto offset = interval.double_width()) {
            if (*offset == QUARTER) {
                ++pending_count;
            } else {
                bits += *offset == 0 ? '0' : '1';
                bits.append(pending_count, *offset == 0 ? '1' : '0');
                pending_count = 0;
            }
        }
    }
    // Przedział zawiera teraz HALF, czyli jedynkę i same zera.
    return bits + '1';
}

std::string decode_arithmetic(std::string_view bits, const Model& starts) {
    std::size_t position = 0;
    // Za ostatnim bitem ułamka czytamy zera.
    const auto read_bit = [&] {
        return position < bits.size() ? bits[position++] - '0' : 0;
    };
    std::int64_t value = 0;
    for (int i = 0; i < PRECISION; ++i) {
        value = 2 * value + read_bit();
    }

    const int n = starts.back();
    Interval interval;
    std::string text;
    for (int i = 0; i < n; ++i) {
        const std::int64_t width = interval.high - interval.low;
        // Największa suma liczników, której granica nie przekracza value.
        const std::int64_t rank = ((value - interval.low + 1) * n - 1) / width;
        const auto next = std::upper_bound(starts.begin(), starts.end(), rank);
        const auto symbol = static_cast<char>(next - starts.begin() - 1);
        text += symbol;
        interval.narrow_to_symbol(symbol, starts);
        while (const auto offset = interval.double_width()) {
            value = 2 * (value - *offset) + read_bit();
        }
    }
    return text;
}

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }
    const Model starts = build_model(text);
    const std::string bits = encode_arithmetic(text, starts);
    std::cout << bits << '\n' << decode_arithmetic(bits, starts) << '\n';
}
