// Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
// Wejście: liczba n od 0 do 405.
// Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.
#include <algorithm>
#include <iostream>
#include <numeric>
#include <vector>

constexpr int max_listed_n = 20;

long long count_partitions(int n) {
    std::vector<long long> ways(n + 1);
    ways[0] = 1;
    for (int part = 1; part <= n; ++part) {
        // Sumy rosną, więc składnik part może wystąpić wiele razy.
        for (int total = part; total <= n; ++total) {
            ways[total] += ways[total - part];
        }
    }
    return ways[n];
}

// Zamienia podział w następny. Dla samych jedynek zwraca fałsz.
bool advance_partition(std::vector<int>& parts) {
    const auto first_one = std::find(parts.begin(), parts.end(), 1);
    if (first_one == parts.begin()) {
        return false;
    }
    // Ostatni składnik większy od 1 i jedynki za nim rozkładamy od nowa.
    const auto suffix = first_one - 1;
    const int max_part = *suffix - 1;
    int remaining = std::accumulate(suffix, parts.end(), 0);
    parts.erase(suffix, parts.end());
    while (remaining > 0) {
        parts.push_back(std::min(max_part, remaining));
        remaining -= parts.back();
    }
    return true;
}

void print_partition(const std::vector<int>& parts) {
    const char* separator = "";
    for (const int part : parts) {
        std::cout << separator << part;
        separator = " ";
    }
    std::cout << '\n';
}

int main() {
    int n = 0;
    std::cin >> n;
    std::cout << count_partitions(n) << '\n';
    if (n >= 1 && n <= max_listed_n) {
        std::vector<int> parts = {n};
        do {
            print_partition(parts);
        } while (advance_partition(parts));
    }
}
