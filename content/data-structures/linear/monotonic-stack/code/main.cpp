// Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
// Wejście: n, a potem n nieujemnych wysokości słupków.
// Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.
#include <algorithm>
#include <iostream>
#include <stack>
#include <vector>

std::vector<int> find_next_greater(const std::vector<long long>& values) {
    const int n = static_cast<int>(values.size());
    std::vector<int> next_greater(n, -1);
    // Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
    std::stack<int> stack;
    for (int i = 0; i < n; ++i) {
        while (!stack.empty() && values[stack.top()] < values[i]) {
            next_greater[stack.top()] = i;
            stack.pop();
        }
        stack.push(i);
    }
    return next_greater;
}

long long find_largest_area(std::vector<long long> heights) {
    // Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
    heights.push_back(0);
    long long largest_area = 0;
    std::stack<int> stack;
    for (int right = 0; right < static_cast<int>(heights.size()); ++right) {
        while (!stack.empty() && heights[stack.top()] > heights[right]) {
            const long long height = heights[stack.top()];
            stack.pop();
            // Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
            const int left = stack.empty() ? -1 : stack.top();
            largest_area = std::max(largest_area, height * (right - left - 1));
        }
        stack.push(right);
    }
    return largest_area;
}

int main() {
    int n;
    std::cin >> n;
    std::vector<long long> heights(n);
    for (long long& height : heights) {
        std::cin >> height;
    }
    const std::vector<int> next_greater = find_next_greater(heights);
    for (int i = 0; i < n; ++i) {
        std::cout << (i > 0 ? " " : "") << next_greater[i];
    }
    std::cout << '\n' << find_largest_area(heights) << '\n';
}
