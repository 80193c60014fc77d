// Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
#include <algorithm>
#include <array>
#include <climits>
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

std::vector<int> compute_z_function(std::string_view text) {
    const int n = static_cast<int>(text.size());
    std::vector<int> z(n);
    z[0] = n;
    int left = 0;
    int right = 0;
    for (int i = 1; i < n; ++i) {
        if (i < right) {
            z[i] = std::min(z[i - left], right - i);
        }
        while (i + z[i] < n && text[z[i]] == text[i + z[i]]) {
            ++z[i];
        }
        if (i + z[i] > right) {
            left = i;
            right = i + z[i];
        }
    }
    return z;
}

// Element k to skok po dopasowaniu k ostatnich znaków wzorca.
std::vector<int> compute_suffix_shifts(std::string_view pattern) {
    const int m = static_cast<int>(pattern.size());
    const std::string reversed(pattern.rbegin(), pattern.rend());
    const auto z = compute_z_function(reversed);
    std::vector<int> shifts(m + 1, m);
    // Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
    for (int k = 1; k <= m; ++k) {
        const bool is_border = k < m && z[m - k] == k;
        shifts[k] = is_border ? m - k : shifts[k - 1];
    }
    // Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
    for (int shift = m - 1; shift > 0; --shift) {
        shifts[z[shift]] = shift;
    }
    return shifts;
}

std::vector<int> search_boyer_moore(std::string_view text,
                                    std::string_view pattern) {
    const int n = static_cast<int>(text.size());
    const int m = static_cast<int>(pattern.size());
    std::array<int, UCHAR_MAX + 1> last_index;
    last_index.fill(-1);
    for (int j = 0; j < m; ++j) {
        last_index[static_cast<unsigned char>(pattern[j])] = j;
    }
    const auto suffix_shifts = compute_suffix_shifts(pattern);
    const int period = suffix_shifts.back();

    std::vector<int> positions;
    int start = 0;
    int known_length = 0;
    while (start + m <= n) {
        int j = m - 1;
        while (j >= known_length && pattern[j] == text[start + j]) {
            --j;
        }
        if (j < known_length) {
            positions.push_back(start);
            start += period;
            // Po skoku o okres początek wzorca pasuje bez sprawdzania.
            known_length = m - period;
        } else {
            const unsigned char symbol = text[start + j];
            start += std::max(j - last_index[symbol], suffix_shifts[m - 1 - j]);
            known_length = 0;
        }
    }
    return positions;
}

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    return line;
}

int main() {
    const std::string text = read_line();
    const std::string pattern = read_line();

    const auto positions = search_boyer_moore(text, pattern);

    std::cout << positions.size() << '\n';
    for (std::size_t i = 0; i < positions.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << positions[i];
    }
    std::cout << '\n';
}
