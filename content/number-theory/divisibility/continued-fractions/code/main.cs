// Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
// Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
// Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Convergent(long P, long Q)
{
    public override string ToString() => $"{P}/{Q}";
}

static class Program
{
    static List<long> ExpandContinuedFraction(long m, long n)
    {
        var terms = new List<long>();
        while (n != 0)
        {
            var (term, remainder) = Math.DivRem(m, n);
            // DivRem zaokrągla w stronę zera, a trzeba zaokrąglić w dół.
            if (remainder < 0)
            {
                term--;
                remainder += n;
            }
            terms.Add(term);
            (m, n) = (n, remainder);
        }
        return terms;
    }

    static List<Convergent> ComputeConvergents(IEnumerable<long> terms)
    {
        var convergents = new List<Convergent>();
        // u i v to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
        var u = new Convergent(0, 1);
        var v = new Convergent(1, 0);
        foreach (long term in terms)
        {
            var w = new Convergent(term * v.P + u.P, term * v.Q + u.Q);
            convergents.Add(w);
            (u, v) = (v, w);
        }
        return convergents;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int queryCount = int.Parse(tokens[0]);
        for (int i = 0; i < queryCount; i++)
        {
            long m = long.Parse(tokens[2 * i + 1]);
            long n = long.Parse(tokens[2 * i + 2]);
            List<long> terms = ExpandContinuedFraction(m, n);
            Console.WriteLine(string.Join(" ", terms));
            Console.WriteLine(string.Join(" ", ComputeConvergents(terms)));
        }
    }
}
