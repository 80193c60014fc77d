// Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
// Wejście: n i kwota, a potem n dodatnich nominałów.
// Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.
#include <cstddef>
#include <iostream>
#include <optional>
#include <vector>

// Zwraca wydane monety albo nullopt, gdy kwoty nie da się wydać.
std::optional<std::vector<int>> make_change(const std::vector<int>& coins,
                                            int amount) {
    // Tylu monet nie ma żaden zestaw, więc ta liczba zastępuje nieskończoność.
    const int unreachable = amount + 1;
    std::vector<int> fewest(amount + 1, unreachable);
    std::vector<int> last_coin(amount + 1);
    fewest[0] = 0;
    for (int x = 1; x <= amount; ++x) {
        for (const int coin : coins) {
            if (coin <= x && fewest[x - coin] + 1 < fewest[x]) {
                fewest[x] = fewest[x - coin] + 1;
                last_coin[x] = coin;
            }
        }
    }
    if (fewest[amount] == unreachable) {
        return std::nullopt;
    }

    std::vector<int> change;
    // Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
    for (int x = amount; x > 0; x -= last_coin[x]) {
        change.push_back(last_coin[x]);
    }
    return change;
}

int main() {
    std::size_t count = 0;
    int amount = 0;
    std::cin >> count >> amount;
    std::vector<int> coins(count);
    for (int& coin : coins) {
        std::cin >> coin;
    }

    const auto change = make_change(coins, amount);

    if (!change) {
        std::cout << "-1\n";
        return 0;
    }
    std::cout << change->size() << '\n';
    const char* separator = "";
    for (const int coin : *change) {
        std::cout << separator << coin;
        separator = " ";
    }
    std::cout << '\n';
}
