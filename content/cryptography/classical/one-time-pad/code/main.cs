// Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
// Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
// Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.
#nullable enable
using System;

sealed class OneTimePad
{
    private readonly byte[] key;
    private int usedCount;

    public OneTimePad(byte[] key)
    {
        this.key = key;
    }

    // Szyfruje lub odszyfrowuje. Bez zapasu klucza zwraca null.
    public byte[]? XorMessage(byte[] message)
    {
        if (message.Length > key.Length - usedCount)
        {
            return null;
        }
        var result = new byte[message.Length];
        for (int i = 0; i < message.Length; i++)
        {
            result[i] = (byte)(message[i] ^ key[usedCount + i]);
        }
        // Licznik tylko rośnie, więc żaden bajt klucza nie posłuży dwa razy.
        usedCount += message.Length;
        return result;
    }
}

static class Program
{
    static byte[] ReadHex()
    {
        return Convert.FromHexString((Console.ReadLine() ?? "").Trim());
    }

    static string FormatHex(byte[] bytes)
    {
        return Convert.ToHexString(bytes).ToLowerInvariant();
    }

    static void Main()
    {
        var pad = new OneTimePad(ReadHex());
        int messageCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < messageCount; i++)
        {
            var result = pad.XorMessage(ReadHex());
            Console.WriteLine(result == null ? "BRAK" : FormatHex(result));
        }
    }
}
