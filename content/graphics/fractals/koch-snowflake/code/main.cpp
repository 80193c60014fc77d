// Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
// Wejście: stopień n i bok początkowego trójkąta.
// Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).
#include <cmath>
#include <functional>
#include <iomanip>
#include <iostream>

constexpr double pi = 3.14159265358979323846;

using VertexHandler = std::function<void(double x, double y)>;

struct Turtle {
    VertexHandler on_vertex;
    double x = 0;
    double y = 0;
    // Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
    int heading = 0;

    // Zgłasza początek kroku, dzięki czemu każdy wierzchołek pojawia się raz.
    void move_forward(double length) {
        on_vertex(x, y);
        const double radians = heading * pi / 180;
        x += length * std::cos(radians);
        y += length * std::sin(radians);
    }
};

// Żółw kończy w tym samym miejscu i kierunku co po prostym kroku.
void trace_koch_curve(Turtle& turtle, int n, double length) {
    if (n == 0) {
        turtle.move_forward(length);
        return;
    }
    trace_koch_curve(turtle, n - 1, length / 3);
    turtle.heading += 60;
    trace_koch_curve(turtle, n - 1, length / 3);
    turtle.heading -= 120;
    trace_koch_curve(turtle, n - 1, length / 3);
    turtle.heading += 60;
    trace_koch_curve(turtle, n - 1, length / 3);
}

void trace_koch_snowflake(int n, double side, const VertexHandler& on_vertex) {
    Turtle turtle{on_vertex};
    for (int i = 0; i < 3; ++i) {
        trace_koch_curve(turtle, n, side);
        turtle.heading -= 120;
    }
}

int main() {
    int n = 0;
    double side = 0;
    std::cin >> n >> side;
    std::cout << std::fixed << std::setprecision(4);
    trace_koch_snowflake(n, side, [](double x, double y) {
        std::cout << x << ' ' << y << '\n';
    });
}
