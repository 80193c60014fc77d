// Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
// Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
// Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.
#include <algorithm>
#include <array>
#include <iostream>
#include <set>
#include <utility>
#include <vector>

constexpr int infinite_vertex = -1;

struct Point {
    long long x, y;
};

// Numery punktów, przeciwnie do ruchu wskazówek zegara.
// Wierzchołek w nieskończoności stoi zawsze na końcu.
using Triangle = std::array<int, 3>;

long long compute_cross(Point a, Point b, Point c) {
    return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

long long get_squared_distance(Point a, Point b) {
    return (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);
}

bool is_outer(const Triangle& triangle) {
    return triangle[2] == infinite_vertex;
}

bool has_conflict(const std::vector<Point>& points, const Triangle& triangle,
                  Point p) {
    const Point a = points[triangle[0]];
    const Point b = points[triangle[1]];
    const long long pa = get_squared_distance(p, a);
    const long long pb = get_squared_distance(p, b);
    const long long side = compute_cross(p, a, b);
    if (is_outer(triangle)) {
        // Punkt leży za krawędzią otoczki albo na niej, między końcami.
        return side > 0 || (side == 0 && pa + pb < get_squared_distance(a, b));
    }
    const Point c = points[triangle[2]];
    const long long determinant = pa * compute_cross(p, b, c) +
                                  pb * compute_cross(p, c, a) +
                                  get_squared_distance(p, c) * side;
    return determinant > 0;
}

void insert_point(const std::vector<Point>& points,
                  std::vector<Triangle>& triangles, int index) {
    std::vector<Triangle> result;
    // Drzewo zastępuje tablicę haszującą kosztem czynnika logarytmicznego.
    std::set<std::pair<int, int>> edges;
    for (const Triangle& triangle : triangles) {
        if (has_conflict(points, triangle, points[index])) {
            const auto [a, b, c] = triangle;
            edges.insert({{a, b}, {b, c}, {c, a}});
        } else {
            result.push_back(triangle);
        }
    }
    for (const auto& [u, v] : edges) {
        // Krawędź brzegu wnęki występuje tylko w jednym kierunku.
        if (edges.count({v, u}) == 0) {
            result.push_back(u == infinite_vertex ? Triangle{v, index, u}
                                                  : Triangle{index, u, v});
        }
    }
    triangles = std::move(result);
}

std::vector<Triangle> triangulate_delaunay(const std::vector<Point>& points) {
    const int n = static_cast<int>(points.size());
    // Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
    int second = 1;
    while (second < n && get_squared_distance(points[0], points[second]) == 0) {
        ++second;
    }
    int third = second + 1;
    while (third < n &&
           compute_cross(points[0], points[second], points[third]) == 0) {
        ++third;
    }
    if (third >= n) {
        return {};
    }

    std::vector<Triangle> triangles = {{0, second, infinite_vertex},
                                       {second, 0, infinite_vertex}};
    insert_point(points, triangles, third);
    // Ponowne wstawienie punktu niczego nie zmienia.
    for (int i = 0; i < n; ++i) {
        insert_point(points, triangles, i);
    }
    triangles.erase(
        std::remove_if(triangles.begin(), triangles.end(), is_outer),
        triangles.end());
    return triangles;
}

int main() {
    int n;
    std::cin >> n;
    std::vector<Point> points(n);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }
    std::vector<Triangle> triangles = triangulate_delaunay(points);
    for (Triangle& triangle : triangles) {
        std::sort(triangle.begin(), triangle.end());
    }
    std::sort(triangles.begin(), triangles.end());
    std::cout << triangles.size() << '\n';
    for (const auto& [a, b, c] : triangles) {
        std::cout << a << ' ' << b << ' ' << c << '\n';
    }
}
