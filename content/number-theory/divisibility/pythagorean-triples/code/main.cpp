// Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
// Wejście: n, największa dozwolona przeciwprostokątna.
// Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.
#include <algorithm>
#include <iostream>
#include <numeric>
#include <vector>

struct Triple {
    int a, b, c;
};

std::vector<Triple> pythagorean_triples(int n) {
    std::vector<Triple> triples;
    for (int u = 2; u * u < n; ++u) {
        for (int v = 1; v < u; ++v) {
            // Taka para dałaby wielokrotność innej trójki.
            if ((u + v) % 2 == 0 || std::gcd(u, v) != 1) {
                continue;
            }
            const int odd_leg = u * u - v * v;
            const int even_leg = 2 * u * v;
            const auto [a, b] = std::minmax(odd_leg, even_leg);
            const int c = u * u + v * v;
            // Dla c > n ta pętla nie wykona się ani razu.
            for (int k = 1; k <= n / c; ++k) {
                triples.push_back({k * a, k * b, k * c});
            }
        }
    }
    return triples;
}

int main() {
    int n = 0;
    std::cin >> n;
    const std::vector<Triple> triples = pythagorean_triples(n);
    std::cout << triples.size() << '\n';
    for (const auto& [a, b, c] : triples) {
        std::cout << a << ' ' << b << ' ' << c << '\n';
    }
}
