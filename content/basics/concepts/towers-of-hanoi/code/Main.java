// Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
// Wejście: liczba krążków n.
// Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.
import java.util.Scanner;
import java.util.function.Consumer;

public class Main {
    record Move(int disk, char source, char target) {}

    // Przekazuje kolejne ruchy do onMove i zwraca ich liczbę.
    static long solveHanoi(int n, char source, char target, char auxiliary,
                           Consumer<Move> onMove) {
        if (n == 0) {
            return 0;
        }
        long before = solveHanoi(n - 1, source, auxiliary, target, onMove);
        // Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
        onMove.accept(new Move(n, source, target));
        long after = solveHanoi(n - 1, auxiliary, target, source, onMove);
        return before + 1 + after;
    }

    static void printMove(Move move) {
        String line = move.disk() + " " + move.source() + " " + move.target();
        System.out.println(line);
    }

    public static void main(String[] args) {
        int n = new Scanner(System.in).nextInt();
        long moveCount = solveHanoi(n, 'A', 'C', 'B', Main::printMove);
        System.out.println(moveCount);
    }
}
