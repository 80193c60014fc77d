// HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
// Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
// Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <stdexcept>
#include <string>
#include <vector>

class HyperLogLog {
public:
    explicit HyperLogLog(int precision)
        : registers_(1 << precision), suffix_bits_(hash_bits - precision) {}

    void add(const std::string& word) {
        std::uint32_t hash = hash_word(word);
        // Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
        std::uint8_t rank = 1;
        std::uint32_t mask = 1u << (suffix_bits_ - 1);
        while (mask != 0 && (hash & mask) == 0) {
            ++rank;
            mask >>= 1;
        }
        std::size_t index = hash >> suffix_bits_;
        registers_[index] = std::max(registers_[index], rank);
    }

    void merge(const HyperLogLog& other) {
        if (other.registers_.size() != registers_.size()) {
            throw std::invalid_argument("other has a different precision");
        }
        for (std::size_t i = 0; i < registers_.size(); ++i) {
            registers_[i] = std::max(registers_[i], other.registers_[i]);
        }
    }

    double estimate_count() const {
        double inverse_sum = 0;
        for (int rank : registers_) {
            inverse_sum += std::exp2(-rank);
        }
        double m = registers_.size();
        double alpha = 0.7213 / (1 + 1.079 / m);
        double estimate = alpha * m * m / inverse_sum;
        auto empty_count = std::count(registers_.begin(), registers_.end(), 0);
        // Mały zbiór dokładniej opisuje liczba pustych rejestrów.
        if (estimate <= 2.5 * m && empty_count > 0) {
            return m * std::log(m / empty_count);
        }
        return estimate;
    }

private:
    static constexpr int hash_bits = 32;

    static std::uint32_t hash_word(const std::string& word) {
        constexpr std::uint32_t fnv_offset = 2166136261;
        constexpr std::uint32_t fnv_prime = 16777619;
        constexpr std::uint32_t mix_multiplier = 0x45D9F3B;
        std::uint32_t hash = fnv_offset;
        for (unsigned char byte : word) {
            hash = (hash ^ byte) * fnv_prime;
        }
        // Bez mieszania podobne słowa miałyby podobne początki haszy.
        hash = (hash ^ (hash >> 16)) * mix_multiplier;
        hash = (hash ^ (hash >> 16)) * mix_multiplier;
        return hash ^ (hash >> 16);
    }

    std::vector<std::uint8_t> registers_;
    int suffix_bits_;
};

HyperLogLog read_sketch(int precision, int word_count) {
    HyperLogLog sketch(precision);
    std::string word;
    for (int i = 0; i < word_count; ++i) {
        std::cin >> word;
        sketch.add(word);
    }
    return sketch;
}

int main() {
    int precision, first_count, second_count;
    std::cin >> precision >> first_count >> second_count;
    HyperLogLog first = read_sketch(precision, first_count);
    HyperLogLog second = read_sketch(precision, second_count);
    std::cout << std::llround(first.estimate_count()) << '\n';
    std::cout << std::llround(second.estimate_count()) << '\n';
    first.merge(second);
    std::cout << std::llround(first.estimate_count()) << '\n';
}
