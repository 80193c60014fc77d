// Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

readonly record struct SymbolCount(char Symbol, int Count);

readonly record struct Code(char Symbol, string Codeword);

static class Program
{
    static List<Code> BuildShannonFanoCodes(string text)
    {
        var counts = text.CountBy(symbol => symbol)
                         .Select(pair => new SymbolCount(pair.Key, pair.Value))
                         .OrderByDescending(entry => entry.Count)
                         .ThenBy(entry => entry.Symbol);
        var codes = new List<Code>();
        AssignCodes(counts.ToArray(), "", codes);
        return codes;
    }

    static void AssignCodes(SymbolCount[] group, string prefix,
                            List<Code> codes)
    {
        if (group.Length == 1)
        {
            // Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
            codes.Add(new Code(group[0].Symbol, prefix == "" ? "0" : prefix));
        }
        else if (group.Length > 1)
        {
            int split = FindSplit(group);
            AssignCodes(group[..split], prefix + "0", codes);
            AssignCodes(group[split..], prefix + "1", codes);
        }
    }

    static int FindSplit(SymbolCount[] group)
    {
        int total = group.Sum(entry => entry.Count);
        int leftSum = group[0].Count;
        int split = 1;
        // Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
        while (2 * leftSum + group[split].Count < total)
        {
            leftSum += group[split].Count;
            split++;
        }
        return split;
    }

    static string EncodeText(string text, List<Code> codes)
    {
        var bySymbol = codes.ToDictionary(code => code.Symbol);
        return string.Concat(text.Select(symbol => bySymbol[symbol].Codeword));
    }

    static string DecodeBits(string bits, List<Code> codes)
    {
        var byCodeword = codes.ToDictionary(code => code.Codeword);
        var text = new StringBuilder();
        string prefix = "";
        foreach (char bit in bits)
        {
            prefix += bit;
            // W kodzie prefiksowym pierwsze pasujące słowo jest jedynym.
            if (byCodeword.TryGetValue(prefix, out Code match))
            {
                text.Append(match.Symbol);
                prefix = "";
            }
        }
        return text.ToString();
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        List<Code> codes = BuildShannonFanoCodes(text);
        string bits = EncodeText(text, codes);
        Console.WriteLine(codes.Count);
        foreach (var (symbol, codeword) in codes)
        {
            Console.WriteLine($"{symbol} {codeword}");
        }
        Console.WriteLine(bits);
        Console.WriteLine(DecodeBits(bits, codes));
    }
}
