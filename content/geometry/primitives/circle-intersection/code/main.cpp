// Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
// Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
// Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).
#include <cmath>
#include <iomanip>
#include <iostream>
#include <vector>

struct Circle {
    long long x = 0;
    long long y = 0;
    long long radius = 0;
};

struct Point {
    double x = 0;
    double y = 0;
};

// Okręgi a i b nie mogą się pokrywać.
std::vector<Point> intersect_circles(const Circle& a, const Circle& b) {
    const long long dx = b.x - a.x;
    const long long dy = b.y - a.y;
    const long long sum = a.radius + b.radius;
    const long long difference = a.radius - b.radius;
    // O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
    const long long squared_distance = dx * dx + dy * dy;
    const long long outer_slack = sum * sum - squared_distance;
    const long long inner_slack = squared_distance - difference * difference;
    if (outer_slack < 0 || inner_slack < 0) {
        return {};
    }

    // Suma promieni razy ich różnica to różnica ich kwadratów.
    const double denominator = 2.0 * squared_distance;
    const double t = (squared_distance + sum * difference) / denominator;
    const Point midpoint{a.x + t * dx, a.y + t * dy};
    if (outer_slack == 0 || inner_slack == 0) {
        return {midpoint};
    }

    // Iloczyn liczymy w typie double, bo może przekroczyć 64 bity.
    const double radicand = static_cast<double>(outer_slack) * inner_slack;
    const double k = std::sqrt(radicand) / denominator;
    // Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-dy, dx).
    const Point left{midpoint.x - k * dy, midpoint.y + k * dx};
    const Point right{midpoint.x + k * dy, midpoint.y - k * dx};
    return {left, right};
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    std::cout << std::fixed << std::setprecision(4);
    for (int i = 0; i < query_count; i++) {
        Circle a, b;
        std::cin >> a.x >> a.y >> a.radius >> b.x >> b.y >> b.radius;
        if (a.x == b.x && a.y == b.y && a.radius == b.radius) {
            std::cout << "INF\n";
            continue;
        }
        const std::vector<Point> points = intersect_circles(a, b);
        std::cout << points.size();
        for (const auto& [x, y] : points) {
            std::cout << ' ' << x << ' ' << y;
        }
        std::cout << '\n';
    }
}
