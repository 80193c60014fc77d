// Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
// Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
// Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.
import java.util.Arrays;
import java.util.BitSet;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    record Move(int pileIndex, int count) {}

    static Optional<Move> findNimMove(int[] piles) {
        int nimSum = Arrays.stream(piles).reduce(0, (sum, size) -> sum ^ size);
        for (int i = 0; i < piles.length; i++) {
            int target = piles[i] ^ nimSum;
            if (target < piles[i]) {
                return Optional.of(new Move(i, piles[i] - target));
            }
        }
        return Optional.empty();
    }

    static int[] computeGrundyNumbers(int[] allowedCounts, int maxSize) {
        int[] grundy = new int[maxSize + 1];
        BitSet reachable = new BitSet();
        for (int size = 0; size <= maxSize; size++) {
            reachable.clear();
            for (int count : allowedCounts) {
                if (count <= size) {
                    reachable.set(grundy[size - count]);
                }
            }
            grundy[size] = reachable.nextClearBit(0);
        }
        return grundy;
    }

    static Optional<Move> findGrundyMove(int[] piles, int[] allowedCounts,
                                         int[] grundy) {
        // Gramy w Nim na liczbach Grundy'ego, potem szukamy prawdziwego ruchu.
        int[] values = Arrays.stream(piles).map(size -> grundy[size]).toArray();
        return findNimMove(values).map(nimMove -> {
            int size = piles[nimMove.pileIndex()];
            int target = grundy[size] - nimMove.count();
            // Z definicji mex każda mniejsza wartość jest osiągalna.
            int winningCount =
                Arrays.stream(allowedCounts)
                    .filter(count -> count <= size)
                    .filter(count -> grundy[size - count] == target)
                    .findFirst()
                    .orElseThrow();
            return new Move(nimMove.pileIndex(), winningCount);
        });
    }

    static int[] readList(Scanner scanner) {
        int[] list = new int[scanner.nextInt()];
        for (int i = 0; i < list.length; i++) {
            list[i] = scanner.nextInt();
        }
        return list;
    }

    static String formatMove(Move move) {
        return move.pileIndex() + " " + move.count();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int[] allowedCounts = readList(scanner);
        boolean isNim = allowedCounts.length == 0;
        int[][] positions = new int[scanner.nextInt()][];
        Arrays.setAll(positions, i -> readList(scanner));
        var sizes = Arrays.stream(positions).flatMapToInt(Arrays::stream);
        // Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
        int maxSize = isNim ? 0 : sizes.max().orElse(0);
        int[] grundy = computeGrundyNumbers(allowedCounts, maxSize);
        for (int[] piles : positions) {
            Optional<Move> move =
                isNim ? findNimMove(piles)
                      : findGrundyMove(piles, allowedCounts, grundy);
            System.out.println(move.map(Main::formatMove).orElse("BRAK"));
        }
    }
}
