// Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
// Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
// Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <numeric>
#include <optional>
#include <vector>

struct Job {
    int id;
    int deadline;
    long long profit;
};

// Zwraca ostatni wolny dzień nie późniejszy niż day albo wartownika 0.
int find_free_day(std::vector<int>& parents, int day) {
    while (parents[day] != day) {
        // Skracamy ścieżkę, żeby następne szukanie trwało krócej.
        parents[day] = parents[parents[day]];
        day = parents[day];
    }
    return day;
}

// Zwraca wybrane zadania w kolejności wykonywania.
std::vector<Job> schedule_jobs(std::vector<Job> jobs) {
    const int n = static_cast<int>(jobs.size());
    std::vector<std::optional<Job>> slots(n + 1);
    std::vector<int> parents(n + 1);
    std::iota(parents.begin(), parents.end(), 0);

    std::sort(jobs.begin(), jobs.end(),
              [](const Job& a, const Job& b) { return a.profit > b.profit; });
    for (const Job& job : jobs) {
        // Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
        const int day = find_free_day(parents, std::min(job.deadline, n));
        if (day > 0) {
            slots[day] = job;
            parents[day] = day - 1;
        }
    }

    std::vector<Job> schedule;
    for (const auto& slot : slots) {
        if (slot) {
            schedule.push_back(*slot);
        }
    }
    return schedule;
}

int main() {
    int n = 0;
    std::cin >> n;
    std::vector<Job> jobs(n);
    for (int i = 0; i < n; ++i) {
        jobs[i].id = i;
        std::cin >> jobs[i].deadline >> jobs[i].profit;
    }

    const std::vector<Job> schedule = schedule_jobs(jobs);

    long long total_profit = 0;
    for (const Job& job : schedule) {
        total_profit += job.profit;
    }
    std::cout << total_profit << '\n';
    for (std::size_t i = 0; i < schedule.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << schedule[i].id;
    }
    std::cout << '\n';
}
