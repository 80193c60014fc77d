// Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
// Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
// Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).
#include <stdio.h>
#include <stdlib.h>

#define MAX_DIGITS 18
#define MAX_SUM (9 * MAX_DIGITS)

typedef struct {
    long long counts[MAX_DIGITS + 1][MAX_SUM + 1];
} DigitSumTable;

// Zwraca liczbę ciągów cyfr o danej długości i sumie.
static long long get_count(const DigitSumTable *table, int length, int sum) {
    return 0 <= sum && sum <= MAX_SUM ? table->counts[length][sum] : 0;
}

void fill_table(DigitSumTable *table) {
    *table = (DigitSumTable){0};
    table->counts[0][0] = 1;
    for (int length = 1; length <= MAX_DIGITS; length++) {
        long long *row = table->counts[length];
        for (int sum = 0; sum <= MAX_SUM; sum++) {
            for (int digit = 0; digit <= 9; digit++) {
                row[sum] += get_count(table, length - 1, sum - digit);
            }
        }
    }
}

long long count_below(const DigitSumTable *table, long long limit, int sum) {
    // Cyfry granicy od najmłodszej. Liczba 10^18 ma ich dziewiętnaście.
    int digits[MAX_DIGITS + 1];
    int digit_count = 0;
    for (long long rest = limit; rest > 0; rest /= 10) {
        digits[digit_count++] = (int)(rest % 10);
    }
    long long count = 0;
    for (int length = digit_count - 1; length >= 0; length--) {
        // Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
        for (int digit = 0; digit < digits[length]; digit++) {
            count += get_count(table, length, sum - digit);
        }
        sum -= digits[length];
    }
    return count;
}

// Liczba o numerze rank, liczonym od zera, musi istnieć.
long long find_by_rank(const DigitSumTable *table, long long rank, int sum) {
    long long number = 0;
    for (int length = MAX_DIGITS - 1; length >= 0; length--) {
        // Pomijamy całe bloki liczb mniejszych od szukanej.
        int digit = 0;
        while (rank >= get_count(table, length, sum - digit)) {
            rank -= get_count(table, length, sum - digit);
            digit++;
        }
        number = 10 * number + digit;
        sum -= digit;
    }
    return number;
}

int main(void) {
    DigitSumTable table;
    fill_table(&table);
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long a, b, k;
        int s;
        if (scanf("%lld %lld %d %lld", &a, &b, &s, &k) != 4) {
            return EXIT_FAILURE;
        }
        long long skipped = count_below(&table, a, s);
        long long count = count_below(&table, b + 1, s) - skipped;
        if (k <= count) {
            long long number = find_by_rank(&table, skipped + k - 1, s);
            printf("%lld %lld\n", count, number);
        } else {
            printf("%lld BRAK\n", count);
        }
    }
    return EXIT_SUCCESS;
}
