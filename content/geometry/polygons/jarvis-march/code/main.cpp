// Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

struct Point {
    long long x;
    long long y;
};

bool is_lower(Point p, Point q) {
    return p.y != q.y ? p.y < q.y : p.x < q.x;
}

long long compute_squared_distance(Point p, Point q) {
    return (q.x - p.x) * (q.x - p.x) + (q.y - p.y) * (q.y - p.y);
}

// Czy z punktu p widać r na prawo od q albo dokładnie za q?
bool is_better_candidate(Point p, Point q, Point r) {
    const auto turn = (q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x);
    if (turn != 0) {
        return turn < 0;
    }
    return compute_squared_distance(p, r) > compute_squared_distance(p, q);
}

Point find_next_vertex(const std::vector<Point>& points, Point current) {
    // Tego kandydata pokona pierwszy punkt różny od current.
    Point candidate = current;
    for (const Point& point : points) {
        if (is_better_candidate(current, candidate, point)) {
            candidate = point;
        }
    }
    return candidate;
}

std::vector<Point> jarvis_march(const std::vector<Point>& points) {
    // Remis rozstrzyga x, bo do punktu ze środka boku nigdy byśmy nie wrócili.
    const Point start =
        *std::min_element(points.begin(), points.end(), is_lower);
    std::vector<Point> hull;
    Point current = start;
    do {
        hull.push_back(current);
        current = find_next_vertex(points, current);
    } while (current.x != start.x || current.y != start.y);
    return hull;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<Point> points(count);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }

    const std::vector<Point> hull = jarvis_march(points);

    std::cout << hull.size() << '\n';
    for (const auto& [x, y] : hull) {
        std::cout << x << ' ' << y << '\n';
    }
}
