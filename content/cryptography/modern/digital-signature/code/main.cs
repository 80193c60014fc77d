// Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
// Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
// Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.
using System;
using System.Numerics;
using System.Text;

static class Program
{
    static BigInteger SignDocument(string document, BigInteger n, BigInteger d)
    {
        return BigInteger.ModPow(ComputeDigest(document, n), d, n);
    }

    static bool VerifySignature(string document, BigInteger signature,
                                BigInteger n, BigInteger e)
    {
        // Bez tego warunku pasowałby także podpis powiększony o n.
        if (signature < 0 || signature >= n)
        {
            return false;
        }
        return BigInteger.ModPow(signature, e, n) == ComputeDigest(document, n);
    }

    // Skrót ćwiczebny: łatwo znaleźć dla niego kolizję.
    static BigInteger ComputeDigest(string document, BigInteger n)
    {
        BigInteger digest = 1;
        foreach (byte value in Encoding.UTF8.GetBytes(document))
        {
            digest = (256 * digest + value) % n;
        }
        return digest;
    }

    static string ReadLine() => Console.ReadLine() ?? "";

    static void Main()
    {
        Console.InputEncoding = Encoding.UTF8;
        string[] header =
            ReadLine().Split(' ', StringSplitOptions.RemoveEmptyEntries);
        BigInteger n = BigInteger.Parse(header[0]);
        BigInteger e = BigInteger.Parse(header[1]);
        BigInteger d = BigInteger.Parse(header[2]);
        string document = ReadLine();
        BigInteger digest = ComputeDigest(document, n);
        Console.WriteLine($"{digest} {SignDocument(document, n, d)}");
        int count = int.Parse(ReadLine());
        for (int i = 0; i < count; i++)
        {
            string received = ReadLine();
            BigInteger signature = BigInteger.Parse(ReadLine());
            bool isValid = VerifySignature(received, signature, n, e);
            Console.WriteLine(isValid ? "TAK" : "NIE");
        }
    }
}
