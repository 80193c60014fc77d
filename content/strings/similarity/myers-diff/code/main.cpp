// Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
// Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
// Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <limits>
#include <string>
#include <vector>

using Lines = std::vector<std::string>;
// Pole r frontu d to największe x po d zmianach, w tym r usunięciach.
using Front = std::vector<std::size_t>;

struct DiffLine {
    char sign;
    std::string text;
};

// Czy najdalsza ścieżka z r usunięciami opuszcza ten front w dół?
bool is_insertion(const Front& previous, std::size_t r) {
    return r == 0 || (r < previous.size() && previous[r - 1] < previous[r]);
}

// Zwraca x tuż po ostatniej zmianie, przed zjazdem po skosach.
std::size_t get_entry_x(const Front& previous, std::size_t r) {
    return is_insertion(previous, r) ? previous[r] : previous[r - 1] + 1;
}

// Zwraca fronty wszystkich rund poza ostatnią, która sięga celu.
std::vector<Front> find_fronts(const Lines& a, const Lines& b) {
    std::vector<Front> fronts;
    for (std::size_t d = 0;; ++d) {
        Front front;
        for (std::size_t r = 0; r <= d; ++r) {
            std::size_t x = d == 0 ? 0 : get_entry_x(fronts.back(), r);
            std::size_t y = x + d - 2 * r;
            while (x < a.size() && y < b.size() && a[x] == b[y]) {
                ++x;
                ++y;
            }
            if (x >= a.size() && y >= b.size()) {
                return fronts;
            }
            front.push_back(x);
        }
        fronts.push_back(front);
    }
}

std::vector<DiffLine> compute_myers_diff(const Lines& a, const Lines& b) {
    const std::vector<Front> fronts = find_fronts(a, b);
    std::vector<DiffLine> diff;
    std::size_t x = a.size();
    std::size_t y = b.size();
    for (std::size_t d = fronts.size(); d > 0; --d) {
        const std::size_t r = (x + d - y) / 2;
        const std::size_t entry_x = get_entry_x(fronts[d - 1], r);
        while (x > entry_x) {
            diff.push_back({'=', a[--x]});
            --y;
        }
        if (is_insertion(fronts[d - 1], r)) {
            diff.push_back({'+', b[--y]});
        } else {
            diff.push_back({'-', a[--x]});
        }
    }
    // Został wspólny początek plików, pokonany w rundzie zerowej.
    while (x > 0) {
        diff.push_back({'=', a[--x]});
    }
    std::reverse(diff.begin(), diff.end());
    return diff;
}

Lines read_lines(std::size_t count) {
    Lines lines(count);
    for (std::string& line : lines) {
        std::getline(std::cin, line);
        if (!line.empty() && line.back() == '\r') {
            line.pop_back();
        }
    }
    return lines;
}

int main() {
    std::size_t n = 0;
    std::size_t m = 0;
    std::cin >> n >> m;
    std::cin.ignore(std::numeric_limits<std::streamsize>::max(), '\n');
    const Lines a = read_lines(n);
    const Lines b = read_lines(m);

    const std::vector<DiffLine> diff = compute_myers_diff(a, b);

    const auto is_edit = [](const DiffLine& line) { return line.sign != '='; };
    std::cout << std::count_if(diff.begin(), diff.end(), is_edit) << '\n';
    for (const auto& [sign, text] : diff) {
        std::cout << sign << ' ' << text << '\n';
    }
}
