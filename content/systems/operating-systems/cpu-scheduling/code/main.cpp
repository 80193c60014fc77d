// Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
// Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
// Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <utility>
#include <vector>

enum class Policy { fcfs, sjf, srtf, round_robin };

struct Process {
    long long arrival;
    long long burst;
};

std::size_t take_process(std::vector<std::size_t>& ready,
                         const std::vector<long long>& remaining,
                         Policy policy) {
    // Remis wygrywa mniejszy numer, czyli wcześniejsze zgłoszenie.
    auto is_shorter = [&](std::size_t a, std::size_t b) {
        return std::pair(remaining[a], a) < std::pair(remaining[b], b);
    };
    auto best = ready.begin();
    if (policy == Policy::sjf || policy == Policy::srtf) {
        best = std::min_element(ready.begin(), ready.end(), is_shorter);
    }
    std::size_t id = *best;
    ready.erase(best);
    return id;
}

// Zwraca czasy oczekiwania procesów podanych w kolejności zgłoszeń.
std::vector<long long> schedule_processes(const std::vector<Process>& processes,
                                          Policy policy, long long quantum) {
    const std::size_t n = processes.size();
    std::vector<long long> remaining(n);
    std::vector<long long> waiting_times(n);
    std::vector<std::size_t> ready;
    std::size_t next = 0;
    long long time = 0;
    auto admit_arrivals = [&] {
        for (; next < n && processes[next].arrival <= time; ++next) {
            remaining[next] = processes[next].burst;
            ready.push_back(next);
        }
    };

    while (!ready.empty() || next < n) {
        if (ready.empty()) {
            time = processes[next].arrival;
            admit_arrivals();
        }
        std::size_t current = take_process(ready, remaining, policy);

        long long duration = remaining[current];
        if (policy == Policy::round_robin) {
            duration = std::min(duration, quantum);
        } else if (policy == Policy::srtf && next < n) {
            duration = std::min(duration, processes[next].arrival - time);
        }
        time += duration;
        remaining[current] -= duration;

        // Nowe procesy stają w kolejce przed wywłaszczonym.
        admit_arrivals();
        if (remaining[current] > 0) {
            ready.push_back(current);
        } else {
            auto [arrival, burst] = processes[current];
            waiting_times[current] = time - arrival - burst;
        }
    }
    return waiting_times;
}

int main() {
    std::size_t n;
    long long quantum;
    std::cin >> n >> quantum;
    std::vector<Process> processes(n);
    for (Process& process : processes) {
        std::cin >> process.arrival >> process.burst;
    }
    for (Policy policy :
         {Policy::fcfs, Policy::sjf, Policy::srtf, Policy::round_robin}) {
        auto waiting_times = schedule_processes(processes, policy, quantum);
        for (std::size_t i = 0; i < n; ++i) {
            std::cout << (i > 0 ? " " : "") << waiting_times[i];
        }
        std::cout << '\n';
    }
}
