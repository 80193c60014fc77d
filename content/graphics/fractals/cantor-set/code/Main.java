// Zbiór Cantora: wyznacza odcinki stopnia n i bada przynależność ułamków.
// Wejście: stopień n i liczba k, a potem k ułamków p q z przedziału [0, 1].
// Wyjście: końce kawałków odcinka [0, 3^n], a potem k słów TAK lub NIE.
import java.util.Scanner;
import java.util.function.Consumer;

public class Main {
    record Segment(int start, int end) {}

    // Długość musi być podzielna przez 3^n.
    static void generateCantor(int start, int length, int n,
                               Consumer<Segment> onSegment) {
        if (n == 0) {
            onSegment.accept(new Segment(start, start + length));
            return;
        }
        int third = length / 3;
        generateCantor(start, third, n - 1, onSegment);
        generateCantor(start + 2 * third, third, n - 1, onSegment);
    }

    static boolean isInCantorSet(int p, int q) {
        // Licznik ma q + 1 możliwych wartości, więc później tylko się powtarza.
        for (int i = 0; i <= q; i++) {
            p *= 3;
            if (q < p && p < 2 * q) {
                return false;
            }
            if (p >= 2 * q) {
                p -= 2 * q;
            }
        }
        return true;
    }

    static void printSegment(Segment segment) {
        System.out.println(segment.start() + " " + segment.end());
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int fractionCount = scanner.nextInt();
        generateCantor(0, (int) Math.pow(3, n), n, Main::printSegment);
        for (int i = 0; i < fractionCount; i++) {
            int p = scanner.nextInt();
            int q = scanner.nextInt();
            System.out.println(isInCantorSet(p, q) ? "TAK" : "NIE");
        }
    }
}
