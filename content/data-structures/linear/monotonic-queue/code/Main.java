// Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
// Wejście: n i k, a potem n liczb całkowitych.
// Wyjście: maksima kolejnych okien w jednym wierszu.
import java.util.ArrayDeque;
import java.util.Deque;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Usunięcie i odczyt z pustej kolejki zgłaszają NoSuchElementException.
    static class MonotonicQueue {
        private record Candidate(long position, long value) {}

        // Wartości kandydatów maleją, a okno to numery od left do right - 1.
        private final Deque<Candidate> candidates = new ArrayDeque<>();
        private long left;
        private long right;

        void addValue(long value) {
            // Starszy element, który nie jest większy, nie będzie potrzebny.
            while (!candidates.isEmpty()
                   && candidates.getLast().value() <= value) {
                candidates.removeLast();
            }
            candidates.addLast(new Candidate(right, value));
            right++;
        }

        void removeOldest() {
            // Najstarszy element okna mógł zostać wyparty już wcześniej.
            if (candidates.getFirst().position() == left) {
                candidates.removeFirst();
            }
            left++;
        }

        long getMaximum() {
            return candidates.getFirst().value();
        }
    }

    static long[] findWindowMaxima(long[] values, int k) {
        MonotonicQueue queue = new MonotonicQueue();
        long[] maxima = new long[Math.max(0, values.length - k + 1)];
        for (int i = 0; i < values.length; i++) {
            if (i >= k) {
                queue.removeOldest();
            }
            queue.addValue(values[i]);
            if (i >= k - 1) {
                maxima[i - k + 1] = queue.getMaximum();
            }
        }
        return maxima;
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        long[] values = new long[input.nextInt()];
        int k = input.nextInt();
        for (int i = 0; i < values.length; i++) {
            values[i] = input.nextLong();
        }
        StringJoiner line = new StringJoiner(" ");
        for (long maximum : findWindowMaxima(values, k)) {
            line.add(Long.toString(maximum));
        }
        System.out.println(line);
    }
}
