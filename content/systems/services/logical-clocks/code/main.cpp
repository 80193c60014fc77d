// Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
// Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
// Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

using VectorTime = std::vector<int>;

class LamportClock {
public:
    // Zwraca znacznik, który przy wysyłaniu dołączamy do wiadomości.
    int record_event() { return ++time_; }

    int receive_message(int timestamp) {
        time_ = std::max(time_, timestamp);
        return record_event();
    }

private:
    int time_ = 0;
};

class VectorClock {
public:
    VectorClock(int process, int process_count)
        : process_(process), counters_(process_count) {}

    // Zwraca kopię, więc dalsze zdarzenia nie zmienią znacznika.
    VectorTime record_event() {
        ++counters_[process_];
        return counters_;
    }

    VectorTime receive_message(const VectorTime& timestamp) {
        for (std::size_t i = 0; i < counters_.size(); ++i) {
            counters_[i] = std::max(counters_[i], timestamp[i]);
        }
        return record_event();
    }

private:
    int process_;
    // Licznik i mówi, ile zdarzeń procesu i należy do naszej przeszłości.
    VectorTime counters_;
};

bool happened_before(const VectorTime& first, const VectorTime& second) {
    // Operator < porównałby wektory leksykograficznie.
    for (std::size_t i = 0; i < first.size(); ++i) {
        if (first[i] > second[i]) {
            return false;
        }
    }
    return first != second;
}

void print_timestamps(int time, const VectorTime& vector) {
    std::cout << time;
    for (int counter : vector) {
        std::cout << ' ' << counter;
    }
    std::cout << '\n';
}

int main() {
    constexpr int no_source = -1;
    int n, event_count, query_count;
    std::cin >> n >> event_count >> query_count;
    std::vector<LamportClock> lamport_clocks(n);
    std::vector<VectorClock> vector_clocks;
    for (int p = 0; p < n; ++p) {
        vector_clocks.emplace_back(p, n);
    }
    std::vector<int> times(event_count);
    std::vector<VectorTime> vectors(event_count);
    for (int i = 0; i < event_count; ++i) {
        int p, source;
        std::cin >> p >> source;
        if (source == no_source) {
            times[i] = lamport_clocks[p].record_event();
            vectors[i] = vector_clocks[p].record_event();
        } else {
            times[i] = lamport_clocks[p].receive_message(times[source]);
            vectors[i] = vector_clocks[p].receive_message(vectors[source]);
        }
        print_timestamps(times[i], vectors[i]);
    }
    for (int i = 0; i < query_count; ++i) {
        int x, y;
        std::cin >> x >> y;
        const bool is_before = happened_before(vectors[x], vectors[y]);
        std::cout << (is_before ? "TAK" : "NIE") << '\n';
    }
}
