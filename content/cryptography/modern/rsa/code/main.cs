// Algorytm RSA bez dopełnienia, tylko do nauki.
// Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
// Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.
using System;
using System.Linq;
using System.Numerics;

readonly record struct RsaKey(BigInteger Modulus, BigInteger Exponent);

readonly record struct KeyPair(RsaKey PublicKey, RsaKey PrivateKey);

static class Program
{
    static KeyPair? GenerateRsaKeys(BigInteger p, BigInteger q, BigInteger e)
    {
        BigInteger totient = (p - 1) * (q - 1);
        if (BigInteger.GreatestCommonDivisor(e, totient) != 1)
        {
            return null;
        }
        BigInteger n = p * q;
        BigInteger d = ComputeInverse(e, totient);
        return new KeyPair(new RsaKey(n, e), new RsaKey(n, d));
    }

    // Wiadomość musi być nieujemna i mniejsza od modułu.
    static BigInteger EncryptMessage(BigInteger message, RsaKey publicKey)
    {
        var (n, e) = publicKey;
        return BigInteger.ModPow(message, e, n);
    }

    static BigInteger DecryptMessage(BigInteger ciphertext, RsaKey privateKey)
    {
        var (n, d) = privateKey;
        return BigInteger.ModPow(ciphertext, d, n);
    }

    // Rozszerzony algorytm Euklidesa dla liczb względnie pierwszych.
    static BigInteger ComputeInverse(BigInteger value, BigInteger modulus)
    {
        var (a, b) = (value, modulus);
        var (u, nextU) = (BigInteger.One, BigInteger.Zero);
        while (b != 0)
        {
            (u, nextU) = (nextU, u - a / b * nextU);
            (a, b) = (b, a % b);
        }
        return (u + modulus) % modulus;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        BigInteger[] numbers = tokens.Select(BigInteger.Parse).ToArray();
        var keys = GenerateRsaKeys(numbers[0], numbers[1], numbers[2]);
        if (keys is null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        var (publicKey, privateKey) = keys.Value;
        Console.WriteLine($"{privateKey.Modulus} {privateKey.Exponent}");
        int count = (int)numbers[3];
        foreach (BigInteger message in numbers.Skip(4).Take(count))
        {
            BigInteger ciphertext = EncryptMessage(message, publicKey);
            BigInteger decrypted = DecryptMessage(ciphertext, privateKey);
            Console.WriteLine($"{ciphertext} {decrypted}");
        }
    }
}
