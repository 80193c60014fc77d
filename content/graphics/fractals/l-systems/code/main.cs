// L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
// Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
// Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;
using System.Text;

readonly record struct Segment(double X1, double Y1, double X2, double Y2);

static class Program
{
    static string ExpandLSystem(string axiom, Dictionary<char, string> rules,
                                int n)
    {
        string word = axiom;
        for (int i = 0; i < n; i++)
        {
            // Piszemy do nowego napisu, więc znaki zmieniają się naraz.
            var nextWord = new StringBuilder();
            foreach (char symbol in word)
            {
                if (rules.TryGetValue(symbol, out var replacement))
                {
                    nextWord.Append(replacement);
                }
                else
                {
                    nextWord.Append(symbol);
                }
            }
            word = nextWord.ToString();
        }
        return word;
    }

    // Nawiasy muszą być sparowane. Na stos trafia położenie razem z kierunkiem.
    static IEnumerable<Segment> TraceTurtle(string word, double angle)
    {
        var stack = new Stack<(double X, double Y, double Heading)>();
        var (x, y, heading) = (0.0, 0.0, 90.0);
        foreach (char symbol in word)
        {
            switch (symbol)
            {
                case 'F':
                    double nextX = x + Math.Cos(heading * Math.PI / 180);
                    double nextY = y + Math.Sin(heading * Math.PI / 180);
                    yield return new Segment(x, y, nextX, nextY);
                    (x, y) = (nextX, nextY);
                    break;
                case '+':
                    heading += angle;
                    break;
                case '-':
                    heading -= angle;
                    break;
                case '[':
                    stack.Push((x, y, heading));
                    break;
                case ']':
                    (x, y, heading) = stack.Pop();
                    break;
            }
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        double angle = double.Parse(tokens.Dequeue());
        string axiom = tokens.Dequeue();
        int ruleCount = int.Parse(tokens.Dequeue());
        var rules = new Dictionary<char, string>();
        for (int i = 0; i < ruleCount; i++)
        {
            char symbol = char.Parse(tokens.Dequeue());
            rules[symbol] = tokens.Dequeue();
        }
        string word = ExpandLSystem(axiom, rules, n);
        Console.WriteLine(word);
        foreach (var (x1, y1, x2, y2) in TraceTurtle(word, angle))
        {
            Console.WriteLine($"{x1:F4} {y1:F4} {x2:F4} {y2:F4}");
        }
    }
}
