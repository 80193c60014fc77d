// Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
// Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
// Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Bada orbitę punktu (x, y) dla stałej c = (a, b).
    static int ComputeEscapeTime(double x, double y, double a, double b,
                                 int limit)
    {
        for (int k = 1; k <= limit; k++)
        {
            // Obie współrzędne zmieniamy naraz, bo y zależy od starego x.
            (x, y) = (x * x - y * y + a, 2 * x * y + b);
            // Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
            if (x * x + y * y > 4)
            {
                return k;
            }
        }
        return 0;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int width = int.Parse(tokens[0]);
        int height = int.Parse(tokens[1]);
        int limit = int.Parse(tokens[2]);
        double left = double.Parse(tokens[3]);
        double top = double.Parse(tokens[4]);
        double step = double.Parse(tokens[5]);
        bool isJulia = tokens[6] == "J";
        double a = isJulia ? double.Parse(tokens[7]) : 0;
        double b = isJulia ? double.Parse(tokens[8]) : 0;

        Console.WriteLine($"P2\n{width} {height}\n{limit}");
        var times = new int[width];
        for (int row = 0; row < height; row++)
        {
            double y = top - row * step;
            for (int column = 0; column < width; column++)
            {
                double x = left + column * step;
                times[column] = isJulia ? ComputeEscapeTime(x, y, a, b, limit)
                                        : ComputeEscapeTime(0, 0, x, y, limit);
            }
            Console.WriteLine(string.Join(" ", times));
        }
    }
}
