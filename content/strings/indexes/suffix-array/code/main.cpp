// Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.
#include <algorithm>
#include <iostream>
#include <numeric>
#include <string>
#include <string_view>
#include <utility>
#include <vector>

constexpr int alphabet_size = 26;

// Stabilne sortowanie przez zliczanie.
std::vector<int> sort_by_rank(const std::vector<int>& order,
                              const std::vector<int>& rank) {
    const int n = static_cast<int>(order.size());
    std::vector<int> counts(std::max(n, alphabet_size) + 1);
    for (const int r : rank) {
        ++counts[r];
    }
    std::partial_sum(counts.begin(), counts.end(), counts.begin());
    std::vector<int> sorted(n);
    for (int j = n - 1; j >= 0; --j) {
        sorted[--counts[rank[order[j]]]] = order[j];
    }
    return sorted;
}

// Z rang fragmentów długości k tworzy rangi fragmentów długości 2k.
std::vector<int> combine_ranks(const std::vector<int>& sa,
                               const std::vector<int>& rank, int k) {
    const int n = static_cast<int>(sa.size());
    std::vector<int> combined(n);
    std::pair previous_key(0, 0);
    int key_count = 0;
    for (const int i : sa) {
        const std::pair key(rank[i], i + k < n ? rank[i + k] : 0);
        if (key != previous_key) {
            ++key_count;
        }
        combined[i] = key_count;
        previous_key = key;
    }
    return combined;
}

std::vector<int> build_suffix_array(std::string_view text) {
    const int n = static_cast<int>(text.size());
    std::vector<int> rank;
    for (const char letter : text) {
        rank.push_back(letter - 'a' + 1);
    }
    std::vector<int> order(n);
    std::iota(order.begin(), order.end(), 0);
    std::vector<int> sa = sort_by_rank(order, rank);
    for (int k = 1; k < n; k *= 2) {
        // Kolejność według drugich połówek; puste połówki idą pierwsze.
        order.resize(k);
        std::iota(order.begin(), order.end(), n - k);
        for (const int i : sa) {
            if (i >= k) {
                order.push_back(i - k);
            }
        }
        sa = sort_by_rank(order, rank);
        rank = combine_ranks(sa, rank, k);
        if (rank[sa.back()] == n) {
            break;
        }
    }
    return sa;
}

std::vector<int> build_lcp_array(std::string_view text,
                                 const std::vector<int>& sa) {
    const int n = static_cast<int>(text.size());
    std::vector<int> row(n);
    for (int j = 0; j < n; ++j) {
        row[sa[j]] = j;
    }
    std::vector<int> lcp(n);
    int h = 0;
    for (int i = 0; i < n; ++i) {
        if (row[i] == 0) {
            continue;
        }
        const int p = sa[row[i] - 1];
        while (std::max(i, p) + h < n && text[i + h] == text[p + h]) {
            ++h;
        }
        lcp[row[i]] = h;
        // Następny sufiks traci najwyżej jedną wspólną literę.
        h = std::max(h - 1, 0);
    }
    return lcp;
}

void print_array(const std::vector<int>& values) {
    const char* separator = "";
    for (const int value : values) {
        std::cout << separator << value;
        separator = " ";
    }
    std::cout << '\n';
}

int main() {
    std::string text;
    std::cin >> text;
    const std::vector<int> sa = build_suffix_array(text);
    print_array(sa);
    print_array(build_lcp_array(text, sa));
}
