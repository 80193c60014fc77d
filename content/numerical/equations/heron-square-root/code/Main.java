// Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
// Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
// Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    // Wymaga a >= 0.
    static double computeSqrtHeron(double a, double epsilon) {
        if (a == 0) {
            return 0.0;
        }
        double x = Math.max(a, 1.0);
        double y = a / x;
        // Prostokąt x na y ma pole a, więc pierwiastek leży między y i x.
        while (x - y > epsilon * x) {
            x = (x + y) / 2;
            y = a / x;
        }
        return x;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int count = Integer.parseInt(scanner.next());
        double epsilon = Double.parseDouble(scanner.next());
        for (int i = 0; i < count; i++) {
            double a = Double.parseDouble(scanner.next());
            if (a < 0) {
                System.out.println("BRAK");
            } else {
                double root = computeSqrtHeron(a, epsilon);
                System.out.printf(Locale.ROOT, "%.10f%n", root);
            }
        }
    }
}
