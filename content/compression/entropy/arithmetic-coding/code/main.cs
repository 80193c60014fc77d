// Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
// Wejście: wiersz znaków ASCII.
// Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.
using System;
using System.Text;

// Przedział [Low, High), w którym Full oznacza jedynkę.
class Interval
{
    public const int Precision = 32;
    public const long Full = 1L << Precision;
    public const long Half = Full / 2;
    public const long Quarter = Full / 4;
    static readonly long[] Offsets = [0, Half, Quarter];

    public long Low { get; private set; }
    public long High { get; private set; } = Full;

    public void NarrowToSymbol(int symbol, int[] starts)
    {
        long width = High - Low;
        High = Low + width * starts[symbol + 1] / starts[^1];
        Low += width * starts[symbol] / starts[^1];
    }

    // Skaluje przedział, jeśli można, i zwraca użyte przesunięcie.
    public long? DoubleWidth()
    {
        foreach (long offset in Offsets)
        {
            if (offset <= Low && High <= offset + Half)
            {
                Low = 2 * (Low - offset);
                High = 2 * (High - offset);
                return offset;
            }
        }
        return null;
    }
}

static class Program
{
    const int AlphabetSize = 256;

    // Pole x podaje, ile znaków tekstu ma kod mniejszy niż x.
    static int[] BuildModel(byte[] text)
    {
        var starts = new int[AlphabetSize + 1];
        foreach (byte symbol in text)
        {
            starts[symbol + 1]++;
        }
        for (int symbol = 0; symbol < AlphabetSize; symbol++)
        {
            starts[symbol + 1] += starts[symbol];
        }
        return starts;
    }

    static string EncodeArithmetic(byte[] text, int[] starts)
    {
        var interval = new Interval();
        var bits = new StringBuilder();
        int pendingCount = 0;
        foreach (byte symbol in text)
        {
            interval.NarrowToSymbol(symbol, starts);
            while (interval.DoubleWidth() is long offset)
            {
                if (offset == Interval.Quarter)
                {
                    pendingCount++;
                }
                else
                {
                    bits.Append(offset == 0 ? '0' : '1');
                    bits.Append(offset == 0 ? '1' : '0', pendingCount);
                    pendingCount = 0;
                }
            }
        }
        // Przedział zawiera teraz Half, czyli jedynkę i same zera.
        return bits.Append('1').ToString();
    }

    static byte[] DecodeArithmetic(string bits, int[] starts)
    {
        int position = 0;
        // Za ostatnim bitem ułamka czytamy zera.
        int ReadBit() => position < bits.Length ? bits[position++] - '0' : 0;

        long value = 0;
        for (int i = 0; i < Interval.Precision; i++)
        {
            value = 2 * value + ReadBit();
        }
        int n = starts[^1];
        var interval = new Interval();
        var text = new byte[n];
        for (int i = 0; i < n; i++)
        {
            long width = interval.High - interval.Low;
            // Największa suma liczników, której granica nie przekracza value.
            long rank = ((value - interval.Low + 1) * n - 1) / width;
            int symbol = Array.FindIndex(starts, start => start > rank) - 1;
            text[i] = (byte)symbol;
            interval.NarrowToSymbol(symbol, starts);
            while (interval.DoubleWidth() is long offset)
            {
                value = 2 * (value - offset) + ReadBit();
            }
        }
        return text;
    }

    static void Main()
    {
        byte[] text = Encoding.UTF8.GetBytes(Console.ReadLine() ?? "");
        int[] starts = BuildModel(text);
        string bits = EncodeArithmetic(text, starts);
        byte[] decoded = DecodeArithmetic(bits, starts);
        Console.WriteLine(bits);
        Console.WriteLine(Encoding.UTF8.GetString(decoded));
    }
}
