// Sterta z odśmiecaniem metodą „oznacz i zamieć”.
// Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
// Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.
import java.util.ArrayDeque;
import java.util.Arrays;
import java.util.Deque;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final class MarkSweepHeap {
        static final int NULL_ADDRESS = -1;

        private static class Cell {
            final int[] fields = {NULL_ADDRESS, NULL_ADDRESS};
            boolean marked;
        }

        private final Cell[] cells;
        private final int[] roots;
        private final Deque<Integer> freeList = new ArrayDeque<>();

        MarkSweepHeap(int capacity, int rootCount) {
            cells = new Cell[capacity];
            Arrays.setAll(cells, address -> new Cell());
            roots = new int[rootCount];
            Arrays.fill(roots, NULL_ADDRESS);
            sweepCells();
        }

        void setRoot(int index, int target) {
            roots[index] = target;
        }

        void setField(int address, int index, int target) {
            cells[address].fields[index] = target;
        }

        // Zwraca NULL_ADDRESS, gdy całą stertę zajmują żywe obiekty.
        int allocateObject() {
            if (freeList.isEmpty() && collectGarbage() == 0) {
                return NULL_ADDRESS;
            }
            int address = freeList.removeFirst();
            cells[address] = new Cell();
            return address;
        }

        // Zwraca liczbę zwolnionych obiektów.
        int collectGarbage() {
            int freeBefore = freeList.size();
            markReachable();
            sweepCells();
            return freeList.size() - freeBefore;
        }

        private void markReachable() {
            Deque<Cell> stack = new ArrayDeque<>();
            markTargets(roots, stack);
            while (!stack.isEmpty()) {
                markTargets(stack.pop().fields, stack);
            }
        }

        private void markTargets(int[] targets, Deque<Cell> stack) {
            for (int address : targets) {
                // Bit sprawia, że nawet obiekt z cyklu trafia na stos raz.
                if (address != NULL_ADDRESS && !cells[address].marked) {
                    cells[address].marked = true;
                    stack.push(cells[address]);
                }
            }
        }

        private void sweepCells() {
            // Dotąd wolne komórki są nieoznaczone, więc wrócą na listę.
            freeList.clear();
            for (int address = 0; address < cells.length; address++) {
                if (!cells[address].marked) {
                    freeList.addLast(address);
                }
                cells[address].marked = false;
            }
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        int capacity = input.nextInt();
        int rootCount = input.nextInt();
        int commandCount = input.nextInt();
        MarkSweepHeap heap = new MarkSweepHeap(capacity, rootCount);
        for (int i = 0; i < commandCount; i++) {
            String command = input.next();
            if (command.equals("new")) {
                System.out.println(heap.allocateObject());
            } else if (command.equals("root")) {
                heap.setRoot(input.nextInt(), input.nextInt());
            } else if (command.equals("field")) {
                int address = input.nextInt();
                heap.setField(address, input.nextInt(), input.nextInt());
            } else {
                System.out.println(heap.collectGarbage());
            }
        }
    }
}
