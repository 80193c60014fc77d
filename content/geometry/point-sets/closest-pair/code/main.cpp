// Para najbliższych punktów metodą dziel i zwyciężaj.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <iterator>
#include <limits>
#include <vector>

struct Point {
    long long x;
    long long y;
};

struct Pair {
    long long squared_distance;
    Point first;
    Point second;
};

using Iterator = std::vector<Point>::iterator;

Pair scan_strip(const std::vector<Point>& strip, Pair best) {
    for (auto a = strip.begin(); a != strip.end(); ++a) {
        // Ta pętla zmierzy najwyżej siedem odległości.
        for (auto b = std::next(a); b != strip.end(); ++b) {
            const long long dx = b->x - a->x;
            const long long dy = b->y - a->y;
            if (dy * dy >= best.squared_distance) {
                break;
            }
            if (dx * dx + dy * dy < best.squared_distance) {
                best = {dx * dx + dy * dy, *a, *b};
            }
        }
    }
    return best;
}

// Dostaje punkty ułożone według x, a zostawia ułożone według y.
Pair search_halves(Iterator begin, Iterator end) {
    if (end - begin == 1) {
        return {std::numeric_limits<long long>::max(), *begin, *begin};
    }
    const Iterator middle = begin + (end - begin) / 2;
    const long long middle_x = middle->x;
    const Pair left = search_halves(begin, middle);
    const Pair right = search_halves(middle, end);
    const Pair best =
        left.squared_distance <= right.squared_distance ? left : right;

    std::inplace_merge(begin, middle, end,
                       [](Point a, Point b) { return a.y < b.y; });
    std::vector<Point> strip;
    std::copy_if(begin, end, std::back_inserter(strip), [&](Point point) {
        const long long dx = point.x - middle_x;
        return dx * dx < best.squared_distance;
    });
    return scan_strip(strip, best);
}

Pair find_closest_pair(std::vector<Point> points) {
    std::sort(points.begin(), points.end(),
              [](Point a, Point b) { return a.x < b.x; });
    return search_halves(points.begin(), points.end());
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<Point> points(count);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }

    const auto [squared_distance, first, second] = find_closest_pair(points);

    std::cout << squared_distance << '\n';
    std::cout << first.x << ' ' << first.y << '\n';
    std::cout << second.x << ' ' << second.y << '\n';
}
