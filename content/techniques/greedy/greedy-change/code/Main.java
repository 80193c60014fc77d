// Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
// Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
// Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    record CoinGroup(int denomination, int count) {}

    // Nie zwraca wyniku, gdy metoda utknie, choć inny zestaw może istnieć.
    static Optional<List<CoinGroup>>
    makeGreedyChange(List<Integer> denominations, int amount) {
        List<Integer> descending = new ArrayList<>(denominations);
        descending.sort(Comparator.reverseOrder());
        List<CoinGroup> change = new ArrayList<>();
        int remaining = amount;
        for (int denomination : descending) {
            // Jedno dzielenie zastępuje wielokrotne odejmowanie monety.
            int count = remaining / denomination;
            remaining %= denomination;
            if (count > 0) {
                change.add(new CoinGroup(denomination, count));
            }
        }
        return remaining == 0 ? Optional.of(change) : Optional.empty();
    }

    static void printChange(List<CoinGroup> change) {
        System.out.println(change.stream().mapToInt(CoinGroup::count).sum());
        for (CoinGroup group : change) {
            System.out.println(group.denomination() + " " + group.count());
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int amount = scanner.nextInt();
        List<Integer> denominations = new ArrayList<>();
        for (int i = 0; i < n; i++) {
            denominations.add(scanner.nextInt());
        }

        var change = makeGreedyChange(denominations, amount);

        if (change.isPresent()) {
            printChange(change.get());
        } else {
            System.out.println("BRAK");
        }
    }
}
