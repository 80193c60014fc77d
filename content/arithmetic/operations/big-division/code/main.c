// Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
// Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_DIGITS 10000

typedef struct {
    int length;
    int digits[MAX_DIGITS + 1];
} BigNumber;

static void trim_zeros(BigNumber *number) {
    while (number->length > 1 && number->digits[number->length - 1] == 0) {
        number->length--;
    }
}

static bool is_less(const BigNumber *a, const BigNumber *b) {
    if (a->length != b->length) {
        return a->length < b->length;
    }
    int i = a->length - 1;
    while (i > 0 && a->digits[i] == b->digits[i]) {
        i--;
    }
    return a->digits[i] < b->digits[i];
}

static void subtract_in_place(BigNumber *a, const BigNumber *b) {
    int borrow = 0;
    for (int i = 0; i < a->length; i++) {
        int column = a->digits[i] - (i < b->length ? b->digits[i] : 0) - borrow;
        borrow = column < 0 ? 1 : 0;
        a->digits[i] = column + 10 * borrow;
    }
    trim_zeros(a);
}

// Dzielnik b musi być dodatni i nie może mieć zer wiodących.
void divide_big(const BigNumber *a, const BigNumber *b, BigNumber *quotient,
                BigNumber *remainder) {
    quotient->length = a->length;
    remainder->length = 1;
    remainder->digits[0] = 0;
    for (int i = a->length - 1; i >= 0; i--) {
        // Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
        size_t byte_count = (size_t)remainder->length * sizeof(int);
        memmove(remainder->digits + 1, remainder->digits, byte_count);
        remainder->digits[0] = a->digits[i];
        remainder->length++;
        trim_zeros(remainder);
        // Reszta jest mniejsza od 10 * b, więc odejmiemy najwyżej 9 razy.
        quotient->digits[i] = 0;
        while (!is_less(remainder, b)) {
            subtract_in_place(remainder, b);
            quotient->digits[i]++;
        }
    }
    trim_zeros(quotient);
}

static bool read_number(BigNumber *number) {
    char line[MAX_DIGITS + sizeof "\r\n"];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return false;
    }
    int length = (int)strspn(line, "0123456789");
    if (length == 0 || length > MAX_DIGITS) {
        return false;
    }
    for (int i = 0; i < length; i++) {
        number->digits[i] = line[length - 1 - i] - '0';
    }
    number->length = length;
    trim_zeros(number);
    return true;
}

static void print_number(const BigNumber *number) {
    for (int i = number->length - 1; i >= 0; i--) {
        putchar('0' + number->digits[i]);
    }
    putchar('\n');
}

int main(void) {
    BigNumber a, b;
    if (!read_number(&a) || !read_number(&b)) {
        return EXIT_FAILURE;
    }
    if (b.length == 1 && b.digits[0] == 0) {
        puts("BRAK");
        return EXIT_SUCCESS;
    }
    BigNumber quotient, remainder;
    divide_big(&a, &b, &quotient, &remainder);
    print_number(&quotient);
    print_number(&remainder);
    return EXIT_SUCCESS;
}
