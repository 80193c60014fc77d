// Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
// Wejście: dodatnia liczba całkowita n.
// Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.
#include <iostream>
#include <vector>

struct LongestSequence {
    int start;
    int step_count;
};

// Wyrazy przekraczają 2^31 już w ciągu liczby 113383.
long long compute_next_term(long long term) {
    return term % 2 == 0 ? term / 2 : 3 * term + 1;
}

std::vector<long long> collatz_sequence(long long start) {
    std::vector<long long> terms = {start};
    while (terms.back() != 1) {
        terms.push_back(compute_next_term(terms.back()));
    }
    return terms;
}

LongestSequence find_longest_sequence(int n) {
    std::vector<int> step_counts(n + 1, 0);
    int best_start = 1;
    for (int start = 2; start <= n; ++start) {
        long long term = start;
        int step_count = 0;
        while (term >= start) {
            term = compute_next_term(term);
            ++step_count;
        }
        // Wyniki liczb mniejszych od start są już w tablicy.
        step_counts[start] = step_count + step_counts[term];
        if (step_counts[start] > step_counts[best_start]) {
            best_start = start;
        }
    }
    return {best_start, step_counts[best_start]};
}

int main() {
    int n = 1;
    std::cin >> n;
    const std::vector<long long> terms = collatz_sequence(n);
    for (const long long term : terms) {
        std::cout << term << (term == 1 ? '\n' : ' ');
    }
    std::cout << terms.size() - 1 << '\n';
    const auto [start, step_count] = find_longest_sequence(n);
    std::cout << start << ' ' << step_count << '\n';
}
