// Liczby Catalana: zliczają poprawne nawiasowania z n par nawiasów.
// Wejście: liczba n od 0 do 35.
// Wyjście: liczby od C(0) do C(n) w jednym wierszu.
#include <iostream>
#include <vector>

// C(36) nie mieści się już w typie `long long`.
std::vector<long long> catalan_numbers(int n) {
    std::vector<long long> catalan(n + 1);
    catalan[0] = 1;
    for (int pairs = 1; pairs <= n; ++pairs) {
        // W napisie (A)B część A ma inner par, a część B pozostałe.
        for (int inner = 0; inner < pairs; ++inner) {
            catalan[pairs] += catalan[inner] * catalan[pairs - 1 - inner];
        }
    }
    return catalan;
}

int main() {
    int n = 0;
    std::cin >> n;
    const auto catalan = catalan_numbers(n);
    for (int i = 0; i <= n; ++i) {
        std::cout << catalan[i] << (i < n ? ' ' : '\n');
    }
}
