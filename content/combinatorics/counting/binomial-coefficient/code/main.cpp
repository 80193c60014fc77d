// Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
// Wejście: liczba n od 0 do 66 i liczba k.
// Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.
#include <algorithm>
#include <iostream>
#include <vector>

long long binomial_coefficient(int n, int k) {
    if (k < 0 || k > n) {
        return 0;
    }
    k = std::min(k, n - k);
    long long value = 1;
    for (int i = 1; i <= k; ++i) {
        const long long factor = n - i + 1;
        // To value * factor / i, ale bez iloczynu większego od wyniku.
        value = (value / i) * factor + (value % i) * factor / i;
    }
    return value;
}

std::vector<long long> build_pascal_row(int n) {
    std::vector<long long> row(n + 1, 1);
    for (int i = 2; i <= n; ++i) {
        // Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
        for (int j = i - 1; j > 0; --j) {
            row[j] += row[j - 1];
        }
    }
    return row;
}

int main() {
    int n = 0;
    int k = 0;
    std::cin >> n >> k;
    std::cout << binomial_coefficient(n, k) << '\n';

    const auto row = build_pascal_row(n);
    for (int j = 0; j <= n; ++j) {
        std::cout << row[j] << (j < n ? ' ' : '\n');
    }
}
