// Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
// Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
// Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.
#include <iostream>
#include <sstream>
#include <string>
#include <string_view>

// Kwadrat modułu musi mieścić się w typie long long.
long long compute_power(long long base, long long exponent, long long modulus) {
    long long result = 1;
    for (; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            result = result * base % modulus;
        }
        base = base * base % modulus;
    }
    return result;
}

// Skrót ćwiczebny: łatwo znaleźć dla niego kolizję.
long long compute_digest(std::string_view document, long long n) {
    long long digest = 1;
    for (const unsigned char byte : document) {
        digest = (256 * digest + byte) % n;
    }
    return digest;
}

long long sign_document(std::string_view document, long long n, long long d) {
    return compute_power(compute_digest(document, n), d, n);
}

bool verify_signature(std::string_view document, long long signature,
                      long long n, long long e) {
    // Bez tego warunku pasowałby także podpis powiększony o n.
    if (signature < 0 || signature >= n) {
        return false;
    }
    return compute_power(signature, e, n) == compute_digest(document, n);
}

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    return line;
}

int main() {
    long long n = 0, e = 0, d = 0;
    std::istringstream header(read_line());
    header >> n >> e >> d;
    const std::string document = read_line();
    const long long digest = compute_digest(document, n);
    std::cout << digest << ' ' << sign_document(document, n, d) << '\n';
    const int count = std::stoi(read_line());
    for (int i = 0; i < count; ++i) {
        const std::string received = read_line();
        const long long signature = std::stoll(read_line());
        const bool is_valid = verify_signature(received, signature, n, e);
        std::cout << (is_valid ? "TAK" : "NIE") << '\n';
    }
}
