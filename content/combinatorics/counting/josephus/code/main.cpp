// Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
// Wejście: dodatnie liczby n i k.
// Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.
#include <iostream>
#include <numeric>
#include <vector>

int find_josephus_survivor(int n, int k) {
    int index = 0;
    // Mniejszy krąg zaczyna się k miejsc za początkiem większego.
    for (int size = 2; size <= n; size++) {
        index = (index + k) % size;
    }
    return index + 1;
}

std::vector<int> find_josephus_order(int n, int k) {
    std::vector<int> circle(n);
    std::iota(circle.begin(), circle.end(), 1);
    std::vector<int> order;
    int index = 0;
    for (int size = n; size > 0; size--) {
        // Osoba zaczynająca też się liczy, stąd przesunięcie o k - 1.
        index = (index + k - 1) % size;
        order.push_back(circle[index]);
        circle.erase(circle.begin() + index);
    }
    return order;
}

int main() {
    int n = 0;
    int k = 0;
    std::cin >> n >> k;
    std::cout << find_josephus_survivor(n, k) << '\n';
    const char* separator = "";
    for (const int person : find_josephus_order(n, k)) {
        std::cout << separator << person;
        separator = " ";
    }
    std::cout << '\n';
}
