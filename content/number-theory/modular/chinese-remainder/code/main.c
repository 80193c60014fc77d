// Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
// Wejście: n, a potem n par: reszta i moduł.
// Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long remainder;
    long long modulus;
} Congruence;

long long reduce_modulo(long long value, long long modulus) {
    return (value % modulus + modulus) % modulus;
}

// Zwraca NWD(a, b) i zapisuje takie u, że u * a przystaje do NWD modulo b.
long long compute_extended_gcd(long long a, long long b, long long *u) {
    long long current = 1;
    long long next = 0;
    while (b != 0) {
        long long remainder = a % b;
        long long coefficient = current - a / b * next;
        a = b;
        b = remainder;
        current = next;
        next = coefficient;
    }
    *u = current;
    return a;
}

// Zwraca false, gdy układ jest sprzeczny.
bool chinese_remainder(const Congruence *congruences, size_t count,
                       Congruence *solution) {
    long long x = 0;
    long long period = 1;
    // Rozwiązania dotychczasowych kongruencji to liczby x + k * period.
    for (size_t i = 0; i < count; i++) {
        long long remainder = congruences[i].remainder;
        long long modulus = congruences[i].modulus;
        long long u;
        long long gcd = compute_extended_gcd(period, modulus, &u);
        long long difference = reduce_modulo(remainder - x, modulus);
        if (difference % gcd != 0) {
            return false;
        }
        long long factor = modulus / gcd;
        // Reszta wzięta przed mnożeniem przez okres zapobiega przepełnieniu.
        long long k = reduce_modulo(difference / gcd * u, factor);
        x += k * period;
        period *= factor;
    }
    *solution = (Congruence){x, period};
    return true;
}

int main(void) {
    size_t count;
    if (scanf("%zu", &count) != 1) {
        return EXIT_FAILURE;
    }
    Congruence *congruences = malloc(count * sizeof *congruences);
    if (congruences == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (size_t i = 0; i < count; i++) {
        Congruence *entry = &congruences[i];
        if (scanf("%lld %lld", &entry->remainder, &entry->modulus) != 2) {
            free(congruences);
            return EXIT_FAILURE;
        }
    }

    Congruence solution;
    if (chinese_remainder(congruences, count, &solution)) {
        printf("%lld %lld\n", solution.remainder, solution.modulus);
    } else {
        puts("BRAK");
    }
    free(congruences);
    return EXIT_SUCCESS;
}
