// Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    static class CuckooHashSet {
        private static final int INITIAL_TABLE_LENGTH = 8;
        private static final double MAX_LOAD_FACTOR = 0.4;
        private static final int MAX_EVICTIONS = 100;

        // Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
        private final int[][] byteHashes = new int[2 * Long.BYTES][256];
        // Pierwsze m komórek to tablica 0, następne m to tablica 1.
        private Long[] cells;
        private int m;
        private int size;
        private long randomState;

        // Ziarno jest liczbą od 1 do 2^31 - 2.
        CuckooHashSet(int seed) {
            randomState = seed;
            resetTables(INITIAL_TABLE_LENGTH);
        }

        boolean contains(long key) {
            return findIndex(key) != -1;
        }

        void insert(long key) {
            if (contains(key)) {
                return;
            }
            size++;
            if (size > MAX_LOAD_FACTOR * cells.length) {
                rehashKeys(2 * m, key);
                return;
            }
            Long evicted = placeKey(key);
            if (evicted != null) {
                rehashKeys(m, evicted);
            }
        }

        void remove(long key) {
            int index = findIndex(key);
            if (index != -1) {
                cells[index] = null;
                size--;
            }
        }

        private int generateRandom() {
            randomState = randomState * 48271 % Integer.MAX_VALUE;
            return (int) randomState;
        }

        private void resetTables(int tableLength) {
            m = tableLength;
            cells = new Long[2 * m];
            for (int[] row : byteHashes) {
                Arrays.setAll(row, column -> generateRandom());
            }
        }

        private int getIndex(int side, long key) {
            int hash = 0;
            for (int i = 0; i < Long.BYTES; i++) {
                int keyByte = (int) (key >> (8 * i)) & 0xFF;
                hash ^= byteHashes[side * Long.BYTES + i][keyByte];
            }
            return side * m + hash % m;
        }

        private int findIndex(long key) {
            for (int side = 0; side < 2; side++) {
                int index = getIndex(side, key);
                if (cells[index] != null && cells[index] == key) {
                    return index;
                }
            }
            return -1;
        }

        // Zwraca klucz, który został bez miejsca, albo null.
        private Long placeKey(Long key) {
            for (int turn = 0; key != null && turn < MAX_EVICTIONS; turn++) {
                int index = getIndex(turn % 2, key);
                Long evicted = cells[index];
                cells[index] = key;
                key = evicted;
            }
            return key;
        }

        private boolean placeKeys(Long[] keys) {
            for (Long key : keys) {
                if (key != null && placeKey(key) != null) {
                    return false;
                }
            }
            return true;
        }

        private void rehashKeys(int tableLength, long extraKey) {
            Long[] keys = Arrays.copyOf(cells, cells.length + 1);
            keys[cells.length] = extraKey;
            do {
                resetTables(tableLength);
            } while (!placeKeys(keys));
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int q = Integer.parseInt(input.next());
        CuckooHashSet keys = new CuckooHashSet(123456789);
        for (int i = 0; i < q; i++) {
            String command = input.next();
            long key = Long.parseLong(input.next());
            if (command.equals("+")) {
                keys.insert(key);
            } else if (command.equals("-")) {
                keys.remove(key);
            } else {
                System.out.println(keys.contains(key) ? "TAK" : "NIE");
            }
        }
    }
}
