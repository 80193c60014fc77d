// Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.
#include <algorithm>
#include <iostream>
#include <string>
#include <vector>

// Zwraca długości najdłuższych palindromów dla 2n + 1 środków.
std::vector<int> compute_manacher_radii(const std::string& text) {
    std::string t = "#";
    for (char character : text) {
        t += character;
        t += '#';
    }
    const int center_count = static_cast<int>(t.size());
    std::vector<int> radii(center_count);
    // Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
    int center = 0;
    int boundary = 0;
    for (int i = 0; i < center_count; ++i) {
        int k = 0;
        if (i < boundary) {
            // Odbiciu można ufać tylko do granicy.
            k = std::min(radii[2 * center - i], boundary - i);
        }
        const int max_radius = std::min(i, center_count - 1 - i);
        while (k < max_radius && t[i - k - 1] == t[i + k + 1]) {
            ++k;
        }
        radii[i] = k;
        if (i + k > boundary) {
            center = i;
            boundary = i + k;
        }
    }
    return radii;
}

std::string find_longest_palindrome(const std::string& text,
                                    const std::vector<int>& radii) {
    const auto longest = std::max_element(radii.begin(), radii.end());
    const auto center = longest - radii.begin();
    return text.substr((center - *longest) / 2, *longest);
}

long long count_palindromes(const std::vector<int>& radii) {
    long long count = 0;
    for (int radius : radii) {
        count += (radius + 1) / 2;
    }
    return count;
}

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }

    const std::vector<int> radii = compute_manacher_radii(text);

    std::cout << find_longest_palindrome(text, radii) << '\n';
    std::cout << count_palindromes(radii) << '\n';
}
