// Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
// Wejście: liczba krążków n.
// Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.
#include <stdio.h>
#include <stdlib.h>

typedef void (*MoveHandler)(int disk, char source, char target);

// Przekazuje kolejne ruchy do on_move i zwraca ich liczbę.
long long solve_hanoi(int n, char source, char target, char auxiliary,
                      MoveHandler on_move) {
    if (n == 0) {
        return 0;
    }
    long long before = solve_hanoi(n - 1, source, auxiliary, target, on_move);
    // Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
    on_move(n, source, target);
    long long after = solve_hanoi(n - 1, auxiliary, target, source, on_move);
    return before + 1 + after;
}

static void print_move(int disk, char source, char target) {
    printf("%d %c %c\n", disk, source, target);
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0) {
        return EXIT_FAILURE;
    }
    long long move_count = solve_hanoi(n, 'A', 'C', 'B', print_move);
    printf("%lld\n", move_count);
    return EXIT_SUCCESS;
}
