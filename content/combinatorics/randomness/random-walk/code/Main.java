// Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
// Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
// Wyjście: x i y po każdym kroku, a na końcu odległość od startu.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(double x, double y) {}

    static final class LehmerGenerator {
        private static final int MULTIPLIER = 48271;
        private static final int MODULUS = 2147483647;

        private long state;

        LehmerGenerator(int seed) {
            state = seed;
        }

        // Zwraca liczbę z przedziału (0, 1).
        double generateReal() {
            state = state * MULTIPLIER % MODULUS;
            return (double) state / MODULUS;
        }
    }

    static Point advanceRandomWalk(Point position, LehmerGenerator generator) {
        // Kąt jest w radianach i obejmuje pełny obrót.
        double angle = 2 * Math.PI * generator.generateReal();
        double x = position.x() + Math.cos(angle);
        double y = position.y() + Math.sin(angle);
        return new Point(x, y);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int stepCount = scanner.nextInt();
        LehmerGenerator generator = new LehmerGenerator(scanner.nextInt());

        Point position = new Point(0, 0);
        for (int i = 0; i < stepCount; i++) {
            position = advanceRandomWalk(position, generator);
            System.out.printf(Locale.ROOT, "%.4f %.4f%n", position.x(),
                              position.y());
        }
        double distance = Math.hypot(position.x(), position.y());
        System.out.printf(Locale.ROOT, "%.4f%n", distance);
    }
}
