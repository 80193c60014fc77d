// Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
// Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
// Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <optional>
#include <vector>

struct Move {
    std::size_t pile_index;
    int count;
};

std::optional<Move> find_nim_move(const std::vector<int>& piles) {
    int nim_sum = 0;
    for (int size : piles) {
        nim_sum ^= size;
    }
    for (std::size_t i = 0; i < piles.size(); ++i) {
        const int target = piles[i] ^ nim_sum;
        if (target < piles[i]) {
            return Move{i, piles[i] - target};
        }
    }
    return std::nullopt;
}

std::vector<int> compute_grundy_numbers(const std::vector<int>& allowed_counts,
                                        int max_size) {
    std::vector<int> grundy(max_size + 1);
    std::vector<bool> reachable;
    for (int size = 0; size <= max_size; ++size) {
        // Przy k ruchach mex nie przekracza k.
        reachable.assign(allowed_counts.size() + 1, false);
        for (int count : allowed_counts) {
            if (count <= size) {
                reachable[grundy[size - count]] = true;
            }
        }
        int mex = 0;
        while (reachable[mex]) {
            ++mex;
        }
        grundy[size] = mex;
    }
    return grundy;
}

std::optional<Move> find_grundy_move(const std::vector<int>& piles,
                                     const std::vector<int>& allowed_counts,
                                     const std::vector<int>& grundy) {
    // Gramy w Nim na liczbach Grundy'ego, a potem szukamy prawdziwego ruchu.
    std::vector<int> values;
    for (int size : piles) {
        values.push_back(grundy[size]);
    }
    const auto nim_move = find_nim_move(values);
    if (!nim_move) {
        return std::nullopt;
    }
    const int size = piles[nim_move->pile_index];
    const int target = grundy[size] - nim_move->count;
    const auto reaches_target = [&](int count) {
        return count <= size && grundy[size - count] == target;
    };
    // Z definicji mex każda mniejsza wartość jest osiągalna.
    const int count = *std::find_if(allowed_counts.begin(),
                                    allowed_counts.end(), reaches_target);
    return Move{nim_move->pile_index, count};
}

int find_max_size(const std::vector<std::vector<int>>& positions) {
    int max_size = 0;
    for (const auto& piles : positions) {
        for (int size : piles) {
            max_size = std::max(max_size, size);
        }
    }
    return max_size;
}

std::vector<int> read_list() {
    std::size_t length = 0;
    std::cin >> length;
    std::vector<int> list(length);
    for (int& item : list) {
        std::cin >> item;
    }
    return list;
}

int main() {
    const auto allowed_counts = read_list();
    int q = 0;
    std::cin >> q;
    std::vector<std::vector<int>> positions(q);
    std::generate(positions.begin(), positions.end(), read_list);
    const bool is_nim = allowed_counts.empty();
    // Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
    const int max_size = is_nim ? 0 : find_max_size(positions);
    const auto grundy = compute_grundy_numbers(allowed_counts, max_size);
    for (const auto& piles : positions) {
        const auto move = is_nim
                              ? find_nim_move(piles)
                              : find_grundy_move(piles, allowed_counts, grundy);
        if (move) {
            std::cout << move->pile_index << ' ' << move->count << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
