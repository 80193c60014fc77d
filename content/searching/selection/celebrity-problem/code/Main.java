// Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
// Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
// Wyjście: numer idola (od zera) albo BRAK.
import java.util.OptionalInt;
import java.util.Scanner;

public class Main {
    static OptionalInt findCelebrity(boolean[][] knows) {
        int candidate = 0;
        for (int person = 1; person < knows.length; person++) {
            // Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
            if (knows[candidate][person]) {
                candidate = person;
            }
        }
        // Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
        if (isCelebrity(knows, candidate)) {
            return OptionalInt.of(candidate);
        }
        return OptionalInt.empty();
    }

    private static boolean isCelebrity(boolean[][] knows, int candidate) {
        for (int person = 0; person < knows.length; person++) {
            if (person == candidate) {
                continue;
            }
            if (knows[candidate][person] || !knows[person][candidate]) {
                return false;
            }
        }
        return true;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int count = scanner.nextInt();
        boolean[][] knows = new boolean[count][count];
        for (boolean[] row : knows) {
            for (int j = 0; j < count; j++) {
                row[j] = scanner.nextInt() == 1;
            }
        }

        OptionalInt celebrity = findCelebrity(knows);
        if (celebrity.isPresent()) {
            System.out.println(celebrity.getAsInt());
        } else {
            System.out.println("BRAK");
        }
    }
}
