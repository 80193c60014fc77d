// Rozkład LU: znajduje PA = LU i rozwiązuje wiele układów Ax = b.
// Wejście: n i q, potem n wierszy macierzy A oraz q wektorów b.
// Wyjście: permutacja, wspólna tablica L i U oraz q rozwiązań albo BRAK.
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <numeric>
#include <optional>
#include <utility>
#include <vector>

using Vector = std::vector<double>;
using Matrix = std::vector<Vector>;
using Permutation = std::vector<int>;

// Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
constexpr double EPSILON = 1e-11;

// Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
std::vector<double> compute_tolerances(const Matrix& a) {
    std::vector<double> tolerances(a.front().size());
    for (const auto& row : a) {
        for (std::size_t j = 0; j < row.size(); j++) {
            tolerances[j] = std::max(tolerances[j], EPSILON * std::abs(row[j]));
        }
    }
    return tolerances;
}

// Zastępuje macierz czynnikami: L pod przekątną, U na niej i nad nią.
// Zwraca permutację wierszy, o ile macierz nie jest osobliwa.
std::optional<Permutation> decompose_lu(Matrix& a) {
    const int n = static_cast<int>(a.size());
    Permutation permutation(n);
    std::iota(permutation.begin(), permutation.end(), 0);
    const std::vector<double> tolerances = compute_tolerances(a);
    for (int k = 0; k < n; k++) {
        int r = k;
        for (int i = k + 1; i < n; i++) {
            if (std::abs(a[i][k]) > std::abs(a[r][k])) {
                r = i;
            }
        }
        if (std::abs(a[r][k]) <= tolerances[k]) {
            return std::nullopt;
        }
        // Zamieniamy całe wiersze, razem z zapisanymi mnożnikami.
        std::swap(a[k], a[r]);
        std::swap(permutation[k], permutation[r]);
        for (int i = k + 1; i < n; i++) {
            a[i][k] /= a[k][k];
            for (int j = k + 1; j < n; j++) {
                a[i][j] -= a[i][k] * a[k][j];
            }
        }
    }
    return permutation;
}

Vector solve_system(const Matrix& lu, const Permutation& permutation,
                    const Vector& b) {
    const int n = static_cast<int>(lu.size());
    Vector x(n);
    // W przód: Ly = Pb. Wektor y powstaje w tablicy x.
    for (int i = 0; i < n; i++) {
        x[i] = b[permutation[i]];
        for (int j = 0; j < i; j++) {
            x[i] -= lu[i][j] * x[j];
        }
    }
    // Wstecz: Ux = y.
    for (int i = n - 1; i >= 0; i--) {
        for (int j = i + 1; j < n; j++) {
            x[i] -= lu[i][j] * x[j];
        }
        x[i] /= lu[i][i];
    }
    return x;
}

Vector read_vector(int n) {
    Vector values(n);
    for (double& value : values) {
        std::cin >> value;
    }
    return values;
}

template <typename Number>
void print_vector(const std::vector<Number>& values) {
    const char* separator = "";
    for (const Number value : values) {
        std::cout << separator << value;
        separator = " ";
    }
    std::cout << '\n';
}

int main() {
    int n = 0;
    int q = 0;
    std::cin >> n >> q;
    Matrix a(n);
    for (Vector& row : a) {
        row = read_vector(n);
    }
    const std::optional<Permutation> permutation = decompose_lu(a);
    if (!permutation) {
        std::cout << "BRAK\n";
        return 0;
    }
    std::cout << std::fixed << std::setprecision(6);
    print_vector(*permutation);
    for (const Vector& row : a) {
        print_vector(row);
    }
    for (int i = 0; i < q; i++) {
        print_vector(solve_system(a, *permutation, read_vector(n)));
    }
}
