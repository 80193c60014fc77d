// Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
// Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
// Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Bada orbitę punktu (x, y) dla stałej c = (a, b).
    static int computeEscapeTime(double x, double y, double a, double b,
                                 int limit) {
        for (int k = 1; k <= limit; k++) {
            // Nowe y trzeba obliczyć ze starego x.
            double nextX = x * x - y * y + a;
            y = 2 * x * y + b;
            x = nextX;
            // Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
            if (x * x + y * y > 4) {
                return k;
            }
        }
        return 0;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int width = scanner.nextInt();
        int height = scanner.nextInt();
        int limit = scanner.nextInt();
        double left = scanner.nextDouble();
        double top = scanner.nextDouble();
        double step = scanner.nextDouble();
        boolean isJulia = scanner.next().equals("J");
        double a = isJulia ? scanner.nextDouble() : 0;
        double b = isJulia ? scanner.nextDouble() : 0;

        System.out.println("P2\n" + width + " " + height + "\n" + limit);
        for (int row = 0; row < height; row++) {
            double y = top - row * step;
            StringJoiner line = new StringJoiner(" ");
            for (int column = 0; column < width; column++) {
                double x = left + column * step;
                int time = isJulia ? computeEscapeTime(x, y, a, b, limit)
                                   : computeEscapeTime(0, 0, x, y, limit);
                line.add(Integer.toString(time));
            }
            System.out.println(line);
        }
    }
}
