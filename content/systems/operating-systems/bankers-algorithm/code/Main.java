// Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
// Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
// Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    enum Decision { GRANTED, UNSAFE, UNAVAILABLE, OVER_LIMIT }

    record Process(int[] allocation, int[] need) {}

    static class Banker {
        private final int[] available;
        private final Process[] processes;

        Banker(int[] available, Process[] processes) {
            this.available = available;
            this.processes = processes;
        }

        Optional<int[]> findSafeSequence() {
            int[] work = available.clone();
            boolean[] finished = new boolean[processes.length];
            int[] sequence = new int[processes.length];
            for (int step = 0; step < sequence.length; step++) {
                int id = findRunnable(finished, work);
                if (id == -1) {
                    return Optional.empty();
                }
                // Zasobów w work nie ubywa, więc wyboru nie trzeba cofać.
                for (int j = 0; j < work.length; j++) {
                    work[j] += processes[id].allocation()[j];
                }
                finished[id] = true;
                sequence[step] = id;
            }
            return Optional.of(sequence);
        }

        Decision requestResources(int id, int[] amounts) {
            Process process = processes[id];
            if (!isWithin(amounts, process.need())) {
                return Decision.OVER_LIMIT;
            }
            if (!isWithin(amounts, available)) {
                return Decision.UNAVAILABLE;
            }
            moveResources(process, amounts, 1);
            if (findSafeSequence().isEmpty()) {
                moveResources(process, amounts, -1);
                return Decision.UNSAFE;
            }
            return Decision.GRANTED;
        }

        private int findRunnable(boolean[] finished, int[] work) {
            for (int i = 0; i < processes.length; i++) {
                if (!finished[i] && isWithin(processes[i].need(), work)) {
                    return i;
                }
            }
            return -1;
        }

        // Znak 1 przydziela zasoby, a -1 cofa przydział.
        private void moveResources(Process process, int[] amounts, int sign) {
            for (int j = 0; j < amounts.length; j++) {
                available[j] -= sign * amounts[j];
                process.need()[j] -= sign * amounts[j];
                process.allocation()[j] += sign * amounts[j];
            }
        }

        private static boolean isWithin(int[] amounts, int[] limits) {
            for (int j = 0; j < amounts.length; j++) {
                if (amounts[j] > limits[j]) {
                    return false;
                }
            }
            return true;
        }
    }

    static int[] readVector(Scanner input, int m) {
        int[] vector = new int[m];
        for (int j = 0; j < m; j++) {
            vector[j] = input.nextInt();
        }
        return vector;
    }

    static Banker readBanker(Scanner input, int n, int m) {
        int[] available = readVector(input, m);
        Process[] processes = new Process[n];
        for (int i = 0; i < n; i++) {
            int[] allocation = readVector(input, m);
            int[] need = new int[m];
            for (int j = 0; j < m; j++) {
                need[j] = input.nextInt() - allocation[j];
            }
            processes[i] = new Process(allocation, need);
        }
        return new Banker(available, processes);
    }

    static String formatSequence(int[] sequence) {
        StringJoiner line = new StringJoiner(" ");
        for (int id : sequence) {
            line.add(Integer.toString(id));
        }
        return line.toString();
    }

    public static void main(String[] args) {
        String[] labels = {"TAK", "NIE", "BRAK", "LIMIT"};
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = input.nextInt();
        int m = input.nextInt();
        int requestCount = input.nextInt();
        Banker banker = readBanker(input, n, m);
        Optional<int[]> sequence = banker.findSafeSequence();
        System.out.println(sequence.map(Main::formatSequence).orElse("BRAK"));
        for (int i = 0; i < requestCount; i++) {
            int id = input.nextInt();
            int[] amounts = readVector(input, m);
            Decision decision = banker.requestResources(id, amounts);
            System.out.println(labels[decision.ordinal()]);
        }
    }
}
