// Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
// Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
// Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Scanner;

public class Main {
    record Line(long slope, long intercept, int source) {
        long evaluateAt(long x) {
            return slope * x + intercept;
        }
    }

    static final class LowerEnvelope {
        // Kolejka zajmuje indeksy od head do tail - 1.
        private final Line[] lines;
        private int head;
        private int tail;

        LowerEnvelope(int capacity) {
            lines = new Line[capacity];
        }

        // Nachylenia kolejnych prostych muszą maleć.
        void addLine(Line line) {
            while (tail - head >= 2
                   && isRedundant(lines[tail - 2], lines[tail - 1], line)) {
                tail--;
            }
            lines[tail++] = line;
        }

        // Punkty kolejnych zapytań nie mogą maleć.
        Line findLowestLine(long x) {
            while (tail - head >= 2
                   && lines[head + 1].evaluateAt(x)
                          <= lines[head].evaluateAt(x)) {
                head++;
            }
            return lines[head];
        }

        // Czy r wyprzedza q nie później, niż q wyprzedza p?
        private static boolean isRedundant(Line p, Line q, Line r) {
            long left = (r.intercept - q.intercept) * (p.slope - q.slope);
            long right = (q.intercept - p.intercept) * (q.slope - r.slope);
            return left <= right;
        }
    }

    record Route(long cost, List<Integer> sensors) {}

    static Route findCheapestRoute(int[] positions, long fixedCost) {
        int n = positions.length;
        LowerEnvelope envelope = new LowerEnvelope(n);
        int[] senders = new int[n];
        long cost = 0;
        for (int i = 0; i < n; i++) {
            long x = positions[i];
            if (i > 0) {
                Line lowest = envelope.findLowestLine(x);
                cost = x * x + fixedCost + lowest.evaluateAt(x);
                senders[i] = lowest.source();
            }
            envelope.addLine(new Line(-2 * x, cost + x * x, i));
        }

        List<Integer> sensors = new ArrayList<>();
        for (int i = n - 1; i != 0; i = senders[i]) {
            sensors.add(i);
        }
        sensors.add(0);
        Collections.reverse(sensors);
        return new Route(cost, sensors);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int[] positions = new int[scanner.nextInt()];
        long fixedCost = scanner.nextLong();
        for (int i = 0; i < positions.length; i++) {
            positions[i] = scanner.nextInt();
        }

        Route route = findCheapestRoute(positions, fixedCost);

        var labels = route.sensors().stream().map(String::valueOf).toList();
        System.out.println(route.cost());
        System.out.println(String.join(" ", labels));
    }
}
