// Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

static class Program
{
    const int Base = 10_000;
    const int BlockWidth = 4;

    static int[] MultiplyBig(int[] a, int[] b)
    {
        var product = new int[a.Length + b.Length];
        for (int j = 0; j < b.Length; j++)
        {
            int carry = 0;
            for (int i = 0; i < a.Length; i++)
            {
                // Ta suma jest zawsze mniejsza od Base * Base.
                int column = product[i + j] + a[i] * b[j] + carry;
                product[i + j] = column % Base;
                carry = column / Base;
            }
            product[a.Length + j] = carry;
        }
        int length = Array.FindLastIndex(product, block => block != 0) + 1;
        Array.Resize(ref product, Math.Max(length, 1));
        return product;
    }

    static int[] ParseNumber(string text)
    {
        var blocks = new List<int>();
        for (int end = text.Length; end > 0; end -= BlockWidth)
        {
            int start = Math.Max(0, end - BlockWidth);
            blocks.Add(int.Parse(text.Substring(start, end - start)));
        }
        return blocks.ToArray();
    }

    // Wszystkie bloki poza najstarszym dopełniamy zerami.
    static string FormatNumber(int[] blocks)
    {
        var text = new StringBuilder(blocks.Last().ToString());
        for (int i = blocks.Length - 2; i >= 0; i--)
        {
            text.Append(blocks[i].ToString().PadLeft(BlockWidth, '0'));
        }
        return text.ToString();
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int[] a = ParseNumber(tokens[0]);
        int[] b = ParseNumber(tokens[1]);
        Console.WriteLine(FormatNumber(MultiplyBig(a, b)));
    }
}
