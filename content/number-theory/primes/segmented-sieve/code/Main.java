// Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
// Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    static final int MIN_SEGMENT_SIZE = 32768;

    static int[] findBasePrimes(int limit) {
        boolean[] isPrime = new boolean[limit + 1];
        Arrays.fill(isPrime, true);
        for (int p = 2; p * p <= limit; p++) {
            if (isPrime[p]) {
                for (int multiple = p * p; multiple <= limit; multiple += p) {
                    isPrime[multiple] = false;
                }
            }
        }
        return IntStream.range(2, limit + 1).filter(p -> isPrime[p]).toArray();
    }

    static List<Long> sieveSegment(long left, long right, int[] basePrimes) {
        boolean[] isPrime = new boolean[(int) (right - left + 1)];
        Arrays.fill(isPrime, true);
        // Zmienna p ma typ long, aby jej kwadrat się nie przepełnił.
        for (long p : basePrimes) {
            // Pierwsza wielokrotność p od left wzwyż,
            // ale nie mniejsza od p * p.
            long start = Math.max(p * p, (left + p - 1) / p * p);
            for (long multiple = start; multiple <= right; multiple += p) {
                isPrime[(int) (multiple - left)] = false;
            }
        }
        List<Long> primes = new ArrayList<>();
        for (int i = 0; i < isPrime.length; i++) {
            if (isPrime[i]) {
                primes.add(left + i);
            }
        }
        return primes;
    }

    static List<Long> segmentedSieve(long a, long b) {
        int limit = (int) Math.sqrt(b);
        int[] basePrimes = findBasePrimes(limit);
        int segmentSize = Math.max(limit, MIN_SEGMENT_SIZE);
        List<Long> primes = new ArrayList<>();
        // Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
        for (long left = Math.max(a, 2); left <= b; left += segmentSize) {
            long right = Math.min(left + segmentSize - 1, b);
            primes.addAll(sieveSegment(left, right, basePrimes));
        }
        return primes;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        long a = scanner.nextLong();
        long b = scanner.nextLong();
        List<Long> primes = segmentedSieve(a, b);
        StringJoiner line = new StringJoiner(" ");
        for (long prime : primes) {
            line.add(Long.toString(prime));
        }
        System.out.println(primes.size());
        System.out.println(line);
    }
}
