// Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
// Wejście: nieujemne liczby n i k.
// Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.
#include <iostream>
#include <numeric>
#include <vector>

// Zamienia kombinację na następną. Dla ostatniej zwraca fałsz.
bool advance_combination(std::vector<int>& combination, int n) {
    const int k = static_cast<int>(combination.size());
    // Element musi zostawić miejsce dla k - 1 - i większych od siebie.
    int i = k - 1;
    while (i >= 0 && combination[i] == n - k + 1 + i) {
        i--;
    }
    if (i < 0) {
        return false;
    }
    // Od indeksu i wpisujemy kolejne liczby, zaczynając od większej o 1.
    std::iota(combination.begin() + i, combination.end(), combination[i] + 1);
    return true;
}

template <typename Visitor>
void generate_combinations(int n, int k, Visitor visit) {
    if (k > n) {
        return;
    }
    std::vector<int> combination(k);
    std::iota(combination.begin(), combination.end(), 1);
    do {
        visit(combination);
    } while (advance_combination(combination, n));
}

int main() {
    int n = 0;
    int k = 0;
    std::cin >> n >> k;
    long long combination_count = 0;
    generate_combinations(n, k, [&](const std::vector<int>& combination) {
        for (int i = 0; i < k; i++) {
            std::cout << (i > 0 ? " " : "") << combination[i];
        }
        std::cout << '\n';
        combination_count++;
    });
    std::cout << combination_count << '\n';
}
