// Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
// Wejście: stopień n i bok początkowego trójkąta.
// Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).
#include <math.h>
#include <stdio.h>
#include <stdlib.h>

static const double PI = 3.14159265358979323846;

typedef void (*VertexHandler)(double x, double y);

// Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
typedef struct {
    double x, y;
    int heading;
    VertexHandler on_vertex;
} Turtle;

// Zgłasza początek kroku, dzięki czemu każdy wierzchołek pojawia się raz.
static void move_forward(Turtle *turtle, double length) {
    turtle->on_vertex(turtle->x, turtle->y);
    double radians = turtle->heading * PI / 180;
    turtle->x += length * cos(radians);
    turtle->y += length * sin(radians);
}

// Żółw kończy w tym samym miejscu i kierunku co po prostym kroku.
void trace_koch_curve(Turtle *turtle, int n, double length) {
    if (n == 0) {
        move_forward(turtle, length);
        return;
    }
    trace_koch_curve(turtle, n - 1, length / 3);
    turtle->heading += 60;
    trace_koch_curve(turtle, n - 1, length / 3);
    turtle->heading -= 120;
    trace_koch_curve(turtle, n - 1, length / 3);
    turtle->heading += 60;
    trace_koch_curve(turtle, n - 1, length / 3);
}

void trace_koch_snowflake(int n, double side, VertexHandler on_vertex) {
    Turtle turtle = {.on_vertex = on_vertex};
    for (int i = 0; i < 3; i++) {
        trace_koch_curve(&turtle, n, side);
        turtle.heading -= 120;
    }
}

static void print_vertex(double x, double y) {
    printf("%.4f %.4f\n", x, y);
}

int main(void) {
    int n;
    double side;
    if (scanf("%d %lf", &n, &side) != 2 || n < 0) {
        return EXIT_FAILURE;
    }
    trace_koch_snowflake(n, side, print_vertex);
    return EXIT_SUCCESS;
}
