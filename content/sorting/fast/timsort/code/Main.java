// Timsort: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.function.IntPredicate;

public class Main {
    private static final int MIN_MERGE = 64;
    private static final int MIN_GALLOP = 7;

    private record Run(int start, int length) {}

    static void timsort(int[] values) {
        int minRun = values.length;
        while (minRun >= MIN_MERGE) {
            minRun = (minRun + 1) / 2;
        }
        List<Run> runs = new ArrayList<>();
        int start = 0;
        while (start < values.length) {
            Run run = buildRun(values, start, minRun);
            runs.add(run);
            start += run.length();
            balanceStack(values, runs);
        }
        while (runs.size() > 1) {
            mergeRuns(values, runs, runs.size() - 2);
        }
    }

    private static Run buildRun(int[] values, int start, int minRun) {
        int end = start + 1;
        if (end < values.length && values[end] < values[start]) {
            // Tylko serię ściśle malejącą da się odwrócić stabilnie.
            while (end < values.length && values[end] < values[end - 1]) {
                end++;
            }
            reverseRange(values, start, end);
        } else {
            while (end < values.length && values[end] >= values[end - 1]) {
                end++;
            }
        }
        // Zbyt krótką serię wydłużamy przez wstawianie binarne.
        for (; end < values.length && end - start < minRun; end++) {
            int key = values[end];
            int index = findBoundary(values, start, end, value -> value <= key);
            System.arraycopy(values, index, values, index + 1, end - index);
            values[index] = key;
        }
        return new Run(start, end - start);
    }

    private static void reverseRange(int[] values, int start, int end) {
        for (int i = start, j = end - 1; i < j; i++, j--) {
            int saved = values[i];
            values[i] = values[j];
            values[j] = saved;
        }
    }

    private static void balanceStack(int[] values, List<Run> runs) {
        while (runs.size() > 1) {
            int top = runs.size() - 1;
            int topLength = runs.get(top).length();
            if (isTooShort(runs, top - 2) || isTooShort(runs, top - 3)) {
                // Środkową serię scalamy z krótszą sąsiadką.
                boolean isLeftShorter = runs.get(top - 2).length() < topLength;
                mergeRuns(values, runs, isLeftShorter ? top - 2 : top - 1);
            } else if (runs.get(top - 1).length() <= topLength) {
                mergeRuns(values, runs, top - 1);
            } else {
                break;
            }
        }
    }

    // Seria ma być dłuższa niż dwie następne razem.
    private static boolean isTooShort(List<Run> runs, int i) {
        if (i < 0) {
            return false;
        }
        int lengthAbove = runs.get(i + 1).length() + runs.get(i + 2).length();
        return runs.get(i).length() <= lengthAbove;
    }

    private static void mergeRuns(int[] values, List<Run> runs, int index) {
        Run left = runs.get(index);
        Run right = runs.remove(index + 1);
        int end = right.start() + right.length();
        mergeRanges(values, left.start(), right.start(), end);
        runs.set(index, new Run(left.start(), left.length() + right.length()));
    }

    private static void mergeRanges(int[] values, int start, int middle,
                                    int end) {
        int[] buffer = Arrays.copyOfRange(values, start, middle);
        int i = 0;
        int j = middle;
        int k = start;
        int leftWins = 0;
        int rightWins = 0;
        while (i < buffer.length && j < end) {
            int leftKey = buffer[i];
            int rightKey = values[j];
            if (leftKey <= rightKey) {
                leftWins++;
                rightWins = 0;
                int stop = i + 1;
                if (leftWins >= MIN_GALLOP) {
                    stop = findBlockEnd(buffer, stop, buffer.length,
                                        value -> value <= rightKey);
                }
                while (i < stop) {
                    values[k++] = buffer[i++];
                }
            } else {
                rightWins++;
                leftWins = 0;
                int stop = j + 1;
                if (rightWins >= MIN_GALLOP) {
                    stop = findBlockEnd(values, stop, end,
                                        value -> value < leftKey);
                }
                while (j < stop) {
                    values[k++] = values[j++];
                }
            }
        }
        System.arraycopy(buffer, i, values, k, buffer.length - i);
    }

    // Galop: coraz dłuższe skoki zawężają zakres wyszukiwania binarnego.
    private static int findBlockEnd(int[] values, int low, int high,
                                    IntPredicate precedesKey) {
        for (int step = 1; step <= high - low; step *= 2) {
            int probe = low + step - 1;
            if (!precedesKey.test(values[probe])) {
                high = probe;
                break;
            }
            low = probe + 1;
        }
        return findBoundary(values, low, high, precedesKey);
    }

    // Zwraca indeks za ostatnim elementem spełniającym precedesKey.
    private static int findBoundary(int[] values, int low, int high,
                                    IntPredicate precedesKey) {
        while (low < high) {
            int middle = low + (high - low) / 2;
            if (precedesKey.test(values[middle])) {
                low = middle + 1;
            } else {
                high = middle;
            }
        }
        return low;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        timsort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
