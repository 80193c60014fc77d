// Drzewo k-d: znajduje najbliższy punkt zbioru na płaszczyźnie.
// Wejście: n i q, potem n punktów zbioru i q zapytań, każde jako x y.
// Wyjście: dla każdego zapytania najbliższy punkt albo BRAK.
#include <algorithm>
#include <array>
#include <iostream>
#include <memory>
#include <vector>

using Point = std::array<long long, 2>;
using Iterator = std::vector<Point>::iterator;

struct Node {
    Point point;
    int axis;
    std::unique_ptr<Node> left, right;
};

// Zmienia kolejność punktów w zakresie [first, last).
std::unique_ptr<Node> build_kd_tree(Iterator first, Iterator last,
                                    int axis = 0) {
    if (first == last) {
        return nullptr;
    }
    // Wystarczy ustawić medianę; obie połowy mogą zostać nieposortowane.
    const Iterator middle = first + (last - first) / 2;
    const auto is_less = [axis](const Point& a, const Point& b) {
        return a[axis] < b[axis];
    };
    std::nth_element(first, middle, last, is_less);
    auto node = std::make_unique<Node>();
    node->point = *middle;
    node->axis = axis;
    node->left = build_kd_tree(first, middle, 1 - axis);
    node->right = build_kd_tree(middle + 1, last, 1 - axis);
    return node;
}

long long get_squared_distance(const Point& a, const Point& b) {
    const long long dx = a[0] - b[0];
    const long long dy = a[1] - b[1];
    return dx * dx + dy * dy;
}

Point search_subtree(const Node* node, const Point& query, Point best) {
    if (!node) {
        return best;
    }
    if (get_squared_distance(node->point, query) <
        get_squared_distance(best, query)) {
        best = node->point;
    }
    const long long offset = query[node->axis] - node->point[node->axis];
    const auto& near = offset < 0 ? node->left : node->right;
    const auto& far = offset < 0 ? node->right : node->left;
    best = search_subtree(near.get(), query, best);
    // Żaden punkt za prostą podziału nie leży bliżej niż ona sama.
    if (offset * offset < get_squared_distance(best, query)) {
        best = search_subtree(far.get(), query, best);
    }
    return best;
}

Point find_nearest(const Node& root, const Point& query) {
    return search_subtree(&root, query, root.point);
}

int main() {
    int n, q;
    std::cin >> n >> q;
    std::vector<Point> points(n);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }
    const auto root = build_kd_tree(points.begin(), points.end());
    for (int i = 0; i < q; ++i) {
        Point query;
        std::cin >> query[0] >> query[1];
        if (root) {
            const auto [x, y] = find_nearest(*root, query);
            std::cout << x << ' ' << y << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
