// Silnia: oblicza iloczyn liczb od 1 do n.
// Wejście: liczba n od 0 do 20.
// Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.
#include <iostream>

// Typ `long long` mieści silnie do 20! włącznie.
long long factorial(int n) {
    long long product = 1;
    // Po każdym obrocie iloczyn jest równy i!.
    for (int i = 2; i <= n; ++i) {
        product *= i;
    }
    return product;
}

long long factorial_recursive(int n) {
    if (n == 0) {
        return 1;
    }
    return n * factorial_recursive(n - 1);
}

int main() {
    int n = 0;
    std::cin >> n;
    std::cout << factorial(n) << '\n';
    std::cout << factorial_recursive(n) << '\n';
}
