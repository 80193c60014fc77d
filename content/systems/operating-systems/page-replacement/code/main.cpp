// Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
// Wejście: n i liczba ramek k, a potem n numerów stron.
// Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.
#include <algorithm>
#include <iostream>
#include <vector>

constexpr int no_page = -1;

enum class Policy { fifo, lru, opt };

// Zwraca długość tablicy, gdy od indeksu start wartość nie występuje.
int find_index(const std::vector<int>& items, int value, int start = 0) {
    auto found = std::find(items.begin() + start, items.end(), value);
    return static_cast<int>(found - items.begin());
}

int count_page_faults(const std::vector<int>& pages, int frame_count,
                      Policy policy) {
    const int n = static_cast<int>(pages.size());
    std::vector<int> frames(frame_count, no_page);
    // Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
    std::vector<int> keys(frame_count, -1);
    int fault_count = 0;
    for (int time = 0; time < n; ++time) {
        int frame = find_index(frames, pages[time]);
        if (frame == frame_count) {
            ++fault_count;
            auto smallest = std::min_element(keys.begin(), keys.end());
            frame = static_cast<int>(smallest - keys.begin());
            frames[frame] = pages[time];
            keys[frame] = time;
        }
        if (policy == Policy::lru) {
            keys[frame] = time;
        } else if (policy == Policy::opt) {
            keys[frame] = n - find_index(pages, pages[time], time + 1);
        }
    }
    return fault_count;
}

int count_clock_faults(const std::vector<int>& pages, int frame_count) {
    std::vector<int> frames(frame_count, no_page);
    std::vector<bool> referenced(frame_count);
    int hand = 0;
    int fault_count = 0;
    for (int page : pages) {
        int frame = find_index(frames, page);
        if (frame == frame_count) {
            ++fault_count;
            // Najpóźniej po pełnym obiegu wskazówka trafi na wyzerowany bit.
            while (referenced[hand]) {
                referenced[hand] = false;
                hand = (hand + 1) % frame_count;
            }
            frame = hand;
            frames[frame] = page;
            hand = (hand + 1) % frame_count;
        }
        referenced[frame] = true;
    }
    return fault_count;
}

int main() {
    int n, frame_count;
    std::cin >> n >> frame_count;
    std::vector<int> pages(n);
    for (int& page : pages) {
        std::cin >> page;
    }
    for (Policy policy : {Policy::fifo, Policy::lru, Policy::opt}) {
        std::cout << count_page_faults(pages, frame_count, policy) << ' ';
    }
    std::cout << count_clock_faults(pages, frame_count) << '\n';
}
