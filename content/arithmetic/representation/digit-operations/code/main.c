// Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.
#include <stdio.h>
#include <stdlib.h>

int count_digits(long long n) {
    // Zaczynamy od 1, bo zero też ma jedną cyfrę.
    int count = 1;
    for (long long rest = llabs(n); rest >= 10; rest /= 10) {
        count++;
    }
    return count;
}

int sum_digits(long long n) {
    int total = 0;
    for (long long rest = llabs(n); rest > 0; rest /= 10) {
        total += (int)(rest % 10);
    }
    return total;
}

int find_digital_root(long long n) {
    int root = sum_digits(n);
    while (root >= 10) {
        root = sum_digits(root);
    }
    return root;
}

long long reverse_digits(long long n) {
    long long result = 0;
    for (long long rest = llabs(n); rest > 0; rest /= 10) {
        // Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
        result = 10 * result + rest % 10;
    }
    return n < 0 ? -result : result;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long n;
        if (scanf("%lld", &n) != 1) {
            return EXIT_FAILURE;
        }
        printf("%d %d %d %lld\n", count_digits(n), sum_digits(n),
               find_digital_root(n), reverse_digits(n));
    }
    return EXIT_SUCCESS;
}
