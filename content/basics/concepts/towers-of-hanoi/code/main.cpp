// Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
// Wejście: liczba krążków n.
// Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.
#include <functional>
#include <iostream>

using MoveHandler = std::function<void(int disk, char source, char target)>;

// Przekazuje kolejne ruchy do on_move i zwraca ich liczbę.
long long solve_hanoi(int n, char source, char target, char auxiliary,
                      const MoveHandler& on_move) {
    if (n == 0) {
        return 0;
    }
    const auto before = solve_hanoi(n - 1, source, auxiliary, target, on_move);
    // Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
    on_move(n, source, target);
    const auto after = solve_hanoi(n - 1, auxiliary, target, source, on_move);
    return before + 1 + after;
}

void print_move(int disk, char source, char target) {
    std::cout << disk << ' ' << source << ' ' << target << '\n';
}

int main() {
    int n = 0;
    std::cin >> n;
    const long long move_count = solve_hanoi(n, 'A', 'C', 'B', print_move);
    std::cout << move_count << '\n';
}
