// Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

static class Program
{
    static IEnumerable<int> SortColumns(string key)
    {
        // Sortowanie jest stabilne, więc przy równych literach wygrywa lewa.
        return Enumerable.Range(0, key.Length).OrderBy(column => key[column]);
    }

    static string EncryptColumnar(string plaintext, string key)
    {
        var ciphertext = new StringBuilder(plaintext.Length);
        foreach (int column in SortColumns(key))
        {
            for (int i = column; i < plaintext.Length; i += key.Length)
            {
                ciphertext.Append(plaintext[i]);
            }
        }
        return ciphertext.ToString();
    }

    static string DecryptColumnar(string ciphertext, string key)
    {
        var plaintext = new char[ciphertext.Length];
        int position = 0;
        // Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
        foreach (int column in SortColumns(key))
        {
            for (int i = column; i < plaintext.Length; i += key.Length)
            {
                plaintext[i] = ciphertext[position++];
            }
        }
        return new string(plaintext);
    }

    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string line = Console.ReadLine() ?? "";
            var tokens = line.Split(' ', StringSplitOptions.RemoveEmptyEntries);
            var (command, key, text) = (tokens[0], tokens[1], tokens[2]);
            Console.WriteLine(command == "E" ? EncryptColumnar(text, key)
                                             : DecryptColumnar(text, key));
        }
    }
}
