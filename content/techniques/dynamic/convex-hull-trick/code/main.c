// Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
// Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
// Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long slope;
    long long intercept;
    int source;
} Line;

// Kolejka zajmuje w tablicy lines indeksy od head do tail - 1.
typedef struct {
    Line *lines;
    int head;
    int tail;
} LowerEnvelope;

typedef struct {
    long long cost;
    int length;
    int *sensors;
} Route;

static long long evaluate_at(Line line, long long x) {
    return line.slope * x + line.intercept;
}

// Czy r wyprzedza q nie później, niż q wyprzedza p?
static bool is_redundant(Line p, Line q, Line r) {
    long long left = (r.intercept - q.intercept) * (p.slope - q.slope);
    long long right = (q.intercept - p.intercept) * (q.slope - r.slope);
    return left <= right;
}

// Nachylenia kolejnych prostych muszą maleć.
void add_line(LowerEnvelope *envelope, Line line) {
    Line *lines = envelope->lines;
    int tail = envelope->tail;
    while (tail - envelope->head >= 2 &&
           is_redundant(lines[tail - 2], lines[tail - 1], line)) {
        tail--;
    }
    lines[tail] = line;
    envelope->tail = tail + 1;
}

// Punkty kolejnych zapytań nie mogą maleć.
Line find_lowest_line(LowerEnvelope *envelope, long long x) {
    const Line *lines = envelope->lines;
    int head = envelope->head;
    while (envelope->tail - head >= 2 &&
           evaluate_at(lines[head + 1], x) <= evaluate_at(lines[head], x)) {
        head++;
    }
    envelope->head = head;
    return lines[head];
}

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Tablicę sensors w wyniku zwalnia wywołujący.
Route find_cheapest_route(const int positions[], int n, long long fixed_cost) {
    LowerEnvelope envelope = {allocate_array(n, sizeof(Line)), 0, 0};
    int *senders = allocate_array(n, sizeof *senders);
    long long cost = 0;
    for (int i = 0; i < n; i++) {
        long long x = positions[i];
        if (i > 0) {
            Line lowest = find_lowest_line(&envelope, x);
            cost = x * x + fixed_cost + evaluate_at(lowest, x);
            senders[i] = lowest.source;
        }
        add_line(&envelope, (Line){-2 * x, cost + x * x, i});
    }

    int length = 1;
    for (int i = n - 1; i != 0; i = senders[i]) {
        length++;
    }
    int *sensors = allocate_array(length, sizeof *sensors);
    sensors[length - 1] = n - 1;
    for (int i = length - 1; i > 0; i--) {
        sensors[i - 1] = senders[sensors[i]];
    }
    free(senders);
    free(envelope.lines);
    return (Route){cost, length, sensors};
}

int main(void) {
    int n;
    long long fixed_cost;
    if (scanf("%d %lld", &n, &fixed_cost) != 2 || n < 1) {
        return EXIT_FAILURE;
    }
    int *positions = allocate_array(n, sizeof *positions);
    for (int i = 0; i < n; i++) {
        if (scanf("%d", &positions[i]) != 1) {
            free(positions);
            return EXIT_FAILURE;
        }
    }

    Route route = find_cheapest_route(positions, n, fixed_cost);

    printf("%lld\n", route.cost);
    for (int i = 0; i < route.length; i++) {
        printf("%d%c", route.sensors[i], i + 1 < route.length ? ' ' : '\n');
    }
    free(route.sensors);
    free(positions);
    return EXIT_SUCCESS;
}
