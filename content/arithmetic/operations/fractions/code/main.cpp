// Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
// Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
// Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.
#include <iostream>
#include <numeric>
#include <stdexcept>

class Fraction {
public:
    Fraction(long long numerator, long long denominator) {
        if (denominator == 0) {
            throw std::domain_error("denominator is 0");
        }
        long long divisor = std::gcd(numerator, denominator);
        // Ujemny dzielnik przenosi minus z mianownika do licznika.
        if (denominator < 0) {
            divisor = -divisor;
        }
        numerator_ = numerator / divisor;
        denominator_ = denominator / divisor;
    }

    Fraction operator+(const Fraction& other) const {
        const long long common = std::lcm(denominator_, other.denominator_);
        const auto left = numerator_ * (common / denominator_);
        const auto right = other.numerator_ * (common / other.denominator_);
        return Fraction(left + right, common);
    }

    Fraction operator-(const Fraction& other) const {
        return *this + Fraction(-other.numerator_, other.denominator_);
    }

    Fraction operator*(const Fraction& other) const {
        return Fraction(numerator_ * other.numerator_,
                        denominator_ * other.denominator_);
    }

    Fraction operator/(const Fraction& other) const {
        return *this * Fraction(other.denominator_, other.numerator_);
    }

    int compare_to(const Fraction& other) const {
        // Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
        const long long left = numerator_ * other.denominator_;
        const long long right = other.numerator_ * denominator_;
        return (left > right) - (left < right);
    }

    friend std::ostream& operator<<(std::ostream& stream, const Fraction& x) {
        return stream << x.numerator_ << '/' << x.denominator_;
    }

private:
    long long numerator_;
    long long denominator_;
};

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        long long a = 0, b = 1, c = 0, d = 1;
        std::cin >> a >> b >> c >> d;
        const Fraction x(a, b);
        const Fraction y(c, d);
        std::cout << x + y << ' ' << x - y << ' ' << x * y << ' ';
        if (c == 0) {
            std::cout << "BRAK";
        } else {
            std::cout << x / y;
        }
        std::cout << ' ' << x.compare_to(y) << '\n';
    }
}
