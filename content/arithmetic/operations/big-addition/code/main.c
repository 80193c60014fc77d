// Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: suma a + b, a pod nią różnica a - b.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_DIGITS 10000

typedef struct {
    int length;
    // Dodatkowy element mieści ostatnie przeniesienie.
    int digits[MAX_DIGITS + 1];
} BigNumber;

static int get_digit(const BigNumber *number, int index) {
    return index < number->length ? number->digits[index] : 0;
}

static void trim_zeros(BigNumber *number) {
    while (number->length > 1 && number->digits[number->length - 1] == 0) {
        number->length--;
    }
}

void add_big(const BigNumber *a, const BigNumber *b, BigNumber *sum) {
    int length = a->length > b->length ? a->length : b->length;
    int carry = 0;
    for (int i = 0; i < length; i++) {
        int column = get_digit(a, i) + get_digit(b, i) + carry;
        sum->digits[i] = column % 10;
        carry = column / 10;
    }
    if (carry > 0) {
        sum->digits[length++] = carry;
    }
    sum->length = length;
}

// Wymaga, aby a >= b.
void subtract_big(const BigNumber *a, const BigNumber *b,
                  BigNumber *difference) {
    int borrow = 0;
    for (int i = 0; i < a->length; i++) {
        int column = a->digits[i] - get_digit(b, i) - borrow;
        borrow = column < 0 ? 1 : 0;
        difference->digits[i] = column + 10 * borrow;
    }
    difference->length = a->length;
    trim_zeros(difference);
}

bool is_less(const BigNumber *a, const BigNumber *b) {
    // Bez zer wiodących krótsza liczba jest zawsze mniejsza.
    if (a->length != b->length) {
        return a->length < b->length;
    }
    for (int i = a->length - 1; i >= 0; i--) {
        if (a->digits[i] != b->digits[i]) {
            return a->digits[i] < b->digits[i];
        }
    }
    return false;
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
    BigNumber a, b, result;
    if (!read_number(&a) || !read_number(&b)) {
        return EXIT_FAILURE;
    }
    add_big(&a, &b, &result);
    print_number(&result);
    if (is_less(&a, &b)) {
        putchar('-');
        subtract_big(&b, &a, &result);
    } else {
        subtract_big(&a, &b, &result);
    }
    print_number(&result);
    return EXIT_SUCCESS;
}
