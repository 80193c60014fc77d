// Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
// Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
// Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.
#include <cstddef>
#include <cstdint>
#include <iomanip>
#include <iostream>
#include <optional>
#include <string>
#include <utility>
#include <vector>

using Bytes = std::vector<std::uint8_t>;

class OneTimePad {
public:
    explicit OneTimePad(Bytes key) : key_(std::move(key)) {}

    // Szyfruje lub odszyfrowuje. Bez zapasu klucza zwraca nullopt.
    std::optional<Bytes> xor_message(Bytes message) {
        if (message.size() > key_.size() - used_count_) {
            return std::nullopt;
        }
        for (std::size_t i = 0; i < message.size(); ++i) {
            message[i] ^= key_[used_count_ + i];
        }
        // Licznik tylko rośnie, więc żaden bajt klucza nie posłuży dwa razy.
        used_count_ += message.size();
        return message;
    }

private:
    Bytes key_;
    std::size_t used_count_ = 0;
};

Bytes read_hex() {
    std::string hex;
    std::cin >> hex;
    Bytes bytes;
    for (std::size_t i = 0; i < hex.size(); i += 2) {
        const int value = std::stoi(hex.substr(i, 2), nullptr, 16);
        bytes.push_back(static_cast<std::uint8_t>(value));
    }
    return bytes;
}

void print_hex(const Bytes& bytes) {
    for (const int value : bytes) {
        std::cout << std::hex << std::setfill('0') << std::setw(2) << value;
    }
    std::cout << '\n';
}

int main() {
    OneTimePad pad(read_hex());
    int message_count = 0;
    std::cin >> message_count;
    for (int i = 0; i < message_count; ++i) {
        if (const auto result = pad.xor_message(read_hex())) {
            print_hex(*result);
        } else {
            std::cout << "BRAK\n";
        }
    }
}
