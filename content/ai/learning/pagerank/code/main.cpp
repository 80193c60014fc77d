// PageRank: wyznacza rangi stron metodą potęgową.
// Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
// Wyjście: rangi kolejnych stron w jednym wierszu.
#include <cmath>
#include <iomanip>
#include <iostream>
#include <vector>

constexpr double TOLERANCE = 1e-10;

struct Link {
    int source;
    int target;
};

std::vector<double> page_rank(int n, const std::vector<Link>& links,
                              double damping) {
    std::vector<int> out_degrees(n);
    for (const Link& link : links) {
        ++out_degrees[link.source];
    }
    std::vector<double> ranks(n, 1.0 / n);
    std::vector<double> next_ranks;
    // Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
    double change = 0;
    do {
        // Strony bez linków dzielą swoją rangę między wszystkie strony.
        double dangling_rank = 0;
        for (int u = 0; u < n; ++u) {
            if (out_degrees[u] == 0) {
                dangling_rank += ranks[u];
            }
        }
        next_ranks.assign(n, (1 - damping + damping * dangling_rank) / n);
        for (const auto& [source, target] : links) {
            next_ranks[target] += damping * ranks[source] / out_degrees[source];
        }
        change = 0;
        for (int v = 0; v < n; ++v) {
            change += std::abs(next_ranks[v] - ranks[v]);
        }
        ranks.swap(next_ranks);
    } while (change >= TOLERANCE);
    return ranks;
}

int main() {
    int n = 0;
    int m = 0;
    double damping = 0;
    std::cin >> n >> m >> damping;
    std::vector<Link> links(m);
    for (auto& [source, target] : links) {
        std::cin >> source >> target;
    }

    const auto ranks = page_rank(n, links, damping);

    std::cout << std::fixed << std::setprecision(6);
    for (int v = 0; v < n; ++v) {
        std::cout << ranks[v] << (v + 1 < n ? ' ' : '\n');
    }
}
