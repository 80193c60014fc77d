// Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
// Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
// Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Convergent(long p, long q) {
        @Override
        public String toString() {
            return p + "/" + q;
        }
    }

    static List<Long> expandContinuedFraction(long m, long n) {
        List<Long> terms = new ArrayList<>();
        while (n != 0) {
            // Dla ujemnego m operator / zaokrągliłby iloraz w górę.
            terms.add(Math.floorDiv(m, n));
            long remainder = Math.floorMod(m, n);
            m = n;
            n = remainder;
        }
        return terms;
    }

    static List<Convergent> computeConvergents(List<Long> terms) {
        List<Convergent> convergents = new ArrayList<>();
        // u i v to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
        Convergent u = new Convergent(0, 1);
        Convergent v = new Convergent(1, 0);
        for (long term : terms) {
            Convergent w = new Convergent(term * v.p + u.p, term * v.q + u.q);
            convergents.add(w);
            u = v;
            v = w;
        }
        return convergents;
    }

    static void printLine(List<?> items) {
        List<String> texts = items.stream().map(Object::toString).toList();
        System.out.println(String.join(" ", texts));
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long m = scanner.nextLong();
            long n = scanner.nextLong();
            List<Long> terms = expandContinuedFraction(m, n);
            printLine(terms);
            printLine(computeConvergents(terms));
        }
    }
}
