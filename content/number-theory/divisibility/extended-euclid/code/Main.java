// Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
// Wejście: liczba par, a potem pary liczb całkowitych a i b.
// Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    // Każdy wiersz spełnia równość r = a * x + b * y.
    record Row(long r, long x, long y) {}

    // Dla ujemnych danych r może wyjść ujemne; znak zmieniamy w całym wierszu.
    static Row normalizeSign(Row row) {
        return row.r < 0 ? new Row(-row.r, -row.x, -row.y) : row;
    }

    static Row extendedEuclid(long a, long b) {
        Row u = new Row(a, 1, 0);
        Row v = new Row(b, 0, 1);
        while (v.r != 0) {
            long q = u.r / v.r;
            Row w = new Row(u.r - q * v.r, u.x - q * v.x, u.y - q * v.y);
            u = v;
            v = w;
        }
        return normalizeSign(u);
    }

    static Row extendedEuclidRecursive(long a, long b) {
        if (b == 0) {
            return normalizeSign(new Row(a, 1, 0));
        }
        Row row = extendedEuclidRecursive(b, a % b);
        // Do równości dla mniejszej pary wstawiamy a mod b = a - q * b.
        long q = a / b;
        return new Row(row.r, row.y, row.x - q * row.y);
    }

    static void printRow(Row row) {
        System.out.println(row.r + " " + row.x + " " + row.y);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long a = scanner.nextLong();
            long b = scanner.nextLong();
            printRow(extendedEuclid(a, b));
            printRow(extendedEuclidRecursive(a, b));
        }
    }
}
