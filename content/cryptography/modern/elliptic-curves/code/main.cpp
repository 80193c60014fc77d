// Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
// Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
// Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.
#include <iostream>
#include <optional>

struct Coordinates {
    long long x;
    long long y;
};

// Brak współrzędnych oznacza punkt w nieskończoności.
using Point = std::optional<Coordinates>;

class EllipticCurve {
public:
    EllipticCurve(long long p, long long a, long long b)
        : p_(p), a_(a), b_(b) {}

    bool contains_point(long long x, long long y) const {
        const long long right = reduce_modulo(x * x + a_) * x + b_;
        return (right - y * y) % p_ == 0;
    }

    Point add_points(const Point& first, const Point& second) const {
        if (!first || !second) {
            return first ? first : second;
        }
        const auto [x1, y1] = *first;
        const auto [x2, y2] = *second;
        // Prosta pionowa, w tym styczna w punkcie z y = 0.
        if (x1 == x2 && (y1 + y2) % p_ == 0) {
            return std::nullopt;
        }
        // Reszta wzięta przed mnożeniem przez 3 zapobiega przepełnieniu.
        const long long slope =
            x1 == x2 ? divide_modulo(3 * (x1 * x1 % p_) + a_, 2 * y1)
                     : divide_modulo(y2 - y1, x2 - x1);
        const long long x3 = reduce_modulo(slope * slope - x1 - x2);
        return Coordinates{x3, reduce_modulo(slope * (x1 - x3) - y1)};
    }

    Point multiply_point(long long k, Point point) const {
        Point result;
        // Suma result + k * point jest po każdym obrocie ta sama.
        for (; k > 0; k /= 2) {
            if (k % 2 == 1) {
                result = add_points(result, point);
            }
            point = add_points(point, point);
        }
        return result;
    }

private:
    long long reduce_modulo(long long value) const {
        return (value % p_ + p_) % p_;
    }

    // Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
    long long divide_modulo(long long numerator, long long denominator) const {
        long long result = reduce_modulo(numerator);
        long long base = reduce_modulo(denominator);
        for (long long exponent = p_ - 2; exponent > 0; exponent /= 2) {
            if (exponent % 2 == 1) {
                result = result * base % p_;
            }
            base = base * base % p_;
        }
        return result;
    }

    long long p_;
    long long a_;
    long long b_;
};

int main() {
    long long p = 0, a = 0, b = 0;
    int count = 0;
    std::cin >> p >> a >> b >> count;
    const EllipticCurve curve(p, a, b);
    for (int i = 0; i < count; ++i) {
        long long k = 0, x = 0, y = 0;
        std::cin >> k >> x >> y;
        if (!curve.contains_point(x, y)) {
            std::cout << "BRAK\n";
        } else if (Point result = curve.multiply_point(k, Coordinates{x, y})) {
            std::cout << result->x << ' ' << result->y << '\n';
        } else {
            std::cout << "INF\n";
        }
    }
}
