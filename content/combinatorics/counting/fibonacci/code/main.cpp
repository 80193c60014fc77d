// Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
// Wejście: liczba n od 0 do 92.
// Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.
#include <iostream>
#include <vector>

long long fibonacci(int n) {
    if (n == 0) {
        return 0;
    }
    long long previous = 0;
    long long current = 1;
    // Po każdym obrocie zmienne przechowują F(i - 1) oraz F(i).
    for (int i = 2; i <= n; ++i) {
        const long long sum = previous + current;
        previous = current;
        current = sum;
    }
    return current;
}

// Tablica memo ma co najmniej n + 1 pól. Zero oznacza brak wyniku.
long long fibonacci_memoized(int n, std::vector<long long>& memo) {
    if (n < 2) {
        return n;
    }
    if (memo[n] == 0) {
        memo[n] =
            fibonacci_memoized(n - 1, memo) + fibonacci_memoized(n - 2, memo);
    }
    return memo[n];
}

int main() {
    int n = 0;
    std::cin >> n;
    std::vector<long long> memo(n + 1);
    std::cout << fibonacci(n) << '\n';
    std::cout << fibonacci_memoized(n, memo) << '\n';
}
