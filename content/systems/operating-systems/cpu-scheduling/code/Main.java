// Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
// Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
// Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    enum Policy { FCFS, SJF, SRTF, ROUND_ROBIN }

    record Process(long arrival, long burst) {}

    // Zwraca numer pierwszego procesu, który zgłosi się po chwili time.
    static int admitArrivals(Process[] processes, int next, long time,
                             List<Integer> ready) {
        while (next < processes.length && processes[next].arrival() <= time) {
            ready.add(next++);
        }
        return next;
    }

    static int takeProcess(List<Integer> ready, long[] remaining,
                           Policy policy) {
        if (policy == Policy.FCFS || policy == Policy.ROUND_ROBIN) {
            return ready.remove(0);
        }
        Comparator<Integer> order = Comparator.comparingLong(i -> remaining[i]);
        // Remis wygrywa mniejszy numer, czyli wcześniejsze zgłoszenie.
        Integer best = Collections.min(ready, order.thenComparingInt(i -> i));
        ready.remove(best);
        return best;
    }

    // Zwraca czasy oczekiwania procesów podanych w kolejności zgłoszeń.
    static long[] scheduleProcesses(Process[] processes, Policy policy,
                                    long quantum) {
        int n = processes.length;
        long[] remaining = new long[n];
        Arrays.setAll(remaining, i -> processes[i].burst());
        long[] waitingTimes = new long[n];
        List<Integer> ready = new ArrayList<>();
        int next = 0;
        long time = 0;
        while (!ready.isEmpty() || next < n) {
            if (ready.isEmpty()) {
                time = processes[next].arrival();
                next = admitArrivals(processes, next, time, ready);
            }
            int current = takeProcess(ready, remaining, policy);

            long duration = remaining[current];
            if (policy == Policy.ROUND_ROBIN) {
                duration = Math.min(duration, quantum);
            } else if (policy == Policy.SRTF && next < n) {
                duration = Math.min(duration, processes[next].arrival() - time);
            }
            time += duration;
            remaining[current] -= duration;

            // Nowe procesy stają w kolejce przed wywłaszczonym.
            next = admitArrivals(processes, next, time, ready);
            if (remaining[current] > 0) {
                ready.add(current);
            } else {
                long turnaround = time - processes[current].arrival();
                waitingTimes[current] = turnaround - processes[current].burst();
            }
        }
        return waitingTimes;
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        Process[] processes = new Process[input.nextInt()];
        long quantum = input.nextLong();
        for (int i = 0; i < processes.length; i++) {
            processes[i] = new Process(input.nextLong(), input.nextLong());
        }
        for (Policy policy : Policy.values()) {
            StringJoiner line = new StringJoiner(" ");
            for (long time : scheduleProcesses(processes, policy, quantum)) {
                line.add(Long.toString(time));
            }
            System.out.println(line);
        }
    }
}
