// Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
// Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
// Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.
#include <iostream>
#include <optional>
#include <string>

constexpr int ALPHABET_SIZE = 26;

struct Key {
    int a;
    int b;
};

char map_letter(char letter, char first, Key key) {
    const int x = letter - first;
    return static_cast<char>(first + (key.a * x + key.b) % ALPHABET_SIZE);
}

std::string apply_affine(std::string text, Key key) {
    for (char& character : text) {
        if (character >= 'A' && character <= 'Z') {
            character = map_letter(character, 'A', key);
        } else if (character >= 'a' && character <= 'z') {
            character = map_letter(character, 'a', key);
        }
    }
    return text;
}

// Zwraca klucz odszyfrowujący, o ile a ma odwrotność.
std::optional<Key> invert_key(Key key) {
    for (int c = 1; c < ALPHABET_SIZE; ++c) {
        if (key.a * c % ALPHABET_SIZE == 1) {
            // 26 - b zastępuje -b, żeby reszta nie wyszła ujemna.
            return Key{c, c * (ALPHABET_SIZE - key.b) % ALPHABET_SIZE};
        }
    }
    return std::nullopt;
}

int main() {
    Key key{};
    int query_count = 0;
    std::cin >> key.a >> key.b >> query_count;
    const std::optional<Key> inverse = invert_key(key);
    if (!inverse) {
        std::cout << "BRAK\n";
        return 0;
    }
    for (int i = 0; i < query_count; ++i) {
        std::string line;
        std::getline(std::cin >> std::ws, line);
        const std::string text = line.size() > 2 ? line.substr(2) : "";
        const Key query_key = line[0] == 'E' ? key : *inverse;
        std::cout << apply_affine(text, query_key) << '\n';
    }
}
