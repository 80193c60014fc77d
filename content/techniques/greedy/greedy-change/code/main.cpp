// Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
// Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
// Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.
#include <algorithm>
#include <cstddef>
#include <functional>
#include <iostream>
#include <optional>
#include <vector>

struct CoinGroup {
    int denomination;
    int count;
};

using Change = std::vector<CoinGroup>;

// Nie zwraca wyniku, gdy metoda utknie, choć inny zestaw monet może istnieć.
std::optional<Change> make_greedy_change(std::vector<int> denominations,
                                         int amount) {
    std::sort(denominations.begin(), denominations.end(), std::greater<>());
    Change change;
    int remaining = amount;
    for (int denomination : denominations) {
        // Jedno dzielenie zastępuje wielokrotne odejmowanie tej samej monety.
        const int count = remaining / denomination;
        remaining %= denomination;
        if (count > 0) {
            change.push_back({denomination, count});
        }
    }
    if (remaining > 0) {
        return std::nullopt;
    }
    return change;
}

int main() {
    std::size_t n = 0;
    int amount = 0;
    std::cin >> n >> amount;
    std::vector<int> denominations(n);
    for (int& denomination : denominations) {
        std::cin >> denomination;
    }

    const auto change = make_greedy_change(denominations, amount);

    if (!change) {
        std::cout << "BRAK\n";
        return 0;
    }
    int coin_count = 0;
    for (const CoinGroup& group : *change) {
        coin_count += group.count;
    }
    std::cout << coin_count << '\n';
    for (const auto& [denomination, count] : *change) {
        std::cout << denomination << ' ' << count << '\n';
    }
}
