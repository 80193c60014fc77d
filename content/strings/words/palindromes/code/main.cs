// Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
// Wejście: q, a potem q wierszy tekstu w UTF-8.
// Wyjście: TAK albo NIE dla każdego wiersza.
using System;
using System.Linq;
using System.Text;

static class Program
{
    static bool IsPalindrome(string text)
    {
        int left = 0;
        int right = text.Length - 1;
        // Znaki poza przedziałem od left do right tworzą zgodne pary.
        while (left < right)
        {
            if (text[left] != text[right])
            {
                return false;
            }
            left++;
            right--;
        }
        return true;
    }

    // Zostawia cyfry oraz litery zamienione na małe.
    static string NormalizeText(string text)
    {
        string lowercase = text.ToLowerInvariant();
        return string.Concat(lowercase.Where(char.IsLetterOrDigit));
    }

    static void Main()
    {
        Console.InputEncoding = Encoding.UTF8;
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string text = NormalizeText(Console.ReadLine() ?? "");
            Console.WriteLine(IsPalindrome(text) ? "TAK" : "NIE");
        }
    }
}
