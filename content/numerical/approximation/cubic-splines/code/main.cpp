// Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
// Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
// Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.
#include <algorithm>
#include <iomanip>
#include <iostream>
#include <utility>
#include <vector>

class CubicSpline {
public:
    CubicSpline(std::vector<double> x, std::vector<double> y)
        : x_(std::move(x)), y_(std::move(y)), moments_(x_.size()) {
        compute_moments();
    }

    double evaluate(double t) const {
        // Szukamy wśród węzłów wewnętrznych, więc 0 <= i <= n - 2.
        const auto next = std::upper_bound(x_.begin() + 1, x_.end() - 1, t);
        const auto i = next - x_.begin() - 1;
        const double h = x_[i + 1] - x_[i];
        const double v = (t - x_[i]) / h;
        const double u = 1 - v;
        const double correction =
            (u * u * u - u) * moments_[i] + (v * v * v - v) * moments_[i + 1];
        return u * y_[i] + v * y_[i + 1] + correction * h * h / 6;
    }

private:
    // Wyznacza drugie pochodne w węzłach algorytmem Thomasa.
    void compute_moments() {
        const int n = static_cast<int>(x_.size());
        std::vector<double> h(n - 1);
        std::vector<double> slopes(n - 1);
        for (int i = 0; i < n - 1; i++) {
            h[i] = x_[i + 1] - x_[i];
            slopes[i] = (y_[i + 1] - y_[i]) / h[i];
        }
        std::vector<double> diagonal(n);
        std::vector<double> right_side(n);
        for (int i = 1; i < n - 1; i++) {
            diagonal[i] = 2 * (h[i - 1] + h[i]);
            right_side[i] = 6 * (slopes[i] - slopes[i - 1]);
            if (i > 1) {
                const double factor = h[i - 1] / diagonal[i - 1];
                diagonal[i] -= factor * h[i - 1];
                right_side[i] -= factor * right_side[i - 1];
            }
        }
        // Na obu końcach zostają zera: to warunek naturalny.
        for (int i = n - 2; i > 0; i--) {
            moments_[i] =
                (right_side[i] - h[i] * moments_[i + 1]) / diagonal[i];
        }
    }

    std::vector<double> x_;
    std::vector<double> y_;
    std::vector<double> moments_;
};

int main() {
    int n = 2;
    int query_count = 0;
    std::cin >> n >> query_count;
    std::vector<double> x(n);
    std::vector<double> y(n);
    for (int i = 0; i < n; i++) {
        std::cin >> x[i] >> y[i];
    }
    const CubicSpline spline(std::move(x), std::move(y));
    std::cout << std::fixed << std::setprecision(6);
    for (int i = 0; i < query_count; i++) {
        double t = 0.0;
        std::cin >> t;
        std::cout << spline.evaluate(t) << '\n';
    }
}
