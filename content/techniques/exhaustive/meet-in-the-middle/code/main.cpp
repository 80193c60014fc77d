// Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
// Wejście: n i nieujemny limit, a potem n liczb całkowitych.
// Wyjście: największa suma, a pod nią indeksy jej składników.
#include <algorithm>
#include <bitset>
#include <cstddef>
#include <iostream>
#include <vector>

using Values = std::vector<long long>;

// Kolejne bity maski mówią, które elementy należą do podzbioru.
struct Subset {
    long long sum = 0;
    std::bitset<64> mask;
};

// Zwraca podzbiory zakresu [start, end) w kolejności sum.
std::vector<Subset> list_subsets(const Values& values, std::size_t start,
                                 std::size_t end) {
    std::vector<Subset> subsets{Subset{}};
    for (std::size_t i = start; i < end; ++i) {
        const std::size_t count = subsets.size();
        for (std::size_t k = 0; k < count; ++k) {
            Subset extended = subsets[k];
            extended.sum += values[i];
            extended.mask.set(i);
            subsets.push_back(extended);
        }
    }
    std::sort(subsets.begin(), subsets.end(),
              [](const Subset& a, const Subset& b) { return a.sum < b.sum; });
    return subsets;
}

Subset meet_in_the_middle(const Values& values, long long limit) {
    const std::size_t middle = values.size() / 2;
    const auto left = list_subsets(values, 0, middle);
    const auto right = list_subsets(values, middle, values.size());

    Subset best;
    auto i = left.begin();
    auto j = right.rbegin();
    // Para lepsza od rekordu nie używa sum, które już minęliśmy.
    while (i != left.end() && j != right.rend()) {
        const long long total = i->sum + j->sum;
        if (total > limit) {
            ++j;
        } else {
            if (total > best.sum) {
                best = {total, i->mask | j->mask};
            }
            ++i;
        }
    }
    return best;
}

int main() {
    std::size_t n;
    long long limit;
    std::cin >> n >> limit;
    Values values(n);
    for (long long& value : values) {
        std::cin >> value;
    }

    const Subset best = meet_in_the_middle(values, limit);

    std::cout << best.sum << '\n';
    const char* separator = "";
    for (std::size_t i = 0; i < n; ++i) {
        if (best.mask.test(i)) {
            std::cout << separator << i;
            separator = " ";
        }
    }
    std::cout << '\n';
}
