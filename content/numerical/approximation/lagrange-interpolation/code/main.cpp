// Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
// Wejście: n i q, potem n par x y, a na końcu q argumentów.
// Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <set>
#include <vector>

struct Point {
    double x;
    double y;
};

double interpolate_lagrange(const std::vector<Point>& points, double t) {
    double total = 0.0;
    for (std::size_t i = 0; i < points.size(); i++) {
        // Waga wynosi 1 w węźle i, a 0 w każdym innym węźle.
        double weight = 1.0;
        for (std::size_t j = 0; j < points.size(); j++) {
            if (j != i) {
                weight *= (t - points[j].x) / (points[i].x - points[j].x);
            }
        }
        total += points[i].y * weight;
    }
    return total;
}

bool has_duplicate_nodes(const std::vector<Point>& points) {
    std::set<double> nodes;
    for (const Point& point : points) {
        nodes.insert(point.x);
    }
    return nodes.size() < points.size();
}

int main() {
    int n = 0;
    int query_count = 0;
    std::cin >> n >> query_count;
    std::vector<Point> points(n);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }
    if (has_duplicate_nodes(points)) {
        std::cout << "BRAK\n";
        return 0;
    }
    std::cout << std::fixed << std::setprecision(6);
    for (int i = 0; i < query_count; i++) {
        double t = 0.0;
        std::cin >> t;
        std::cout << interpolate_lagrange(points, t) << '\n';
    }
}
