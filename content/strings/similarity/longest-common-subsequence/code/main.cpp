// Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podciągu, a pod nią sam podciąg.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <string>
#include <vector>

std::string find_lcs(const std::string& a, const std::string& b) {
    // lengths[i][j] to wynik dla prefiksów o długościach i oraz j.
    std::vector lengths(a.size() + 1, std::vector<int>(b.size() + 1));
    for (std::size_t i = 1; i <= a.size(); ++i) {
        for (std::size_t j = 1; j <= b.size(); ++j) {
            if (a[i - 1] == b[j - 1]) {
                lengths[i][j] = lengths[i - 1][j - 1] + 1;
            } else {
                lengths[i][j] = std::max(lengths[i - 1][j], lengths[i][j - 1]);
            }
        }
    }

    // Wracając od ostatniego pola, poznajemy znaki podciągu od końca.
    std::string subsequence;
    std::size_t i = a.size();
    std::size_t j = b.size();
    while (i > 0 && j > 0) {
        if (a[i - 1] == b[j - 1]) {
            subsequence += a[i - 1];
            --i;
            --j;
        } else if (lengths[i - 1][j] >= lengths[i][j - 1]) {
            --i;
        } else {
            --j;
        }
    }
    std::reverse(subsequence.begin(), subsequence.end());
    return subsequence;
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
    const std::string a = read_line();
    const std::string b = read_line();
    const std::string subsequence = find_lcs(a, b);
    std::cout << subsequence.size() << '\n' << subsequence << '\n';
}
