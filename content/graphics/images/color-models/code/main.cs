// Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
// Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
// Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Rgb(int R, int G, int B)
{
    public override string ToString() => $"RGB {R} {G} {B}";
}

readonly record struct Hsv(double H, double S, double V)
{
    public override string ToString() => $"HSV {H:F3} {S:F3} {V:F3}";
}

readonly record struct Cmyk(double C, double M, double Y, double K)
{
    public override string ToString() => $"CMYK {C:F3} {M:F3} {Y:F3} {K:F3}";
}

static class Program
{
    static Hsv ConvertRgbToHsv(Rgb color)
    {
        var (r, g, b) = color;
        double high = Math.Max(r, Math.Max(g, b));
        double delta = high - Math.Min(r, Math.Min(g, b));
        // Szarość nie ma odcienia, więc umownie przyjmujemy 0.
        if (delta == 0)
        {
            return new Hsv(0, 0, high / 255);
        }
        double hue;
        if (high == r)
        {
            hue = 60 * (g - b) / delta;
        }
        else if (high == g)
        {
            hue = 120 + 60 * (b - r) / delta;
        }
        else
        {
            hue = 240 + 60 * (r - g) / delta;
        }
        return new Hsv(hue < 0 ? hue + 360 : hue, delta / high, high / 255);
    }

    static Rgb RoundChannels(double r, double g, double b)
    {
        return new Rgb((int)(r + 0.5), (int)(g + 0.5), (int)(b + 0.5));
    }

    static Rgb ConvertHsvToRgb(Hsv color)
    {
        double high = 255 * color.V;
        double low = high * (1 - color.S);
        // W każdym wycinku koła barw zmienia się tylko środkowa składowa.
        int sector = (int)(color.H / 60);
        double offset = (high - low) * (color.H / 60 - sector);
        switch (sector % 6)
        {
            case 0:
                return RoundChannels(high, low + offset, low);
            case 1:
                return RoundChannels(high - offset, high, low);
            case 2:
                return RoundChannels(low, high, low + offset);
            case 3:
                return RoundChannels(low, high - offset, high);
            case 4:
                return RoundChannels(low + offset, low, high);
            default:
                return RoundChannels(high, low, high - offset);
        }
    }

    static Cmyk ConvertRgbToCmyk(Rgb color)
    {
        var (r, g, b) = color;
        double high = Math.Max(r, Math.Max(g, b));
        if (high == 0)
        {
            return new Cmyk(0, 0, 0, 1);
        }
        double black = 1 - high / 255;
        return new Cmyk(1 - r / high, 1 - g / high, 1 - b / high, black);
    }

    static Rgb ConvertCmykToRgb(Cmyk color)
    {
        var (c, m, y, k) = color;
        double high = 255 * (1 - k);
        return RoundChannels(high * (1 - c), high * (1 - m), high * (1 - y));
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var words = Console.In.ReadToEnd().Split().Where(word => word != "");
        var tokens = new Queue<string>(words);
        int ReadInt() => int.Parse(tokens.Dequeue());
        double ReadReal() => double.Parse(tokens.Dequeue());

        int queryCount = ReadInt();
        for (int i = 0; i < queryCount; i++)
        {
            string model = tokens.Dequeue();
            if (model == "RGB")
            {
                var color = new Rgb(ReadInt(), ReadInt(), ReadInt());
                Console.WriteLine(ConvertRgbToHsv(color));
                Console.WriteLine(ConvertRgbToCmyk(color));
            }
            else if (model == "HSV")
            {
                var color = new Hsv(ReadReal(), ReadReal(), ReadReal());
                Console.WriteLine(ConvertHsvToRgb(color));
            }
            else
            {
                var color =
                    new Cmyk(ReadReal(), ReadReal(), ReadReal(), ReadReal());
                Console.WriteLine(ConvertCmykToRgb(color));
            }
        }
    }
}
