// Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
// Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
// Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <string>
#include <vector>

class BloomFilter {
public:
    BloomFilter(std::size_t bit_count, unsigned hash_count)
        : bits_(bit_count), hash_count_(hash_count) {}

    void add(const std::string& word) {
        for (unsigned seed = 0; seed < hash_count_; ++seed) {
            bits_[hash_word(word, seed) % bits_.size()] = true;
        }
    }

    bool might_contain(const std::string& word) const {
        for (unsigned seed = 0; seed < hash_count_; ++seed) {
            if (!bits_[hash_word(word, seed) % bits_.size()]) {
                return false;
            }
        }
        return true;
    }

private:
    static std::uint32_t hash_word(const std::string& word, unsigned seed) {
        constexpr std::uint32_t fnv_offset = 2166136261;
        constexpr std::uint32_t fnv_prime = 16777619;
        constexpr std::uint32_t mix_multiplier = 0x45D9F3B;
        // Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
        std::uint32_t hash = (fnv_offset ^ seed) * fnv_prime;
        for (unsigned char byte : word) {
            hash = (hash ^ byte) * fnv_prime;
        }
        // Mieszanie uzależnia młodsze bity wyniku od starszych.
        hash = (hash ^ (hash >> 16)) * mix_multiplier;
        hash = (hash ^ (hash >> 16)) * mix_multiplier;
        return hash ^ (hash >> 16);
    }

    // std::vector<bool> przeznacza na element jeden bit.
    std::vector<bool> bits_;
    unsigned hash_count_;
};

int main() {
    int bit_count, hash_count, command_count;
    std::cin >> bit_count >> hash_count >> command_count;
    BloomFilter filter(bit_count, hash_count);
    for (int i = 0; i < command_count; ++i) {
        char command;
        std::string word;
        std::cin >> command >> word;
        if (command == '+') {
            filter.add(word);
        } else {
            std::cout << (filter.might_contain(word) ? "TAK\n" : "NIE\n");
        }
    }
}
