// Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
// Wejście: n i kwota, a potem n dodatnich nominałów.
// Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Zwraca wydane monety albo pusty Optional, gdy kwoty nie da się wydać.
    static Optional<List<Integer>> makeChange(int[] coins, int amount) {
        // Zastępuje nieskończoność: tylu monet nie ma żaden zestaw.
        int unreachable = amount + 1;
        int[] fewest = new int[amount + 1];
        int[] lastCoin = new int[amount + 1];
        for (int x = 1; x <= amount; x++) {
            fewest[x] = unreachable;
            for (int coin : coins) {
                if (coin <= x && fewest[x - coin] + 1 < fewest[x]) {
                    fewest[x] = fewest[x - coin] + 1;
                    lastCoin[x] = coin;
                }
            }
        }
        if (fewest[amount] == unreachable) {
            return Optional.empty();
        }

        List<Integer> change = new ArrayList<>();
        // Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
        for (int x = amount; x > 0; x -= lastCoin[x]) {
            change.add(lastCoin[x]);
        }
        return Optional.of(change);
    }

    static String formatChange(List<Integer> change) {
        StringJoiner line = new StringJoiner(" ");
        change.forEach(coin -> line.add(coin.toString()));
        return change.size() + System.lineSeparator() + line;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int[] coins = new int[scanner.nextInt()];
        int amount = scanner.nextInt();
        for (int i = 0; i < coins.length; i++) {
            coins[i] = scanner.nextInt();
        }

        Optional<List<Integer>> change = makeChange(coins, amount);

        System.out.println(change.map(Main::formatChange).orElse("-1"));
    }
}
