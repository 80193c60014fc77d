// Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
// Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
// Wyjście: liczba kroków i znaleziony punkt albo BRAK.
import java.util.Arrays;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;
import java.util.function.UnaryOperator;

public class Main {
    // Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
    static final double DIVERGENCE_LIMIT = 1e9;

    record Result(int stepCount, double[] point) {}

    static Optional<Result> gradientDescent(UnaryOperator<double[]> gradient,
                                            double[] start, double learningRate,
                                            double tolerance, int maxSteps) {
        double[] point = start.clone();
        for (int stepCount = 0; stepCount <= maxSteps; stepCount++) {
            double[] g = gradient.apply(point);
            double length = Arrays.stream(g).reduce(0, Math::hypot);
            if (length < tolerance) {
                return Optional.of(new Result(stepCount, point));
            }
            if (length > DIVERGENCE_LIMIT) {
                break;
            }
            for (int i = 0; i < point.length; i++) {
                point[i] -= learningRate * g[i];
            }
        }
        return Optional.empty();
    }

    // Wyraz c * x^i * y^j.
    record Term(double c, int i, int j) {}

    static double[] computeGradient(Term[] terms, double[] point) {
        double x = point[0];
        double y = point[1];
        double[] g = new double[2];
        for (Term term : terms) {
            int i = term.i();
            int j = term.j();
            // Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
            if (i > 0) {
                g[0] += term.c() * i * Math.pow(x, i - 1) * Math.pow(y, j);
            }
            if (j > 0) {
                g[1] += term.c() * j * Math.pow(x, i) * Math.pow(y, j - 1);
            }
        }
        return g;
    }

    static double readReal(Scanner scanner) {
        return Double.parseDouble(scanner.next());
    }

    static String formatResult(Result result) {
        return String.format(Locale.ROOT, "%d%n%.6f %.6f", result.stepCount(),
                             result.point()[0], result.point()[1]);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        Term[] terms = new Term[scanner.nextInt()];
        for (int k = 0; k < terms.length; k++) {
            double c = readReal(scanner);
            terms[k] = new Term(c, scanner.nextInt(), scanner.nextInt());
        }
        double[] start = {readReal(scanner), readReal(scanner)};
        double learningRate = readReal(scanner);
        double tolerance = readReal(scanner);
        int maxSteps = scanner.nextInt();

        UnaryOperator<double[]> gradient = p -> computeGradient(terms, p);
        var result =
            gradientDescent(gradient, start, learningRate, tolerance, maxSteps);

        System.out.println(result.map(Main::formatResult).orElse("BRAK"));
    }
}
