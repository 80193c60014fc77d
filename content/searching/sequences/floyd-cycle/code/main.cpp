// Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
// Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
// Wyjście: długość ogona i długość cyklu.
#include <iostream>

struct Cycle {
    long long tail_length;
    long long cycle_length;
};

template <typename Function, typename Value>
Cycle find_cycle(Function f, const Value& start) {
    Value tortoise = f(start);
    Value hare = f(f(start));
    while (tortoise != hare) {
        tortoise = f(tortoise);
        hare = f(f(hare));
    }

    // Zając wyprzedza start o pełne okrążenia, więc w równym tempie
    // obaj dotrą do początku cyklu jednocześnie.
    tortoise = start;
    long long tail_length = 0;
    while (tortoise != hare) {
        tortoise = f(tortoise);
        hare = f(hare);
        ++tail_length;
    }

    // Żółw stoi, a zając mierzy jedno okrążenie.
    hare = f(tortoise);
    long long cycle_length = 1;
    while (tortoise != hare) {
        hare = f(hare);
        ++cycle_length;
    }
    return {tail_length, cycle_length};
}

int main() {
    long long start = 0;
    long long increment = 0;
    long long modulus = 1;
    std::cin >> start >> increment >> modulus;
    const auto f = [=](long long x) { return (x * x + increment) % modulus; };

    const auto [tail_length, cycle_length] = find_cycle(f, start);

    std::cout << tail_length << ' ' << cycle_length << '\n';
}
