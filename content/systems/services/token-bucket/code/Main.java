// Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
// Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
// Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static class TokenBucket {
        // Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
        private static final long UNITS_PER_TOKEN = 1000;

        private final long maxUnits;
        private final int rate;
        private long units;
        private long lastRefillMs;

        TokenBucket(int capacity, int rate) {
            this.maxUnits = capacity * UNITS_PER_TOKEN;
            this.rate = rate;
            this.units = maxUnits;
        }

        // Czasy żądań nie mogą maleć, a koszt przekraczać pojemności.
        boolean tryAcquire(long nowMs, int cost) {
            refillTokens(nowMs);
            long costUnits = cost * UNITS_PER_TOKEN;
            if (units < costUnits) {
                return false;
            }
            units -= costUnits;
            return true;
        }

        // Liczy czas od ostatniego żądania i zaokrągla go w górę.
        long getWaitMs(int cost) {
            long missingUnits = Math.max(0, cost * UNITS_PER_TOKEN - units);
            return (missingUnits + rate - 1) / rate;
        }

        private void refillTokens(long nowMs) {
            long elapsedMs = nowMs - lastRefillMs;
            // Dzielimy, bo po długiej przerwie iloczyn przekroczyłby zakres.
            boolean isFull = elapsedMs > (maxUnits - units) / rate;
            units = isFull ? maxUnits : units + elapsedMs * rate;
            lastRefillMs = nowMs;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        int capacity = input.nextInt();
        int rate = input.nextInt();
        int requestCount = input.nextInt();
        TokenBucket bucket = new TokenBucket(capacity, rate);
        for (int i = 0; i < requestCount; i++) {
            long nowMs = input.nextLong();
            int cost = input.nextInt();
            if (bucket.tryAcquire(nowMs, cost)) {
                System.out.println("TAK");
            } else {
                System.out.println("NIE " + bucket.getWaitMs(cost));
            }
        }
    }
}
