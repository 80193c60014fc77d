// Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
import java.math.BigInteger;
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    static class OpenAddressingSet {
        private enum State { EMPTY, OCCUPIED, TOMBSTONE }

        private static final int MIN_CAPACITY = 11;

        private long[] keys;
        private State[] states;
        private int size;
        private int usedCount; // klucze razem z nagrobkami

        OpenAddressingSet() {
            allocateCells(MIN_CAPACITY);
        }

        boolean contains(long key) {
            return findIndex(key) != -1;
        }

        void insert(long key) {
            if (contains(key)) {
                return;
            }
            placeKey(key);
            size++;
            if (2 * usedCount > keys.length) {
                rebuildTable();
            }
        }

        void remove(long key) {
            int index = findIndex(key);
            if (index != -1) {
                states[index] = State.TOMBSTONE;
                size--;
            }
        }

        private void allocateCells(int capacity) {
            keys = new long[capacity];
            states = new State[capacity];
            Arrays.fill(states, State.EMPTY);
            usedCount = 0;
        }

        // Rozmiar jest liczbą pierwszą, więc każdy krok obchodzi całą tablicę.
        private int getNextIndex(int index, long key) {
            int step = 1 + Math.floorMod(key, keys.length - 1);
            return (index + step) % keys.length;
        }

        private int findIndex(long key) {
            // Pętla się skończy, bo ponad połowa komórek jest pusta.
            int index = Math.floorMod(key, keys.length);
            while (states[index] != State.EMPTY) {
                if (states[index] == State.OCCUPIED && keys[index] == key) {
                    return index;
                }
                index = getNextIndex(index, key);
            }
            return -1;
        }

        private void placeKey(long key) {
            int index = Math.floorMod(key, keys.length);
            while (states[index] == State.OCCUPIED) {
                index = getNextIndex(index, key);
            }
            if (states[index] == State.EMPTY) {
                usedCount++;
            }
            states[index] = State.OCCUPIED;
            keys[index] = key;
        }

        private void rebuildTable() {
            long[] oldKeys = keys;
            State[] oldStates = states;
            var prime = BigInteger.valueOf(4L * size).nextProbablePrime();
            allocateCells(Math.max(MIN_CAPACITY, prime.intValueExact()));
            for (int i = 0; i < oldKeys.length; i++) {
                if (oldStates[i] == State.OCCUPIED) {
                    placeKey(oldKeys[i]);
                }
            }
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int q = Integer.parseInt(input.next());
        OpenAddressingSet keys = new OpenAddressingSet();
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
