// Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
// Wejście: liczba n od 0 do 20.
// Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).
#include <iostream>
#include <numeric>
#include <vector>

using Row = std::vector<long long>;

Row stirling_second_kind(int n) {
    Row row(n + 1);
    row[0] = 1;
    for (int i = 1; i <= n; ++i) {
        // Element i tworzy nowy blok albo dołącza do jednego z k bloków.
        for (int k = i; k > 0; --k) {
            row[k] = row[k - 1] + k * row[k];
        }
        row[0] = 0;
    }
    return row;
}

Row stirling_first_kind(int n) {
    Row row(n + 1);
    row[0] = 1;
    for (int i = 1; i <= n; ++i) {
        // Element i tworzy nowy cykl albo staje za jednym z i - 1 innych.
        for (int k = i; k > 0; --k) {
            row[k] = row[k - 1] + (i - 1) * row[k];
        }
        row[0] = 0;
    }
    return row;
}

long long bell_number(int n) {
    const Row row = stirling_second_kind(n);
    // Suma ma typ wartości początkowej, dlatego `0LL`, a nie `0`.
    return std::accumulate(row.begin(), row.end(), 0LL);
}

void print_row(const Row& row) {
    const char* separator = "";
    for (const long long value : row) {
        std::cout << separator << value;
        separator = " ";
    }
    std::cout << '\n';
}

int main() {
    int n = 0;
    std::cin >> n;
    print_row(stirling_second_kind(n));
    std::cout << bell_number(n) << '\n';
    print_row(stirling_first_kind(n));
}
