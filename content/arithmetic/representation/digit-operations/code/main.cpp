// Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.
#include <cstdlib>
#include <iostream>

int count_digits(long long n) {
    // Zaczynamy od 1, bo zero też ma jedną cyfrę.
    int count = 1;
    for (long long rest = std::abs(n); rest >= 10; rest /= 10) {
        ++count;
    }
    return count;
}

int sum_digits(long long n) {
    int total = 0;
    for (long long rest = std::abs(n); rest > 0; rest /= 10) {
        total += static_cast<int>(rest % 10);
    }
    return total;
}

int find_digital_root(long long n) {
    int root = sum_digits(n);
    while (root >= 10) {
        root = sum_digits(root);
    }
    return root;
}

long long reverse_digits(long long n) {
    long long result = 0;
    for (long long rest = std::abs(n); rest > 0; rest /= 10) {
        // Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
        result = 10 * result + rest % 10;
    }
    return n < 0 ? -result : result;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        long long n = 0;
        std::cin >> n;
        std::cout << count_digits(n) << ' ' << sum_digits(n) << ' '
                  << find_digital_root(n) << ' ' << reverse_digits(n) << '\n';
    }
}
