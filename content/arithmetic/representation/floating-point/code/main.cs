// IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
// Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
// Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.
using System;
using System.Globalization;
using System.Linq;

record FloatFields(int Sign, int BiasedExponent, int Mantissa);

static class Program
{
    const int ExponentBits = 8;
    const int MantissaBits = 23;
    const int ExponentBias = 127;

    static FloatFields EncodeFloat(long numerator, long denominator)
    {
        if (numerator == 0)
        {
            return new FloatFields(0, 0, 0);
        }
        int sign = numerator < 0 ? 1 : 0;
        numerator = Math.Abs(numerator);

        // Normalizacja sprowadza ułamek do przedziału [1, 2).
        int exponent = 0;
        while (numerator >= 2 * denominator)
        {
            denominator *= 2;
            exponent++;
        }
        while (numerator < denominator)
        {
            numerator *= 2;
            exponent--;
        }

        // Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
        long remainder = numerator - denominator;
        int mantissa = 0;
        for (int i = 0; i < MantissaBits; i++)
        {
            remainder *= 2;
            mantissa = 2 * mantissa + (int)(remainder / denominator);
            remainder %= denominator;
        }

        // Wybieramy bliższą mantysę, a przy remisie parzystą.
        bool isTie = 2 * remainder == denominator;
        if (2 * remainder > denominator || (isTie && mantissa % 2 == 1))
        {
            mantissa++;
        }
        // Zaokrąglenie w górę mogło dać następną potęgę dwójki.
        if (mantissa == 1 << MantissaBits)
        {
            mantissa = 0;
            exponent++;
        }
        return new FloatFields(sign, exponent + ExponentBias, mantissa);
    }

    static string FormatBits(int value, int width)
    {
        return Convert.ToString(value, 2).PadLeft(width, '0');
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (long[] fraction in tokens.Skip(1).Select(long.Parse).Chunk(2))
        {
            FloatFields fields = EncodeFloat(fraction[0], fraction[1]);
            string exponent = FormatBits(fields.BiasedExponent, ExponentBits);
            string mantissa = FormatBits(fields.Mantissa, MantissaBits);
            Console.WriteLine($"{fields.Sign} {exponent} {mantissa}");
        }
    }
}
