// Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
// Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
// Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <vector>

struct Point {
    double x = 0;
    double y = 0;
};

Point interpolate_points(Point a, Point b, double t) {
    return {(1 - t) * a.x + t * b.x, (1 - t) * a.y + t * b.y};
}

// Punkty kontrolne przyjmujemy przez wartość, bo każda runda je nadpisuje.
Point evaluate_bezier(std::vector<Point> points, double t) {
    while (points.size() > 1) {
        for (std::size_t i = 0; i + 1 < points.size(); i++) {
            points[i] = interpolate_points(points[i], points[i + 1], t);
        }
        points.pop_back();
    }
    return points.front();
}

std::vector<Point> flatten_bezier(const std::vector<Point>& control_points,
                                  int segment_count) {
    std::vector<Point> polyline;
    for (int j = 0; j <= segment_count; j++) {
        // Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie 1.
        const double t = static_cast<double>(j) / segment_count;
        polyline.push_back(evaluate_bezier(control_points, t));
    }
    return polyline;
}

int main() {
    int degree = 0;
    int segment_count = 0;
    std::cin >> degree >> segment_count;
    std::vector<Point> control_points(degree + 1);
    for (Point& point : control_points) {
        std::cin >> point.x >> point.y;
    }
    std::cout << std::fixed << std::setprecision(4);
    for (const auto& [x, y] : flatten_bezier(control_points, segment_count)) {
        std::cout << x << ' ' << y << '\n';
    }
}
