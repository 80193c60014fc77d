// Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
// Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
// Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.
using System;
using System.Linq;
using System.Text;

static class Program
{
    // Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki.
    static bool IsCheckPosition(int position) => int.IsPow2(position);

    static int ComputeSyndrome(string word)
    {
        int syndrome = 0;
        for (int position = 1; position <= word.Length; position++)
        {
            if (word[position - 1] == '1')
            {
                syndrome ^= position;
            }
        }
        return syndrome;
    }

    static string EncodeHamming(string data)
    {
        var word = new StringBuilder();
        foreach (char bit in data)
        {
            while (IsCheckPosition(word.Length + 1))
            {
                word.Append('0');
            }
            word.Append(bit);
        }
        // Jedynka na pozycji p zeruje w syndromie bit o wadze p.
        int syndrome = ComputeSyndrome(word.ToString());
        for (int p = 1; p <= word.Length; p *= 2)
        {
            if ((syndrome & p) != 0)
            {
                word[p - 1] = '1';
            }
        }
        return word.ToString();
    }

    // Zwraca false, gdy syndrom wskazuje poza słowo.
    static bool TryDecodeHamming(string word, out string data, out int syndrome)
    {
        data = "";
        syndrome = ComputeSyndrome(word);
        if (syndrome > word.Length)
        {
            return false;
        }
        char[] bits = word.ToCharArray();
        if (syndrome != 0)
        {
            bits[syndrome - 1] = bits[syndrome - 1] == '0' ? '1' : '0';
        }
        data = string.Concat(bits.Where((_, i) => !IsCheckPosition(i + 1)));
        return true;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int queryCount = int.Parse(tokens[0]);
        for (int i = 0; i < queryCount; i++)
        {
            string command = tokens[2 * i + 1];
            string bits = tokens[2 * i + 2];
            if (command == "K")
            {
                Console.WriteLine(EncodeHamming(bits));
            }
            else if (TryDecodeHamming(bits, out string data, out int syndrome))
            {
                Console.WriteLine($"{data} {syndrome}");
            }
            else
            {
                Console.WriteLine("BRAK");
            }
        }
    }
}
