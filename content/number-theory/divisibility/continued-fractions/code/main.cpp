// Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
// Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
// Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.
#include <cstddef>
#include <iostream>
#include <vector>

struct Convergent {
    long long p;
    long long q;
};

using Terms = std::vector<long long>;

Terms expand_continued_fraction(long long m, long long n) {
    Terms terms;
    while (n != 0) {
        long long term = m / n;
        long long remainder = m % n;
        // Operator / zaokrągla w stronę zera, a trzeba zaokrąglić w dół.
        if (remainder < 0) {
            term--;
            remainder += n;
        }
        terms.push_back(term);
        m = n;
        n = remainder;
    }
    return terms;
}

std::vector<Convergent> compute_convergents(const Terms& terms) {
    std::vector<Convergent> convergents;
    // u i v to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
    Convergent u{0, 1};
    Convergent v{1, 0};
    for (const long long term : terms) {
        const Convergent w{term * v.p + u.p, term * v.q + u.q};
        convergents.push_back(w);
        u = v;
        v = w;
    }
    return convergents;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; i++) {
        long long m = 0;
        long long n = 0;
        std::cin >> m >> n;
        const auto terms = expand_continued_fraction(m, n);
        const auto convergents = compute_convergents(terms);

        for (std::size_t k = 0; k < terms.size(); k++) {
            std::cout << (k > 0 ? " " : "") << terms[k];
        }
        std::cout << '\n';
        for (std::size_t k = 0; k < convergents.size(); k++) {
            const auto [p, q] = convergents[k];
            std::cout << (k > 0 ? " " : "") << p << '/' << q;
        }
        std::cout << '\n';
    }
}
