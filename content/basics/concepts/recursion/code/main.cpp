// Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.
#include <iostream>
#include <vector>

// Sumuje count pierwszych elementów. Zajmuje count + 1 ramek stosu.
// Bez referencji każde wywołanie kopiowałoby całą tablicę.
long long sum_prefix(const std::vector<int>& values, int count) {
    if (count == 0) {
        return 0;
    }
    return sum_prefix(values, count - 1) + values[count - 1];
}

// Sumuje fragment [left, right). Głębokość rekurencji jest logarytmiczna.
long long sum_range(const std::vector<int>& values, int left, int right) {
    if (left == right) {
        return 0;
    }
    // Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
    if (right - left == 1) {
        return values[left];
    }
    const int middle = left + (right - left) / 2;
    return sum_range(values, left, middle) + sum_range(values, middle, right);
}

int main() {
    int count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }
    std::cout << sum_prefix(values, count) << '\n';
    std::cout << sum_range(values, 0, count) << '\n';
}
