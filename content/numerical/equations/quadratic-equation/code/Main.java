// Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
// Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
// Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static double[] solveQuadratic(double a, double b, double c) {
        double discriminant = b * b - 4 * a * c;
        if (discriminant < 0) {
            return new double[0];
        }
        if (discriminant == 0) {
            return new double[] {-b / (2 * a)};
        }
        // Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
        double q = -(b + Math.copySign(Math.sqrt(discriminant), b)) / 2;
        double x1 = q / a;
        // Iloczyn pierwiastków wynosi c / a.
        double x2 = c / q;
        return new double[] {Math.min(x1, x2), Math.max(x1, x2)};
    }

    static String formatRoots(double[] roots) {
        StringJoiner line = new StringJoiner(" ").setEmptyValue("BRAK");
        for (double root : roots) {
            // Ujemne zero wypisujemy bez minusa.
            double value = root == 0 ? 0.0 : root;
            line.add(String.format(Locale.ROOT, "%.10f", value));
        }
        return line.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int equationCount = Integer.parseInt(scanner.next());
        for (int i = 0; i < equationCount; i++) {
            double a = Double.parseDouble(scanner.next());
            double b = Double.parseDouble(scanner.next());
            double c = Double.parseDouble(scanner.next());
            System.out.println(formatRoots(solveQuadratic(a, b, c)));
        }
    }
}
