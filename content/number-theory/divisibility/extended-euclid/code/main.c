// Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
// Wejście: liczba par, a potem pary liczb całkowitych a i b.
// Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.
#include <stdio.h>
#include <stdlib.h>

// Każdy wiersz spełnia równość r = a * x + b * y.
typedef struct {
    long long r, x, y;
} Row;

// Dla ujemnych danych r może wyjść ujemne; znak zmieniamy w całym wierszu.
Row normalize_sign(Row row) {
    return row.r < 0 ? (Row){-row.r, -row.x, -row.y} : row;
}

Row extended_euclid(long long a, long long b) {
    Row u = {a, 1, 0};
    Row v = {b, 0, 1};
    while (v.r != 0) {
        long long q = u.r / v.r;
        Row w = {u.r - q * v.r, u.x - q * v.x, u.y - q * v.y};
        u = v;
        v = w;
    }
    return normalize_sign(u);
}

Row extended_euclid_recursive(long long a, long long b) {
    if (b == 0) {
        return normalize_sign((Row){a, 1, 0});
    }
    Row row = extended_euclid_recursive(b, a % b);
    // Do równości dla mniejszej pary wstawiamy a mod b = a - q * b.
    long long q = a / b;
    return (Row){row.r, row.y, row.x - q * row.y};
}

void print_row(Row row) {
    printf("%lld %lld %lld\n", row.r, row.x, row.y);
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long a, b;
        if (scanf("%lld %lld", &a, &b) != 2) {
            return EXIT_FAILURE;
        }
        print_row(extended_euclid(a, b));
        print_row(extended_euclid_recursive(a, b));
    }
    return EXIT_SUCCESS;
}
