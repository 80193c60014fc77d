// Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
// Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
// Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record DiffLine(char sign, String text) {}

    // Czy najdalsza ścieżka z r usunięciami opuszcza ten front w dół?
    static boolean isInsertion(int[] previous, int r) {
        return r == 0 || (r < previous.length && previous[r - 1] < previous[r]);
    }

    // Zwraca x tuż po ostatniej zmianie, przed zjazdem po skosach.
    static int getEntryX(int[] previous, int r) {
        return isInsertion(previous, r) ? previous[r] : previous[r - 1] + 1;
    }

    // Zwraca fronty wszystkich rund poza ostatnią, która sięga celu.
    static List<int[]> findFronts(String[] a, String[] b) {
        List<int[]> fronts = new ArrayList<>();
        while (true) {
            int d = fronts.size();
            // front[r] to największe x po d zmianach, w tym r usunięciach.
            int[] front = new int[d + 1];
            for (int r = 0; r <= d; r++) {
                int x = d == 0 ? 0 : getEntryX(fronts.get(d - 1), r);
                int y = x - (2 * r - d);
                while (x < a.length && y < b.length && a[x].equals(b[y])) {
                    x++;
                    y++;
                }
                if (x >= a.length && y >= b.length) {
                    return fronts;
                }
                front[r] = x;
            }
            fronts.add(front);
        }
    }

    static List<DiffLine> computeMyersDiff(String[] a, String[] b) {
        List<int[]> fronts = findFronts(a, b);
        List<DiffLine> diff = new ArrayList<>();
        int x = a.length;
        int y = b.length;
        for (int d = fronts.size(); d > 0; d--) {
            int[] previous = fronts.get(d - 1);
            int r = (x - y + d) / 2;
            int entryX = getEntryX(previous, r);
            while (x > entryX) {
                diff.add(new DiffLine('=', a[--x]));
                y--;
            }
            if (isInsertion(previous, r)) {
                diff.add(new DiffLine('+', b[--y]));
            } else {
                diff.add(new DiffLine('-', a[--x]));
            }
        }
        // Został wspólny początek plików, pokonany w rundzie zerowej.
        while (x > 0) {
            diff.add(new DiffLine('=', a[--x]));
        }
        Collections.reverse(diff);
        return diff;
    }

    static String[] readLines(Scanner scanner, int count) {
        String[] lines = new String[count];
        for (int i = 0; i < count; i++) {
            lines[i] = scanner.hasNextLine() ? scanner.nextLine() : "";
        }
        return lines;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        Scanner header = new Scanner(scanner.nextLine());
        String[] a = readLines(scanner, header.nextInt());
        String[] b = readLines(scanner, header.nextInt());

        List<DiffLine> diff = computeMyersDiff(a, b);

        long editCount =
            diff.stream().filter(line -> line.sign() != '=').count();
        StringJoiner output = new StringJoiner("\n");
        output.add(Long.toString(editCount));
        diff.forEach(line -> output.add(line.sign() + " " + line.text()));
        System.out.println(output);
    }
}
