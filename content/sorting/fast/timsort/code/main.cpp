// Timsort: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <algorithm>
#include <cstddef>
#include <functional>
#include <iostream>
#include <vector>

using Iterator = std::vector<int>::iterator;

constexpr int min_merge = 64;
constexpr int min_gallop = 7;

struct Run {
    Iterator start;
    std::ptrdiff_t length;
};

Run build_run(Iterator start, Iterator limit, std::ptrdiff_t min_run) {
    Iterator end = start + 1;
    if (end != limit && *end < *start) {
        // Tylko serię ściśle malejącą da się odwrócić stabilnie.
        while (end != limit && *end < *(end - 1)) {
            ++end;
        }
        std::reverse(start, end);
    } else {
        end = std::is_sorted_until(start, limit);
    }
    // Zbyt krótką serię wydłużamy przez wstawianie binarne.
    for (; end != limit && end - start < min_run; ++end) {
        std::rotate(std::upper_bound(start, end, *end), end, end + 1);
    }
    return {start, end - start};
}

// Galop: coraz dłuższe skoki zawężają zakres wyszukiwania binarnego.
template <typename Compare>
Iterator find_block_end(Iterator low, Iterator high, int key, Compare compare) {
    const auto precedes_key = [&](int value) { return compare(value, key); };
    for (std::ptrdiff_t step = 1; step <= high - low; step *= 2) {
        const Iterator probe = low + step - 1;
        if (!precedes_key(*probe)) {
            high = probe;
            break;
        }
        low = probe + 1;
    }
    return std::partition_point(low, high, precedes_key);
}

void merge_ranges(Iterator start, Iterator middle, Iterator end) {
    std::vector<int> buffer(start, middle);
    Iterator i = buffer.begin();
    Iterator j = middle;
    Iterator k = start;
    int left_wins = 0;
    int right_wins = 0;
    while (i != buffer.end() && j != end) {
        if (*i <= *j) {
            ++left_wins;
            right_wins = 0;
            Iterator stop = i + 1;
            if (left_wins >= min_gallop) {
                stop =
                    find_block_end(stop, buffer.end(), *j, std::less_equal<>());
            }
            k = std::copy(i, stop, k);
            i = stop;
        } else {
            ++right_wins;
            left_wins = 0;
            Iterator stop = j + 1;
            if (right_wins >= min_gallop) {
                stop = find_block_end(stop, end, *i, std::less<>());
            }
            k = std::copy(j, stop, k);
            j = stop;
        }
    }
    std::copy(i, buffer.end(), k);
}

void merge_runs(std::vector<Run>& runs, int index) {
    const Run right = runs[index + 1];
    merge_ranges(runs[index].start, right.start, right.start + right.length);
    runs[index].length += right.length;
    runs.erase(runs.begin() + index + 1);
}

// Seria ma być dłuższa niż dwie następne razem.
bool is_too_short(const std::vector<Run>& runs, int i) {
    return i >= 0 && runs[i].length <= runs[i + 1].length + runs[i + 2].length;
}

void balance_stack(std::vector<Run>& runs) {
    while (runs.size() > 1) {
        const int top = static_cast<int>(runs.size()) - 1;
        if (is_too_short(runs, top - 2) || is_too_short(runs, top - 3)) {
            // Środkową serię scalamy z krótszą sąsiadką.
            bool is_left_shorter = runs[top - 2].length < runs[top].length;
            merge_runs(runs, is_left_shorter ? top - 2 : top - 1);
        } else if (runs[top - 1].length <= runs[top].length) {
            merge_runs(runs, top - 1);
        } else {
            break;
        }
    }
}

void timsort(std::vector<int>& values) {
    std::ptrdiff_t min_run = values.end() - values.begin();
    while (min_run >= min_merge) {
        min_run = (min_run + 1) / 2;
    }
    std::vector<Run> runs;
    Iterator start = values.begin();
    while (start != values.end()) {
        runs.push_back(build_run(start, values.end(), min_run));
        start += runs.back().length;
        balance_stack(runs);
    }
    while (runs.size() > 1) {
        merge_runs(runs, static_cast<int>(runs.size()) - 2);
    }
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    timsort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
