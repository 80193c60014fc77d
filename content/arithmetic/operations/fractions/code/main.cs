// Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
// Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
// Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.
using System;
using System.Globalization;
using System.Linq;

readonly struct Fraction : IComparable<Fraction>
{
    public long Numerator { get; }
    public long Denominator { get; }

    public Fraction(long numerator, long denominator)
    {
        if (denominator == 0)
        {
            throw new DivideByZeroException("denominator is 0");
        }
        // Ujemny dzielnik przenosi minus z mianownika do licznika.
        long divisor = FindGcd(numerator, denominator) * Math.Sign(denominator);
        Numerator = numerator / divisor;
        Denominator = denominator / divisor;
    }

    public static Fraction operator +(Fraction x, Fraction y)
    {
        long divisor = FindGcd(x.Denominator, y.Denominator);
        long common = x.Denominator / divisor * y.Denominator;
        long left = x.Numerator * (common / x.Denominator);
        long right = y.Numerator * (common / y.Denominator);
        return new Fraction(left + right, common);
    }

    public static Fraction operator -(Fraction x, Fraction y)
    {
        return x + new Fraction(-y.Numerator, y.Denominator);
    }

    public static Fraction operator*(Fraction x, Fraction y)
    {
        long numerator = x.Numerator * y.Numerator;
        return new Fraction(numerator, x.Denominator * y.Denominator);
    }

    public static Fraction operator /(Fraction x, Fraction y)
    {
        return x * new Fraction(y.Denominator, y.Numerator);
    }

    public int CompareTo(Fraction other)
    {
        // Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
        long left = Numerator * other.Denominator;
        long right = other.Numerator * Denominator;
        return Math.Sign(left - right);
    }

    public override string ToString() => $"{Numerator}/{Denominator}";

    static long FindGcd(long a, long b)
    {
        return b == 0 ? Math.Abs(a) : FindGcd(b, a % b);
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (long[] query in tokens.Skip(1).Select(long.Parse).Chunk(4))
        {
            var x = new Fraction(query[0], query[1]);
            var y = new Fraction(query[2], query[3]);
            string quotient = y.Numerator == 0 ? "BRAK" : (x / y).ToString();
            int order = x.CompareTo(y);
            Console.WriteLine($"{x + y} {x - y} {x * y} {quotient} {order}");
        }
    }
}
