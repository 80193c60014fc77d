// Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define BASE 10000
#define BLOCK_WIDTH 4
#define MAX_DIGITS 10000
#define MAX_BLOCKS (2 * MAX_DIGITS / BLOCK_WIDTH)

typedef struct {
    int length;
    int blocks[MAX_BLOCKS];
} BigNumber;

// Czynniki mogą mieć łącznie najwyżej MAX_BLOCKS bloków.
BigNumber multiply_big(const BigNumber *a, const BigNumber *b) {
    BigNumber product = {.length = a->length + b->length};
    for (int j = 0; j < b->length; j++) {
        int carry = 0;
        for (int i = 0; i < a->length; i++) {
            // Ta suma jest zawsze mniejsza od BASE * BASE.
            int column =
                product.blocks[i + j] + a->blocks[i] * b->blocks[j] + carry;
            product.blocks[i + j] = column % BASE;
            carry = column / BASE;
        }
        product.blocks[a->length + j] = carry;
    }
    while (product.length > 1 && product.blocks[product.length - 1] == 0) {
        product.length--;
    }
    return product;
}

static bool read_number(BigNumber *number) {
    char line[MAX_DIGITS + sizeof "\r\n"];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return false;
    }
    int digit_count = (int)strspn(line, "0123456789");
    if (digit_count == 0 || digit_count > MAX_DIGITS) {
        return false;
    }
    number->length = 0;
    for (int end = digit_count; end > 0; end -= BLOCK_WIDTH) {
        int start = end > BLOCK_WIDTH ? end - BLOCK_WIDTH : 0;
        line[end] = '\0';
        number->blocks[number->length++] = atoi(line + start);
    }
    return true;
}

// Wszystkie bloki poza najstarszym dopełniamy zerami.
static void print_number(const BigNumber *number) {
    printf("%d", number->blocks[number->length - 1]);
    for (int i = number->length - 2; i >= 0; i--) {
        printf("%0*d", BLOCK_WIDTH, number->blocks[i]);
    }
    putchar('\n');
}

int main(void) {
    BigNumber a, b;
    if (!read_number(&a) || !read_number(&b)) {
        return EXIT_FAILURE;
    }
    BigNumber product = multiply_big(&a, &b);
    print_number(&product);
    return EXIT_SUCCESS;
}
