// Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
// Wejście: n, a potem n par „początek koniec”.
// Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <limits>
#include <vector>

struct Activity {
    int start;
    int end;
};

std::vector<Activity> select_activities(std::vector<Activity> activities) {
    // Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
    std::sort(activities.begin(), activities.end(),
              [](Activity a, Activity b) { return a.end < b.end; });
    std::vector<Activity> selected;
    int last_end = std::numeric_limits<int>::min();
    for (const Activity& activity : activities) {
        // Równość jest dozwolona: koniec nie należy do przedziału.
        if (activity.start >= last_end) {
            selected.push_back(activity);
            last_end = activity.end;
        }
    }
    return selected;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<Activity> activities(count);
    for (auto& [start, end] : activities) {
        std::cin >> start >> end;
    }

    const std::vector<Activity> selected = select_activities(activities);

    std::cout << selected.size() << '\n';
    for (const auto& [start, end] : selected) {
        std::cout << start << ' ' << end << '\n';
    }
}
