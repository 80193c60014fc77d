// Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
// Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
// Wyjście: dla każdego odcinka końce widocznej części albo BRAK.
#include <iomanip>
#include <iostream>
#include <optional>
#include <utility>

constexpr int LEFT = 0b0001;
constexpr int RIGHT = 0b0010;
constexpr int BOTTOM = 0b0100;
constexpr int TOP = 0b1000;

struct Point {
    double x = 0;
    double y = 0;
};

struct Window {
    Point min;
    Point max;
};

using Segment = std::pair<Point, Point>;

int compute_outcode(const Window& window, Point point) {
    int code = 0;
    if (point.x < window.min.x) {
        code |= LEFT;
    } else if (point.x > window.max.x) {
        code |= RIGHT;
    }
    if (point.y < window.min.y) {
        code |= BOTTOM;
    } else if (point.y > window.max.y) {
        code |= TOP;
    }
    return code;
}

// Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
Point intersect_edge(const Window& window, Point a, Point b, int code) {
    if (code & (LEFT | RIGHT)) {
        const double x = (code & LEFT) ? window.min.x : window.max.x;
        return {x, a.y + (b.y - a.y) * (x - a.x) / (b.x - a.x)};
    }
    const double y = (code & BOTTOM) ? window.min.y : window.max.y;
    return {a.x + (b.x - a.x) * (y - a.y) / (b.y - a.y), y};
}

std::optional<Segment> clip_segment(const Window& window, Point a, Point b) {
    Point p = a;
    Point q = b;
    while (true) {
        const int code_p = compute_outcode(window, p);
        const int code_q = compute_outcode(window, q);
        if ((code_p | code_q) == 0) {
            return Segment{p, q};
        }
        if ((code_p & code_q) != 0) {
            return std::nullopt;
        }
        // Liczymy z pierwotnych końców, aby nie gromadzić błędów zaokrągleń.
        if (code_p != 0) {
            p = intersect_edge(window, a, b, code_p);
        } else {
            q = intersect_edge(window, a, b, code_q);
        }
    }
}

std::istream& operator>>(std::istream& input, Point& point) {
    return input >> point.x >> point.y;
}

int main() {
    int segment_count = 0;
    Window window;
    std::cin >> segment_count >> window.min >> window.max;
    std::cout << std::fixed << std::setprecision(4);
    for (int i = 0; i < segment_count; i++) {
        Point a, b;
        std::cin >> a >> b;
        if (const auto visible = clip_segment(window, a, b)) {
            const auto [p, q] = *visible;
            std::cout << p.x << ' ' << p.y << ' ' << q.x << ' ' << q.y << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
