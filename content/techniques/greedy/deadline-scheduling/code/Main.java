// Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
// Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
// Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Comparator;
import java.util.List;
import java.util.Objects;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    record Job(int id, int deadline, long profit) {}

    // Zwraca ostatni wolny dzień nie późniejszy niż day albo wartownika 0.
    static int findFreeDay(int[] parents, int day) {
        while (parents[day] != day) {
            // Skracamy ścieżkę, żeby następne szukanie trwało krócej.
            parents[day] = parents[parents[day]];
            day = parents[day];
        }
        return day;
    }

    // Zwraca wybrane zadania w kolejności wykonywania.
    static List<Job> scheduleJobs(List<Job> jobs) {
        int n = jobs.size();
        Job[] slots = new Job[n + 1];
        int[] parents = IntStream.rangeClosed(0, n).toArray();
        List<Job> sorted = new ArrayList<>(jobs);
        sorted.sort(Comparator.comparingLong(Job::profit).reversed());
        for (Job job : sorted) {
            // Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
            int day = findFreeDay(parents, Math.min(job.deadline(), n));
            if (day > 0) {
                slots[day] = job;
                parents[day] = day - 1;
            }
        }
        return Arrays.stream(slots).filter(Objects::nonNull).toList();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        List<Job> jobs = new ArrayList<>();
        for (int i = 0; i < n; i++) {
            jobs.add(new Job(i, scanner.nextInt(), scanner.nextLong()));
        }

        List<Job> schedule = scheduleJobs(jobs);

        StringJoiner line = new StringJoiner(" ");
        for (Job job : schedule) {
            line.add(Integer.toString(job.id()));
        }
        System.out.println(schedule.stream().mapToLong(Job::profit).sum());
        System.out.println(line);
    }
}
