// Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
// Wejście: n i k, a potem n liczb całkowitych.
// Wyjście: maksima kolejnych okien w jednym wierszu.
#include <cstddef>
#include <deque>
#include <iostream>
#include <stdexcept>
#include <vector>

template <typename T>
class MonotonicQueue {
public:
    void add_value(T value) {
        // Starszy element, który nie jest większy, nie będzie już potrzebny.
        while (!candidates_.empty() && candidates_.back().value <= value) {
            candidates_.pop_back();
        }
        candidates_.push_back({right_, value});
        ++right_;
    }

    void remove_oldest() {
        // Najstarszy element okna mógł zostać wyparty już wcześniej.
        if (get_front().position == left_) {
            candidates_.pop_front();
        }
        ++left_;
    }

    const T& get_maximum() const { return get_front().value; }

private:
    struct Candidate {
        std::size_t position;
        T value;
    };

    const Candidate& get_front() const {
        if (candidates_.empty()) {
            throw std::out_of_range("queue is empty");
        }
        return candidates_.front();
    }

    // Wartości kandydatów maleją, a okno to numery od left_ do right_ - 1.
    std::deque<Candidate> candidates_;
    std::size_t left_ = 0;
    std::size_t right_ = 0;
};

template <typename T>
std::vector<T> find_window_maxima(const std::vector<T>& values, std::size_t k) {
    MonotonicQueue<T> queue;
    std::vector<T> maxima;
    for (std::size_t i = 0; i < values.size(); ++i) {
        if (i >= k) {
            queue.remove_oldest();
        }
        queue.add_value(values[i]);
        if (i >= k - 1) {
            maxima.push_back(queue.get_maximum());
        }
    }
    return maxima;
}

int main() {
    std::size_t n, k;
    std::cin >> n >> k;
    std::vector<long long> values(n);
    for (long long& value : values) {
        std::cin >> value;
    }
    const char* separator = "";
    for (long long maximum : find_window_maxima(values, k)) {
        std::cout << separator << maximum;
        separator = " ";
    }
    std::cout << '\n';
}
