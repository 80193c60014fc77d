// Zbiór Cantora: wyznacza odcinki stopnia n i bada przynależność ułamków.
// Wejście: stopień n i liczba k, a potem k ułamków p q z przedziału [0, 1].
// Wyjście: końce kawałków odcinka [0, 3^n], a potem k słów TAK lub NIE.
#include <functional>
#include <iostream>

using SegmentHandler = std::function<void(int start, int end)>;

// Długość musi być podzielna przez 3^n.
void generate_cantor(int start, int length, int n,
                     const SegmentHandler& on_segment) {
    if (n == 0) {
        on_segment(start, start + length);
        return;
    }
    const int third = length / 3;
    generate_cantor(start, third, n - 1, on_segment);
    generate_cantor(start + 2 * third, third, n - 1, on_segment);
}

bool is_in_cantor_set(int p, int q) {
    // Licznik ma q + 1 możliwych wartości, więc później tylko się powtarza.
    for (int i = 0; i <= q; ++i) {
        p *= 3;
        if (q < p && p < 2 * q) {
            return false;
        }
        if (p >= 2 * q) {
            p -= 2 * q;
        }
    }
    return true;
}

int main() {
    int n = 0;
    int fraction_count = 0;
    std::cin >> n >> fraction_count;
    int length = 1;
    for (int i = 0; i < n; ++i) {
        length *= 3;
    }
    generate_cantor(0, length, n, [](int start, int end) {
        std::cout << start << ' ' << end << '\n';
    });
    for (int i = 0; i < fraction_count; ++i) {
        int p = 0;
        int q = 0;
        std::cin >> p >> q;
        std::cout << (is_in_cantor_set(p, q) ? "TAK" : "NIE") << '\n';
    }
}
