// Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
// Wejście: n, największa dozwolona przeciwprostokątna.
// Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    record Triple(int a, int b, int c) {}

    static List<Triple> pythagoreanTriples(int n) {
        List<Triple> triples = new ArrayList<>();
        for (int u = 2; u * u < n; u++) {
            for (int v = 1; v < u; v++) {
                // Taka para dałaby wielokrotność innej trójki.
                if ((u + v) % 2 == 0 || computeGcd(u, v) != 1) {
                    continue;
                }
                int oddLeg = u * u - v * v;
                int evenLeg = 2 * u * v;
                int a = Math.min(oddLeg, evenLeg);
                int b = Math.max(oddLeg, evenLeg);
                int c = u * u + v * v;
                // Dla c > n ta pętla nie wykona się ani razu.
                for (int k = 1; k <= n / c; k++) {
                    triples.add(new Triple(k * a, k * b, k * c));
                }
            }
        }
        return triples;
    }

    static int computeGcd(int a, int b) {
        return b == 0 ? a : computeGcd(b, a % b);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        List<Triple> triples = pythagoreanTriples(scanner.nextInt());
        System.out.println(triples.size());
        for (Triple triple : triples) {
            String line = triple.a() + " " + triple.b() + " " + triple.c();
            System.out.println(line);
        }
    }
}
