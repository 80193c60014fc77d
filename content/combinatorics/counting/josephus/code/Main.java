// Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
// Wejście: dodatnie liczby n i k.
// Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static int findJosephusSurvivor(int n, int k) {
        int index = 0;
        // Mniejszy krąg zaczyna się k miejsc za początkiem większego.
        for (int size = 2; size <= n; size++) {
            index = (index + k) % size;
        }
        return index + 1;
    }

    static List<Integer> findJosephusOrder(int n, int k) {
        List<Integer> circle = new ArrayList<>(n);
        for (int person = 1; person <= n; person++) {
            circle.add(person);
        }
        List<Integer> order = new ArrayList<>(n);
        int index = 0;
        while (!circle.isEmpty()) {
            // Osoba zaczynająca też się liczy, stąd przesunięcie o k - 1.
            index = (index + k - 1) % circle.size();
            order.add(circle.remove(index));
        }
        return order;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int k = scanner.nextInt();
        System.out.println(findJosephusSurvivor(n, k));
        StringJoiner line = new StringJoiner(" ");
        for (int person : findJosephusOrder(n, k)) {
            line.add(Integer.toString(person));
        }
        System.out.println(line);
    }
}
