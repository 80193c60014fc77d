// Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
// Wejście: n, a potem n odcinków x1 y1 x2 y2.
// Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <tuple>
#include <vector>

struct Segment {
    int x1, y1, x2, y2;
};

// Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
enum class EventKind { insert, query, remove };

struct Event {
    int x;
    EventKind kind;
    int low, high;

    bool operator<(const Event& other) const {
        return std::tie(x, kind) < std::tie(other.x, other.kind);
    }
};

class FenwickTree {
public:
    explicit FenwickTree(std::size_t size) : sums_(size + 1) {}

    void add_value(std::size_t index, int delta) {
        for (auto i = index + 1; i < sums_.size(); i += i & -i) {
            sums_[i] += delta;
        }
    }

    int sum_prefix(std::size_t length) const {
        int total = 0;
        for (auto i = length; i > 0; i -= i & -i) {
            total += sums_[i];
        }
        return total;
    }

private:
    std::vector<int> sums_;
};

std::vector<Event> create_events(const std::vector<Segment>& segments) {
    std::vector<Event> events;
    for (const auto& [x1, y1, x2, y2] : segments) {
        if (x1 == x2) {
            const auto [low, high] = std::minmax(y1, y2);
            events.push_back({x1, EventKind::query, low, high});
        } else {
            events.push_back({std::min(x1, x2), EventKind::insert, y1, y1});
            events.push_back({std::max(x1, x2), EventKind::remove, y1, y1});
        }
    }
    std::sort(events.begin(), events.end());
    return events;
}

// Kompresja współrzędnych: numerem y jest jego indeks w zwróconej tablicy.
std::vector<int> compress_heights(const std::vector<Segment>& segments) {
    std::vector<int> heights;
    for (const Segment& segment : segments) {
        heights.push_back(segment.y1);
        heights.push_back(segment.y2);
    }
    std::sort(heights.begin(), heights.end());
    heights.erase(std::unique(heights.begin(), heights.end()), heights.end());
    return heights;
}

long long count_intersections(const std::vector<Segment>& segments) {
    const std::vector<int> heights = compress_heights(segments);
    const auto find_rank = [&heights](int y) -> std::size_t {
        const auto match = std::lower_bound(heights.begin(), heights.end(), y);
        return match - heights.begin();
    };
    FenwickTree active(heights.size());
    long long total = 0;
    for (const Event& event : create_events(segments)) {
        const auto low = find_rank(event.low);
        if (event.kind == EventKind::query) {
            const auto high = find_rank(event.high);
            total += active.sum_prefix(high + 1) - active.sum_prefix(low);
        } else {
            active.add_value(low, event.kind == EventKind::insert ? 1 : -1);
        }
    }
    return total;
}

int main() {
    int n;
    std::cin >> n;
    std::vector<Segment> segments(n);
    for (auto& [x1, y1, x2, y2] : segments) {
        std::cin >> x1 >> y1 >> x2 >> y2;
    }
    std::cout << count_intersections(segments) << '\n';
}
