// Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
// Wejście: stopień n i bok początkowego trójkąta.
// Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).
using System;
using System.Globalization;
using System.Linq;

sealed class Turtle
{
    readonly Action<double, double> onVertex;
    double x;
    double y;

    public Turtle(Action<double, double> onVertex)
    {
        this.onVertex = onVertex;
    }

    // Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
    public int Heading { get; set; }

    // Zgłasza początek kroku, dzięki czemu każdy wierzchołek pojawia się raz.
    public void MoveForward(double length)
    {
        onVertex(x, y);
        double radians = Heading * Math.PI / 180;
        x += length * Math.Cos(radians);
        y += length * Math.Sin(radians);
    }
}

static class Program
{
    // Żółw kończy w tym samym miejscu i kierunku co po prostym kroku.
    static void TraceKochCurve(Turtle turtle, int n, double length)
    {
        if (n == 0)
        {
            turtle.MoveForward(length);
            return;
        }
        TraceKochCurve(turtle, n - 1, length / 3);
        turtle.Heading += 60;
        TraceKochCurve(turtle, n - 1, length / 3);
        turtle.Heading -= 120;
        TraceKochCurve(turtle, n - 1, length / 3);
        turtle.Heading += 60;
        TraceKochCurve(turtle, n - 1, length / 3);
    }

    static void TraceKochSnowflake(int n, double side,
                                   Action<double, double> onVertex)
    {
        var turtle = new Turtle(onVertex);
        for (int i = 0; i < 3; i++)
        {
            TraceKochCurve(turtle, n, side);
            turtle.Heading -= 120;
        }
    }

    static void PrintVertex(double x, double y)
    {
        Console.WriteLine($"{x:F4} {y:F4}");
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        double side = double.Parse(tokens[1]);
        TraceKochSnowflake(n, side, PrintVertex);
    }
}
