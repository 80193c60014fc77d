// Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
// Wejście: n, potem n rankingów studentów i n rankingów firm.
// Wyjście: firmy przydzielone kolejnym studentom.
#include <iostream>
#include <vector>

constexpr int NONE = -1;

using Preferences = std::vector<std::vector<int>>;

std::vector<int> invert_permutation(const std::vector<int>& permutation) {
    const int n = static_cast<int>(permutation.size());
    std::vector<int> inverse(n);
    for (int i = 0; i < n; ++i) {
        inverse[permutation[i]] = i;
    }
    return inverse;
}

std::vector<int> gale_shapley(const Preferences& student_preferences,
                              const Preferences& company_preferences) {
    const int n = static_cast<int>(student_preferences.size());
    // Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
    std::vector<std::vector<int>> ranks;
    for (const auto& ranking : company_preferences) {
        ranks.push_back(invert_permutation(ranking));
    }
    std::vector<int> next_choices(n, 0);
    std::vector<int> student_of_company(n, NONE);
    for (int student = 0; student < n; ++student) {
        int proposer = student;
        while (proposer != NONE) {
            const int choice = next_choices[proposer]++;
            const int company = student_preferences[proposer][choice];
            const int current = student_of_company[company];
            const auto& rank = ranks[company];
            if (current == NONE || rank[proposer] < rank[current]) {
                student_of_company[company] = proposer;
                // Dalej szuka wyparty kandydat, jeśli taki był.
                proposer = current;
            }
        }
    }
    return invert_permutation(student_of_company);
}

Preferences read_preferences(int n) {
    Preferences preferences(n, std::vector<int>(n));
    for (auto& ranking : preferences) {
        for (int& partner : ranking) {
            std::cin >> partner;
        }
    }
    return preferences;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n;
    std::cin >> n;
    const Preferences student_preferences = read_preferences(n);
    const Preferences company_preferences = read_preferences(n);

    const std::vector<int> companies =
        gale_shapley(student_preferences, company_preferences);

    for (int student = 0; student < n; ++student) {
        std::cout << (student > 0 ? " " : "") << companies[student];
    }
    std::cout << '\n';
}
