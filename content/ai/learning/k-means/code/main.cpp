// Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
// Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
// Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <valarray>
#include <vector>

// Działania na valarray dotyczą każdej współrzędnej z osobna.
using Point = std::valarray<double>;
using Points = std::vector<Point>;
using Assignment = std::vector<std::size_t>;

struct Clustering {
    double cost;
    Assignment assignment;
    Points centers;
};

double compute_squared_distance(const Point& a, const Point& b) {
    return ((a - b) * (a - b)).sum();
}

// Przy remisie wybiera środek o mniejszym numerze.
std::size_t find_nearest_center(const Point& point, const Points& centers) {
    std::size_t nearest = 0;
    for (std::size_t j = 1; j < centers.size(); ++j) {
        if (compute_squared_distance(point, centers[j]) <
            compute_squared_distance(point, centers[nearest])) {
            nearest = j;
        }
    }
    return nearest;
}

void move_centers(const Points& points, const Assignment& assignment,
                  Points& centers) {
    Points sums(centers.size(), Point(points[0].size()));
    std::vector<int> sizes(centers.size());
    for (std::size_t i = 0; i < points.size(); ++i) {
        sums[assignment[i]] += points[i];
        ++sizes[assignment[i]];
    }
    for (std::size_t j = 0; j < centers.size(); ++j) {
        // Puste skupienie nie ma średniej, więc jego środek zostaje.
        if (sizes[j] > 0) {
            centers[j] = sums[j] / static_cast<double>(sizes[j]);
        }
    }
}

Clustering run_k_means(const Points& points, Points centers) {
    Assignment assignment;
    while (true) {
        Assignment nearest;
        for (const Point& point : points) {
            nearest.push_back(find_nearest_center(point, centers));
        }
        if (nearest == assignment) {
            break;
        }
        assignment = nearest;
        move_centers(points, assignment, centers);
    }
    double cost = 0;
    for (std::size_t i = 0; i < points.size(); ++i) {
        cost += compute_squared_distance(points[i], centers[assignment[i]]);
    }
    return {cost, assignment, centers};
}

Points read_points(std::size_t count, std::size_t dimension) {
    Points points(count, Point(dimension));
    for (Point& point : points) {
        for (double& value : point) {
            std::cin >> value;
        }
    }
    return points;
}

template <typename Values>
void print_values(const Values& values) {
    for (std::size_t i = 0; i < values.size(); ++i) {
        std::cout << values[i] << (i + 1 < values.size() ? ' ' : '\n');
    }
}

int main() {
    std::size_t count = 0;
    std::size_t dimension = 0;
    std::size_t k = 0;
    std::cin >> count >> dimension >> k;
    const Points points = read_points(count, dimension);
    const Points centers = read_points(k, dimension);

    const Clustering clustering = run_k_means(points, centers);

    std::cout << std::fixed << std::setprecision(4) << clustering.cost << '\n';
    print_values(clustering.assignment);
    for (const Point& center : clustering.centers) {
        print_values(center);
    }
}
