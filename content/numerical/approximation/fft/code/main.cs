// Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
// Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
// Wyjście: współczynniki iloczynu w jednym wierszu.
using System;
using System.Linq;
using System.Numerics;

static class Program
{
    static int ReverseBits(int index, int n)
    {
        int reversed = 0;
        for (int bit = 1; bit < n; bit *= 2)
        {
            reversed = 2 * reversed + index % 2;
            index /= 2;
        }
        return reversed;
    }

    // Długość ciągu musi być potęgą dwójki.
    static Complex[] Fft(Complex[] a, bool inverse = false)
    {
        int n = a.Length;
        double angle = (inverse ? Math.Tau : -Math.Tau) / n;
        // Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
        var roots = new Complex[n / 2];
        for (int k = 0; k < roots.Length; k++)
        {
            roots[k] = Complex.FromPolarCoordinates(1, angle * k);
        }
        Complex[] y = a.Select((_, j) => a[ReverseBits(j, n)]).ToArray();
        // Bloki długości `half` są już gotowymi transformatami.
        for (int half = 1; half < n; half *= 2)
        {
            int stride = n / (2 * half);
            for (int start = 0; start < n; start += 2 * half)
            {
                for (int k = 0; k < half; k++)
                {
                    Complex p = y[start + k];
                    Complex t = roots[k * stride] * y[start + k + half];
                    y[start + k] = p + t;
                    y[start + k + half] = p - t;
                }
            }
        }
        return inverse ? Array.ConvertAll(y, value => value / n) : y;
    }

    static Complex[] EvaluateAtRoots(int[] a, int n)
    {
        var padded = new Complex[n];
        for (int j = 0; j < a.Length; j++)
        {
            padded[j] = a[j];
        }
        return Fft(padded);
    }

    static long[] MultiplyPolynomials(int[] a, int[] b)
    {
        // Transformata musi pomieścić wszystkie współczynniki iloczynu.
        int productLength = a.Length + b.Length - 1;
        int n = (int)BitOperations.RoundUpToPowerOf2((uint)productLength);
        Complex[] aValues = EvaluateAtRoots(a, n);
        Complex[] bValues = EvaluateAtRoots(b, n);
        Complex[] values = aValues.Zip(bValues, (x, y) => x * y).ToArray();
        var product = Fft(values, inverse: true).Take(productLength);
        return product.Select(value => (long)Math.Round(value.Real)).ToArray();
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        int[] numbers = tokens.Select(int.Parse).ToArray();
        int[] a = numbers.Skip(2).Take(numbers[0]).ToArray();
        int[] b = numbers.Skip(2 + a.Length).Take(numbers[1]).ToArray();
        Console.WriteLine(string.Join(" ", MultiplyPolynomials(a, b)));
    }
}
