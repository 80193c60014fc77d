// Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
// Wejście: liczba n od 0 do 405.
// Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.
import java.util.ArrayDeque;
import java.util.Deque;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int MAX_LISTED_N = 20;

    static long countPartitions(int n) {
        long[] ways = new long[n + 1];
        ways[0] = 1;
        for (int part = 1; part <= n; part++) {
            // Sumy rosną, więc składnik part może wystąpić wiele razy.
            for (int total = part; total <= n; total++) {
                ways[total] += ways[total - part];
            }
        }
        return ways[n];
    }

    // Zamienia niepusty podział w następny. Dla samych jedynek zwraca fałsz.
    static boolean advancePartition(Deque<Integer> parts) {
        if (parts.getFirst() == 1) {
            return false;
        }
        // Ostatni składnik większy od 1 i jedynki za nim rozkładamy od nowa.
        int remaining = 0;
        while (parts.getLast() == 1) {
            remaining += parts.removeLast();
        }
        int maxPart = parts.getLast() - 1;
        remaining += parts.removeLast();
        while (remaining > 0) {
            int part = Math.min(maxPart, remaining);
            parts.addLast(part);
            remaining -= part;
        }
        return true;
    }

    static void printPartition(Deque<Integer> parts) {
        StringJoiner line = new StringJoiner(" ");
        for (int part : parts) {
            line.add(Integer.toString(part));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        int n = new Scanner(System.in).nextInt();
        System.out.println(countPartitions(n));
        if (n >= 1 && n <= MAX_LISTED_N) {
            Deque<Integer> parts = new ArrayDeque<>();
            parts.addLast(n);
            do {
                printPartition(parts);
            } while (advancePartition(parts));
        }
    }
}
