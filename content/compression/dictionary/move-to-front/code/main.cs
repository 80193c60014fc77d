// Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
// Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
// Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.
using System;

static class Program
{
    // Pozostałe znaki zachowują wzajemną kolejność.
    static void MoveToFront(char[] symbols, int index)
    {
        char symbol = symbols[index];
        Array.Copy(symbols, 0, symbols, 1, index);
        symbols[0] = symbol;
    }

    static int[] EncodeMtf(string alphabet, string text)
    {
        char[] symbols = alphabet.ToCharArray();
        var indexes = new int[text.Length];
        for (int i = 0; i < text.Length; i++)
        {
            indexes[i] = Array.IndexOf(symbols, text[i]);
            MoveToFront(symbols, indexes[i]);
        }
        return indexes;
    }

    static string DecodeMtf(string alphabet, int[] indexes)
    {
        // Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
        char[] symbols = alphabet.ToCharArray();
        var text = new char[indexes.Length];
        for (int i = 0; i < indexes.Length; i++)
        {
            text[i] = symbols[indexes[i]];
            MoveToFront(symbols, indexes[i]);
        }
        return new string(text);
    }

    static void Main()
    {
        string alphabet = Console.ReadLine() ?? "";
        string text = Console.ReadLine() ?? "";

        int[] indexes = EncodeMtf(alphabet, text);

        Console.WriteLine(string.Join(" ", indexes));
        Console.WriteLine(DecodeMtf(alphabet, indexes));
    }
}
