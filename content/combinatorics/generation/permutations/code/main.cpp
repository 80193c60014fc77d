// Generowanie permutacji: wypisuje je w porządku leksykograficznym.
// Wejście: n, a potem n liczb, które mogą się powtarzać.
// Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
#include <algorithm>
#include <iostream>
#include <utility>
#include <vector>

// Zamienia permutację na następną. Dla ostatniej zwraca fałsz.
// W bibliotece standardowej służy do tego `std::next_permutation`.
bool advance_permutation(std::vector<int>& values) {
    const int n = static_cast<int>(values.size());
    // Nierosnącej końcówki nie da się już zwiększyć.
    int i = n - 2;
    while (i >= 0 && values[i] >= values[i + 1]) {
        i--;
    }
    if (i < 0) {
        return false;
    }
    int j = n - 1;
    while (values[j] <= values[i]) {
        j--;
    }
    std::swap(values[i], values[j]);
    // Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
    std::reverse(values.begin() + i + 1, values.end());
    return true;
}

int main() {
    int n = 0;
    std::cin >> n;
    std::vector<int> values(n);
    for (int& value : values) {
        std::cin >> value;
    }

    std::sort(values.begin(), values.end());
    long long permutation_count = 0;
    do {
        for (int i = 0; i < n; i++) {
            std::cout << (i > 0 ? " " : "") << values[i];
        }
        std::cout << '\n';
        permutation_count++;
    } while (advance_permutation(values));
    std::cout << permutation_count << '\n';
}
