// Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
// Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
// Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static class LamportClock {
        private int time;

        // Zwraca znacznik, który przy wysyłaniu dołączamy do wiadomości.
        int recordEvent() {
            return ++time;
        }

        int receiveMessage(int timestamp) {
            time = Math.max(time, timestamp);
            return recordEvent();
        }
    }

    static class VectorClock {
        private final int process;
        // Licznik i mówi, ile zdarzeń procesu i należy do naszej przeszłości.
        private final int[] counters;

        VectorClock(int process, int processCount) {
            this.process = process;
            this.counters = new int[processCount];
        }

        int[] recordEvent() {
            counters[process]++;
            // Kopia chroni znacznik przed dalszymi zmianami zegara.
            return counters.clone();
        }

        int[] receiveMessage(int[] timestamp) {
            Arrays.setAll(counters, i -> Math.max(counters[i], timestamp[i]));
            return recordEvent();
        }
    }

    static boolean happenedBefore(int[] first, int[] second) {
        for (int i = 0; i < first.length; i++) {
            if (first[i] > second[i]) {
                return false;
            }
        }
        return !Arrays.equals(first, second);
    }

    private static final int NO_SOURCE = -1;

    private static void printTimestamps(int time, int[] vector) {
        StringBuilder line = new StringBuilder().append(time);
        for (int counter : vector) {
            line.append(' ').append(counter);
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        int processCount = input.nextInt();
        int eventCount = input.nextInt();
        int queryCount = input.nextInt();
        LamportClock[] lamportClocks = new LamportClock[processCount];
        VectorClock[] vectorClocks = new VectorClock[processCount];
        Arrays.setAll(lamportClocks, p -> new LamportClock());
        Arrays.setAll(vectorClocks, p -> new VectorClock(p, processCount));
        int[] times = new int[eventCount];
        int[][] vectors = new int[eventCount][];
        for (int i = 0; i < eventCount; i++) {
            int p = input.nextInt();
            int source = input.nextInt();
            if (source == NO_SOURCE) {
                times[i] = lamportClocks[p].recordEvent();
                vectors[i] = vectorClocks[p].recordEvent();
            } else {
                times[i] = lamportClocks[p].receiveMessage(times[source]);
                vectors[i] = vectorClocks[p].receiveMessage(vectors[source]);
            }
            printTimestamps(times[i], vectors[i]);
        }
        for (int i = 0; i < queryCount; i++) {
            int[] first = vectors[input.nextInt()];
            int[] second = vectors[input.nextInt()];
            System.out.println(happenedBefore(first, second) ? "TAK" : "NIE");
        }
    }
}
