// Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
// Wejście: liczba par, a potem pary liczb całkowitych a i b.
// Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.
#include <iostream>

// Każdy wiersz spełnia równość r = a * x + b * y.
struct Row {
    long long r;
    long long x;
    long long y;
};

// Dla ujemnych danych r może wyjść ujemne; znak zmieniamy w całym wierszu.
Row normalize_sign(const Row& row) {
    return row.r < 0 ? Row{-row.r, -row.x, -row.y} : row;
}

Row extended_euclid(long long a, long long b) {
    Row u{a, 1, 0};
    Row v{b, 0, 1};
    while (v.r != 0) {
        const long long q = u.r / v.r;
        const Row w{u.r - q * v.r, u.x - q * v.x, u.y - q * v.y};
        u = v;
        v = w;
    }
    return normalize_sign(u);
}

Row extended_euclid_recursive(long long a, long long b) {
    if (b == 0) {
        return normalize_sign({a, 1, 0});
    }
    const auto [d, x, y] = extended_euclid_recursive(b, a % b);
    // Do równości dla mniejszej pary wstawiamy a mod b = a - q * b.
    const long long q = a / b;
    return {d, y, x - q * y};
}

void print_row(const Row& row) {
    std::cout << row.r << ' ' << row.x << ' ' << row.y << '\n';
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; i++) {
        long long a = 0;
        long long b = 0;
        std::cin >> a >> b;
        print_row(extended_euclid(a, b));
        print_row(extended_euclid_recursive(a, b));
    }
}
