// Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
// Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
// Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    // Opisuje pary (x + xStep * t, y - yStep * t), gdzie 0 <= x < xStep.
    record Solution(long x, long y, long xStep, long yStep) {}

    // Spełnia równość d = NWD(a, b) = a * u + b * v.
    record BezoutIdentity(long d, long u, long v) {}

    static BezoutIdentity extendedEuclid(long a, long b) {
        if (b == 0) {
            return new BezoutIdentity(a, 1, 0);
        }
        BezoutIdentity inner = extendedEuclid(b, a % b);
        return new BezoutIdentity(inner.d, inner.v, inner.u - a / b * inner.v);
    }

    static Optional<Solution> solveDiophantine(long a, long b, long c) {
        BezoutIdentity identity = extendedEuclid(a, b);
        long d = identity.d;
        if (c % d != 0) {
            return Optional.empty();
        }
        long xStep = b / d;
        // Resztę bierzemy już przed mnożeniem, żeby uniknąć przepełnienia.
        long factor = (c / d) % xStep;
        long x = Math.floorMod(identity.u * factor, xStep);
        return Optional.of(new Solution(x, (c - a * x) / b, xStep, a / d));
    }

    static long countNonnegative(Solution solution) {
        return solution.y < 0 ? 0 : solution.y / solution.yStep + 1;
    }

    static String formatSolution(Solution solution) {
        String pair = solution.x + " " + solution.y;
        String steps = solution.xStep + " " + solution.yStep;
        return pair + " " + steps + " " + countNonnegative(solution);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long a = scanner.nextLong();
            long b = scanner.nextLong();
            long c = scanner.nextLong();
            Optional<Solution> solution = solveDiophantine(a, b, c);
            String line = solution.map(Main::formatSolution).orElse("BRAK");
            System.out.println(line);
        }
    }
}
