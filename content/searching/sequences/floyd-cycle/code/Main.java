// Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
// Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
// Wyjście: długość ogona i długość cyklu.
import java.util.Locale;
import java.util.Scanner;
import java.util.function.LongUnaryOperator;

public class Main {
    record Cycle(long tailLength, long cycleLength) {}

    static Cycle findCycle(LongUnaryOperator f, long start) {
        long tortoise = f.applyAsLong(start);
        long hare = f.applyAsLong(f.applyAsLong(start));
        while (tortoise != hare) {
            tortoise = f.applyAsLong(tortoise);
            hare = f.applyAsLong(f.applyAsLong(hare));
        }

        // Zając wyprzedza start o pełne okrążenia, więc w równym tempie
        // obaj dotrą do początku cyklu jednocześnie.
        tortoise = start;
        long tailLength = 0;
        while (tortoise != hare) {
            tortoise = f.applyAsLong(tortoise);
            hare = f.applyAsLong(hare);
            tailLength++;
        }

        // Żółw stoi, a zając mierzy jedno okrążenie.
        hare = f.applyAsLong(tortoise);
        long cycleLength = 1;
        while (tortoise != hare) {
            hare = f.applyAsLong(hare);
            cycleLength++;
        }
        return new Cycle(tailLength, cycleLength);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        long start = scanner.nextLong();
        long increment = scanner.nextLong();
        long modulus = scanner.nextLong();

        Cycle cycle = findCycle(x -> (x * x + increment) % modulus, start);

        System.out.println(cycle.tailLength() + " " + cycle.cycleLength());
    }
}
