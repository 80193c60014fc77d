// Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
// Wejście: n (co najmniej 1).
// Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.
#include <iostream>
#include <vector>

struct Result {
    long long solution_count = 0;
    std::vector<int> first_solution;
};

class QueensSolver {
public:
    explicit QueensSolver(int n)
        : n(n), queens(n), used_columns(n), used_sums(2 * n - 1),
          used_differences(2 * n - 1) {}

    Result solve_queens() {
        Result result;
        place_queens(0, result);
        return result;
    }

private:
    int n;
    std::vector<int> queens;
    std::vector<bool> used_columns;
    // Przekątną wyznacza suma albo różnica współrzędnych pola.
    std::vector<bool> used_sums;
    std::vector<bool> used_differences;

    void place_queens(int row, Result& result) {
        if (row == n) {
            if (result.solution_count == 0) {
                result.first_solution = queens;
            }
            ++result.solution_count;
            return;
        }
        for (int column = 0; column < n; ++column) {
            const int s = row + column;
            const int d = row - column + n - 1;
            if (used_columns[column] || used_sums[s] || used_differences[d]) {
                continue;
            }
            queens[row] = column;
            used_columns[column] = used_sums[s] = used_differences[d] = true;
            place_queens(row + 1, result);
            // Nawrót: zwalniamy kolumnę i obie przekątne.
            used_columns[column] = used_sums[s] = used_differences[d] = false;
        }
    }
};

int main() {
    int n = 0;
    std::cin >> n;

    const Result result = QueensSolver(n).solve_queens();

    std::cout << result.solution_count << '\n';
    if (result.solution_count == 0) {
        std::cout << "BRAK\n";
        return 0;
    }
    for (int row = 0; row < n; ++row) {
        std::cout << result.first_solution[row] << (row + 1 < n ? ' ' : '\n');
    }
}
