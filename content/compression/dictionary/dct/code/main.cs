// Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
// Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
// Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text.RegularExpressions;

static class Program
{
    const int Size = 8;
    const int LevelShift = 128;

    static readonly int[,] BaseSteps = {
        { 16, 11, 10, 16, 24, 40, 51, 61 },
        { 12, 12, 14, 19, 26, 58, 60, 55 },
        { 14, 13, 16, 24, 40, 57, 69, 56 },
        { 14, 17, 22, 29, 51, 87, 80, 62 },
        { 18, 22, 37, 56, 68, 109, 103, 77 },
        { 24, 35, 55, 64, 81, 104, 113, 92 },
        { 49, 64, 78, 87, 103, 121, 120, 101 },
        { 72, 92, 95, 98, 112, 100, 103, 99 },
    };
    static readonly double[,] Basis = CreateBasis();
    static readonly List<(int U, int V)> Zigzag = CreateZigzag();

    static double[,] CreateBasis()
    {
        var basis = new double[Size, Size];
        for (int k = 0; k < Size; k++)
        {
            double scale = Math.Sqrt((k == 0 ? 1.0 : 2.0) / Size);
            for (int j = 0; j < Size; j++)
            {
                double angle = (2 * j + 1) * k * Math.PI / (2 * Size);
                basis[k, j] = scale * Math.Cos(angle);
            }
        }
        return basis;
    }

    // Nieparzyste przekątne biegną w dół, a parzyste w górę.
    static List<(int U, int V)> CreateZigzag()
    {
        var cells = new List<(int U, int V)>();
        for (int diagonal = 0; diagonal < 2 * Size - 1; diagonal++)
        {
            for (int i = 0; i <= diagonal; i++)
            {
                int u = diagonal % 2 == 1 ? i : diagonal - i;
                int v = diagonal - u;
                if (u < Size && v < Size)
                {
                    cells.Add((u, v));
                }
            }
        }
        return cells;
    }

    // Wynik jest transponowany, więc drugie wywołanie przekształci kolumny.
    static double[,] TransformRows(double[,] block, bool inverse)
    {
        var result = new double[Size, Size];
        for (int row = 0; row < Size; row++)
        {
            for (int k = 0; k < Size; k++)
            {
                for (int j = 0; j < Size; j++)
                {
                    double weight = inverse ? Basis[j, k] : Basis[k, j];
                    result[k, row] += weight * block[row, j];
                }
            }
        }
        return result;
    }

    static double[,] Dct(double[,] block, bool inverse = false)
    {
        return TransformRows(TransformRows(block, inverse), inverse);
    }

    // Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
    static int RoundHalfUp(double value) => (int)Math.Floor(value + 0.5 + 1e-9);

    static int ComputeStep(int u, int v, int quality)
    {
        int percent = quality < 50 ? 5000 / quality : 200 - 2 * quality;
        return Math.Clamp((BaseSteps[u, v] * percent + 50) / 100, 1, 255);
    }

    static List<int> EncodeBlock(int[][] image, int top, int left, int quality)
    {
        // Poza obrazem powtarzamy skrajne piksele.
        var block = new double[Size, Size];
        for (int y = 0; y < Size; y++)
        {
            int[] row = image[Math.Min(top + y, image.Length - 1)];
            for (int x = 0; x < Size; x++)
            {
                int pixel = row[Math.Min(left + x, row.Length - 1)];
                block[y, x] = pixel - LevelShift;
            }
        }
        double[,] f = Dct(block);
        var code = new List<int>();
        foreach (var (u, v) in Zigzag)
        {
            code.Add(RoundHalfUp(f[u, v] / ComputeStep(u, v, quality)));
        }
        int length = Math.Max(code.FindLastIndex(value => value != 0) + 1, 1);
        return code.GetRange(0, length);
    }

    static void DecodeBlock(List<int> code, int[][] image, int top, int left,
                            int quality)
    {
        var f = new double[Size, Size];
        for (int i = 0; i < code.Count; i++)
        {
            var (u, v) = Zigzag[i];
            f[u, v] = code[i] * ComputeStep(u, v, quality);
        }
        double[,] block = Dct(f, inverse: true);
        for (int y = 0; y < Size && top + y < image.Length; y++)
        {
            int[] row = image[top + y];
            for (int x = 0; x < Size && left + x < row.Length; x++)
            {
                int pixel = RoundHalfUp(block[y, x] + LevelShift);
                row[left + x] = Math.Clamp(pixel, 0, 255);
            }
        }
    }

    static void Main()
    {
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        string input = Regex.Replace(Console.In.ReadToEnd(), "#.*", "");
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int quality = int.Parse(tokens[0]);
        int width = int.Parse(tokens[2]);
        int height = int.Parse(tokens[3]);
        int[][] image = tokens.Skip(5).Select(int.Parse).Chunk(width).ToArray();
        int[][] decoded = Array.ConvertAll(image, row => new int[row.Length]);
        for (int top = 0; top < height; top += Size)
        {
            for (int left = 0; left < width; left += Size)
            {
                List<int> code = EncodeBlock(image, top, left, quality);
                Console.WriteLine(string.Join(" ", code));
                DecodeBlock(code, decoded, top, left, quality);
            }
        }
        Console.WriteLine($"P2\n{width} {height}\n255");
        foreach (int[] row in decoded)
        {
            Console.WriteLine(string.Join(" ", row));
        }
    }
}
