// Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.
#include <cstdlib>
#include <iostream>
#include <numeric>
#include <vector>

struct Point {
    long long x;
    long long y;
};

// Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem.
long long compute_shoelace_sum(const std::vector<Point>& polygon) {
    long long sum = 0;
    Point a = polygon.back();
    for (const Point& b : polygon) {
        sum += a.x * b.y - b.x * a.y;
        a = b;
    }
    return sum;
}

long long count_boundary_points(const std::vector<Point>& polygon) {
    long long count = 0;
    Point a = polygon.back();
    for (const Point& b : polygon) {
        // NWD liczy punkty boku bez końca, który należy do następnego boku.
        count += std::gcd(b.x - a.x, b.y - a.y);
        a = b;
    }
    return count;
}

long long count_interior_points(long long doubled_area,
                                long long boundary_count) {
    // Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
    return (doubled_area - boundary_count + 2) / 2;
}

int main() {
    int n = 0;
    std::cin >> n;
    std::vector<Point> polygon(n);
    for (auto& [x, y] : polygon) {
        std::cin >> x >> y;
    }

    const long long doubled_area = std::abs(compute_shoelace_sum(polygon));
    const long long boundary_count = count_boundary_points(polygon);

    std::cout << doubled_area / 2 << (doubled_area % 2 == 0 ? ".0\n" : ".5\n");
    std::cout << boundary_count << ' '
              << count_interior_points(doubled_area, boundary_count) << '\n';
}
