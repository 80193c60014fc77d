// Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podsłowa, a pod nią samo podsłowo.
#include <cstddef>
#include <iostream>
#include <string>
#include <vector>

std::string find_longest_common_substring(const std::string& a,
                                          const std::string& b) {
    // Pole j: długość wspólnego sufiksu prefiksów o długościach i oraz j.
    std::vector<std::size_t> suffix_lengths(b.size() + 1);
    std::size_t best_length = 0;
    std::size_t best_end = 0;
    for (std::size_t i = 1; i <= a.size(); ++i) {
        // Malejąco, bo pole j - 1 musi pochodzić z poprzedniego wiersza.
        for (std::size_t j = b.size(); j > 0; --j) {
            const bool is_equal = a[i - 1] == b[j - 1];
            suffix_lengths[j] = is_equal ? suffix_lengths[j - 1] + 1 : 0;
            if (suffix_lengths[j] > best_length) {
                best_length = suffix_lengths[j];
                best_end = i;
            }
        }
    }
    return a.substr(best_end - best_length, best_length);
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
    const std::string substring = find_longest_common_substring(a, b);
    std::cout << substring.size() << '\n' << substring << '\n';
}
