// Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
// Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
// Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.
using System;
using System.Linq;
using System.Numerics;

// Jedna strona wymiany. Z kluczy prywatnych zna tylko własny.
sealed class DiffieHellman
{
    private readonly BigInteger p;
    private readonly BigInteger privateKey;

    public DiffieHellman(BigInteger p, BigInteger g, BigInteger privateKey)
    {
        this.p = p;
        this.privateKey = privateKey;
        PublicKey = BigInteger.ModPow(g, privateKey, p);
    }

    public BigInteger PublicKey { get; }

    public BigInteger? ComputeSecret(BigInteger peerKey)
    {
        // Potęgi liczb 0, 1 i p - 1 można zgadnąć, nie znając wykładnika.
        if (peerKey <= 1 || peerKey >= p - 1)
        {
            return null;
        }
        return BigInteger.ModPow(peerKey, privateKey, p);
    }
}

static class Program
{
    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        BigInteger[] numbers = tokens.Select(BigInteger.Parse).ToArray();
        var (p, g, count) = (numbers[0], numbers[1], (int)numbers[2]);
        for (int i = 0; i < count; i++)
        {
            var alice = new DiffieHellman(p, g, numbers[3 + 2 * i]);
            var bob = new DiffieHellman(p, g, numbers[4 + 2 * i]);
            var aliceSecret = alice.ComputeSecret(bob.PublicKey);
            var bobSecret = bob.ComputeSecret(alice.PublicKey);
            if (aliceSecret is null || bobSecret is null)
            {
                Console.WriteLine("BRAK");
            }
            else
            {
                Console.Write($"{alice.PublicKey} {bob.PublicKey} ");
                Console.WriteLine($"{aliceSecret} {bobSecret}");
            }
        }
    }
}
