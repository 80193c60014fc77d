// Położenie punktu względem prostej: bada znak iloczynu wektorowego.
// Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
// Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.
#include <iostream>

struct Point {
    long long x = 0;
    long long y = 0;
};

enum class Orientation { left, right, collinear };

// Dla współrzędnych od -10^9 do 10^9 wynik mieści się w 64 bitach.
long long compute_cross_product(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

// Podaje stronę, po której leży p, gdy patrzymy z a na b.
Orientation get_orientation(Point a, Point b, Point p) {
    const long long cross_product = compute_cross_product(a, b, p);
    if (cross_product > 0) {
        return Orientation::left;
    }
    if (cross_product < 0) {
        return Orientation::right;
    }
    return Orientation::collinear;
}

int main() {
    Point a;
    Point b;
    int point_count = 0;
    std::cin >> a.x >> a.y >> b.x >> b.y >> point_count;
    for (int i = 0; i < point_count; i++) {
        Point p;
        std::cin >> p.x >> p.y;
        switch (get_orientation(a, b, p)) {
            case Orientation::left:
                std::cout << "LEWO\n";
                break;
            case Orientation::right:
                std::cout << "PRAWO\n";
                break;
            case Orientation::collinear:
                std::cout << "NA PROSTEJ\n";
                break;
        }
    }
}
