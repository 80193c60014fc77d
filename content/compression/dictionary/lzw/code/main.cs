// Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: kody fraz, a pod nimi zdekodowany tekst.
using System;
using System.Collections.Generic;
using System.Text;

static class Program
{
    const int AlphabetSize = 256;
    const int MaxCodeCount = 4096;

    static List<int> EncodeLzw(string text)
    {
        var codes = new List<int>();
        if (text.Length == 0)
        {
            return codes;
        }
        // Kodowi frazy i znakowi przypisuje kod frazy o ten znak dłuższej.
        var dictionary = new Dictionary<(int, char), int>();
        int nextCode = AlphabetSize;
        int current = text[0];
        foreach (char symbol in text.AsSpan(1))
        {
            if (dictionary.TryGetValue((current, symbol), out int extended))
            {
                current = extended;
                continue;
            }
            codes.Add(current);
            if (nextCode < MaxCodeCount)
            {
                dictionary.Add((current, symbol), nextCode++);
            }
            current = symbol;
        }
        codes.Add(current);
        return codes;
    }

    static string DecodeLzw(IEnumerable<int> codes)
    {
        var phrases = new List<string>();
        for (int code = 0; code < AlphabetSize; code++)
        {
            phrases.Add(char.ConvertFromUtf32(code));
        }
        var text = new StringBuilder();
        string previous = "";
        foreach (int code in codes)
        {
            // Nieznany kod to poprzednia fraza i jej pierwszy znak.
            bool isKnown = code < phrases.Count;
            string phrase = isKnown ? phrases[code] : previous + previous[0];
            text.Append(phrase);
            if (previous.Length > 0 && phrases.Count < MaxCodeCount)
            {
                phrases.Add(previous + phrase[0]);
            }
            previous = phrase;
        }
        return text.ToString();
    }

    static void Main()
    {
        List<int> codes = EncodeLzw(Console.ReadLine() ?? "");
        Console.WriteLine(string.Join(" ", codes));
        Console.WriteLine(DecodeLzw(codes));
    }
}
