// Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
// Wejście: n i tolerancja, a potem n kolejnych punktów x y.
// Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <stack>
#include <utility>
#include <vector>

struct Point {
    long long x, y;
};

long long compute_squared_distance(Point a, Point b) {
    return (b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y);
}

long long compute_scale(Point a, Point b) {
    // Skala zastępuje dzielenie. Musi być dodatnia także dla a = b.
    return std::max(compute_squared_distance(a, b), 1LL);
}

// Zwraca kwadrat odległości p od odcinka ab pomnożony przez skalę.
long long compute_error(Point a, Point b, Point p) {
    const long long scale = compute_scale(a, b);
    const long long dx = b.x - a.x;
    const long long dy = b.y - a.y;
    // Iloczyn skalarny mówi, czy rzut p wypada poza odcinkiem.
    const long long dot = dx * (p.x - a.x) + dy * (p.y - a.y);
    if (dot <= 0) {
        return compute_squared_distance(a, p) * scale;
    }
    if (dot >= scale) {
        return compute_squared_distance(b, p) * scale;
    }
    const long long cross = dx * (p.y - a.y) - dy * (p.x - a.x);
    return cross * cross;
}

std::vector<int> douglas_peucker(const std::vector<Point>& points,
                                 long long tolerance) {
    const int n = static_cast<int>(points.size());
    std::vector<bool> is_kept(n);
    std::stack<std::pair<int, int>> stack;
    stack.emplace(0, n - 1);
    while (!stack.empty()) {
        const auto [first, last] = stack.top();
        stack.pop();
        if (last - first < 2) {
            continue;
        }
        const Point a = points[first];
        const Point b = points[last];
        int farthest = first;
        long long max_error = 0;
        for (int i = first + 1; i < last; ++i) {
            const long long error = compute_error(a, b, points[i]);
            if (error > max_error) {
                max_error = error;
                farthest = i;
            }
        }
        if (max_error > tolerance * tolerance * compute_scale(a, b)) {
            is_kept[farthest] = true;
            stack.emplace(farthest, last);
            stack.emplace(first, farthest);
        }
    }
    std::vector<int> indexes;
    for (int i = 0; i < n; ++i) {
        if (i == 0 || i == n - 1 || is_kept[i]) {
            indexes.push_back(i);
        }
    }
    return indexes;
}

int main() {
    int n = 0;
    long long tolerance = 0;
    std::cin >> n >> tolerance;
    std::vector<Point> points(n);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }
    const std::vector<int> indexes = douglas_peucker(points, tolerance);
    std::cout << indexes.size() << '\n';
    for (std::size_t i = 0; i < indexes.size(); ++i) {
        std::cout << indexes[i] << (i + 1 < indexes.size() ? ' ' : '\n');
    }
}
