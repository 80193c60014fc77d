// Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
// Wejście: n, a potem n liczb rzeczywistych.
// Wyjście: zwykła suma, a pod nią suma Kahana.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static double computeKahanSum(double[] values) {
        double sum = 0.0;
        double compensation = 0.0;
        for (double value : values) {
            double term = value + compensation;
            double nextSum = sum + term;
            // W nawiasie jest to, o ile suma naprawdę urosła.
            compensation = term - (nextSum - sum);
            sum = nextSum;
        }
        return sum;
    }

    // Własna pętla, bo `DoubleStream.sum` może stosować poprawkę.
    static double computeNaiveSum(double[] values) {
        double sum = 0.0;
        for (double value : values) {
            sum += value;
        }
        return sum;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        double[] values = new double[Integer.parseInt(scanner.next())];
        for (int i = 0; i < values.length; i++) {
            values[i] = Double.parseDouble(scanner.next());
        }
        System.out.printf(Locale.ROOT, "%.6f%n", computeNaiveSum(values));
        System.out.printf(Locale.ROOT, "%.6f%n", computeKahanSum(values));
    }
}
