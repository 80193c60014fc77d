// Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
// Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
// Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.
#include <algorithm>
#include <cstddef>
#include <deque>
#include <iostream>
#include <vector>

struct Line {
    long long slope;
    long long intercept;
    std::size_t source;

    long long evaluate_at(long long x) const { return slope * x + intercept; }
};

class LowerEnvelope {
public:
    // Nachylenia kolejnych prostych muszą maleć.
    void add_line(const Line& line) {
        while (lines_.size() >= 2 &&
               is_redundant(lines_[lines_.size() - 2], lines_.back(), line)) {
            lines_.pop_back();
        }
        lines_.push_back(line);
    }

    // Punkty kolejnych zapytań nie mogą maleć.
    Line find_lowest_line(long long x) {
        while (lines_.size() >= 2 &&
               lines_[1].evaluate_at(x) <= lines_[0].evaluate_at(x)) {
            lines_.pop_front();
        }
        return lines_.front();
    }

private:
    // Czy r wyprzedza q nie później, niż q wyprzedza p?
    static bool is_redundant(const Line& p, const Line& q, const Line& r) {
        const auto left = (r.intercept - q.intercept) * (p.slope - q.slope);
        const auto right = (q.intercept - p.intercept) * (q.slope - r.slope);
        return left <= right;
    }

    std::deque<Line> lines_;
};

struct Route {
    long long cost;
    std::vector<std::size_t> sensors;
};

Route find_cheapest_route(const std::vector<int>& positions,
                          long long fixed_cost) {
    LowerEnvelope envelope;
    std::vector<std::size_t> senders(positions.size());
    long long cost = 0;
    for (std::size_t i = 0; i < positions.size(); ++i) {
        const long long x = positions[i];
        if (i > 0) {
            const Line lowest = envelope.find_lowest_line(x);
            cost = x * x + fixed_cost + lowest.evaluate_at(x);
            senders[i] = lowest.source;
        }
        envelope.add_line({-2 * x, cost + x * x, i});
    }

    std::vector<std::size_t> sensors = {positions.size() - 1};
    while (sensors.back() != 0) {
        sensors.push_back(senders[sensors.back()]);
    }
    std::reverse(sensors.begin(), sensors.end());
    return {cost, sensors};
}

int main() {
    std::size_t n = 0;
    long long fixed_cost = 0;
    std::cin >> n >> fixed_cost;
    std::vector<int> positions(n);
    for (int& position : positions) {
        std::cin >> position;
    }

    const auto [cost, sensors] = find_cheapest_route(positions, fixed_cost);

    std::cout << cost << '\n';
    for (std::size_t i = 0; i < sensors.size(); ++i) {
        std::cout << sensors[i] << (i + 1 < sensors.size() ? ' ' : '\n');
    }
}
