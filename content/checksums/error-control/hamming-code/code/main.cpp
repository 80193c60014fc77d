// Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
// Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
// Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.
#include <cstddef>
#include <iostream>
#include <optional>
#include <string>

struct Decoded {
    std::string data;
    std::size_t syndrome;
};

// Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki.
bool is_check_position(std::size_t position) {
    return (position & (position - 1)) == 0;
}

std::size_t compute_syndrome(const std::string& word) {
    std::size_t syndrome = 0;
    for (std::size_t position = 1; position <= word.size(); ++position) {
        if (word[position - 1] == '1') {
            syndrome ^= position;
        }
    }
    return syndrome;
}

std::string encode_hamming(const std::string& data) {
    std::string word;
    for (const char bit : data) {
        while (is_check_position(word.size() + 1)) {
            word += '0';
        }
        word += bit;
    }
    // Jedynka na pozycji p zeruje w syndromie bit o wadze p.
    const std::size_t syndrome = compute_syndrome(word);
    for (std::size_t p = 1; p <= word.size(); p *= 2) {
        if (syndrome & p) {
            word[p - 1] = '1';
        }
    }
    return word;
}

// Nie zwraca wyniku, gdy syndrom wskazuje poza słowo.
std::optional<Decoded> decode_hamming(std::string word) {
    const std::size_t syndrome = compute_syndrome(word);
    if (syndrome > word.size()) {
        return std::nullopt;
    }
    if (syndrome != 0) {
        char& bit = word[syndrome - 1];
        bit = bit == '0' ? '1' : '0';
    }
    std::string data;
    for (std::size_t position = 1; position <= word.size(); ++position) {
        if (!is_check_position(position)) {
            data += word[position - 1];
        }
    }
    return Decoded{data, syndrome};
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        std::string command;
        std::string bits;
        std::cin >> command >> bits;
        if (command == "K") {
            std::cout << encode_hamming(bits) << '\n';
        } else if (const auto decoded = decode_hamming(bits)) {
            std::cout << decoded->data << ' ' << decoded->syndrome << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
