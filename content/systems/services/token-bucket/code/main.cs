// Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
// Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
// Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.
using System;

class TokenBucket
{
    // Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
    const long UnitsPerToken = 1000;

    readonly long maxUnits;
    readonly long rate;
    long units;
    long lastRefillMs;

    public TokenBucket(long capacity, long rate)
    {
        maxUnits = capacity * UnitsPerToken;
        units = maxUnits;
        this.rate = rate;
    }

    // Czasy żądań nie mogą maleć, a koszt przekraczać pojemności.
    public bool TryAcquire(long nowMs, long cost)
    {
        RefillTokens(nowMs);
        long costUnits = cost * UnitsPerToken;
        if (units < costUnits)
        {
            return false;
        }
        units -= costUnits;
        return true;
    }

    // Liczy czas od ostatniego żądania i zaokrągla go w górę.
    public long GetWaitMs(long cost)
    {
        long missingUnits = Math.Max(0, cost * UnitsPerToken - units);
        return (missingUnits + rate - 1) / rate;
    }

    void RefillTokens(long nowMs)
    {
        long elapsedMs = nowMs - lastRefillMs;
        // Dzielimy, bo po długiej przerwie iloczyn przekroczyłby zakres.
        bool isFull = elapsedMs > (maxUnits - units) / rate;
        units = isFull ? maxUnits : units + elapsedMs * rate;
        lastRefillMs = nowMs;
    }
}

static class Program
{
    static long[] ReadNumbers()
    {
        string[] tokens = (Console.ReadLine() ?? "").Trim().Split();
        return Array.ConvertAll(tokens, long.Parse);
    }

    static void Main()
    {
        long[] header = ReadNumbers();
        var bucket = new TokenBucket(header[0], header[1]);
        long requestCount = header[2];
        for (long i = 0; i < requestCount; i++)
        {
            long[] request = ReadNumbers();
            long nowMs = request[0];
            long cost = request[1];
            if (bucket.TryAcquire(nowMs, cost))
            {
                Console.WriteLine("TAK");
            }
            else
            {
                Console.WriteLine($"NIE {bucket.GetWaitMs(cost)}");
            }
        }
    }
}
