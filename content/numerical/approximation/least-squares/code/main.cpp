// Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
// Wejście: n, a potem n par x y.
// Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.
#include <algorithm>
#include <iomanip>
#include <iostream>
#include <optional>
#include <vector>

struct Point {
    double x;
    double y;
};

struct Line {
    double slope;
    double intercept;
    Point mean;
};

std::optional<Line> fit_least_squares(const std::vector<Point>& points) {
    // Porównujemy same x: zaokrąglona średnia może dać niezerowy mianownik.
    const auto has_first_x = [&](const Point& point) {
        return point.x == points.front().x;
    };
    if (std::all_of(points.begin(), points.end(), has_first_x)) {
        return std::nullopt;
    }
    double sum_x = 0.0;
    double sum_y = 0.0;
    for (const auto& [x, y] : points) {
        sum_x += x;
        sum_y += y;
    }
    const double mean_x = sum_x / points.size();
    const double mean_y = sum_y / points.size();
    double sum_xx = 0.0;
    double sum_xy = 0.0;
    for (const auto& [x, y] : points) {
        sum_xx += (x - mean_x) * (x - mean_x);
        sum_xy += (x - mean_x) * (y - mean_y);
    }
    const double slope = sum_xy / sum_xx;
    // Najlepsza prosta przechodzi przez środek ciężkości.
    return Line{slope, mean_y - slope * mean_x, {mean_x, mean_y}};
}

// Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
double compute_squared_error(const std::vector<Point>& points, Line line) {
    double error = 0.0;
    for (const auto& [x, y] : points) {
        const double residual =
            (y - line.mean.y) - line.slope * (x - line.mean.x);
        error += residual * residual;
    }
    return error;
}

int main() {
    int n = 0;
    std::cin >> n;
    std::vector<Point> points(n);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }
    if (const auto line = fit_least_squares(points)) {
        std::cout << std::fixed << std::setprecision(6);
        std::cout << line->slope << ' ' << line->intercept << '\n';
        std::cout << compute_squared_error(points, *line) << '\n';
    } else {
        std::cout << "BRAK\n";
    }
}
