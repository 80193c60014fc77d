// ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.
using System;
using System.Linq;
using System.Text.RegularExpressions;

static class Program
{
    // Korzysta tylko z dwunastu pierwszych cyfr.
    static int ComputeEanCheckDigit(string digits)
    {
        int sum = 0;
        for (int i = 0; i < 12; i += 2)
        {
            sum += (digits[i] - '0') + 3 * (digits[i + 1] - '0');
        }
        return (10 - sum % 10) % 10;
    }

    static bool IsValidEan13(string ean)
    {
        return Regex.IsMatch(ean, @"\A[0-9]{13}\z") &&
               ComputeEanCheckDigit(ean) == ean[12] - '0';
    }

    static bool IsValidIsbn10(string isbn)
    {
        if (!Regex.IsMatch(isbn, @"\A[0-9]{9}[0-9Xx]\z"))
        {
            return false;
        }
        // Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
        var values =
            isbn.Select(symbol => char.IsDigit(symbol) ? symbol - '0' : 10);
        return values.Select((value, i) => (10 - i) * value).Sum() % 11 == 0;
    }

    static string ConvertToIsbn13(string isbn)
    {
        // Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
        string digits = "978" + isbn.Substring(0, 9);
        return digits + ComputeEanCheckDigit(digits);
    }

    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string number = Regex.Replace(Console.ReadLine() ?? "", "[ -]", "");
            if (IsValidIsbn10(number))
            {
                Console.WriteLine(ConvertToIsbn13(number));
            }
            else
            {
                Console.WriteLine(IsValidEan13(number) ? number : "NIE");
            }
        }
    }
}
