// Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
// Wejście: n, a potem n odcinków x1 y1 x2 y2.
// Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Comparator;
import java.util.List;
import java.util.Scanner;
import java.util.stream.IntStream;

public class Main {
    record Segment(int x1, int y1, int x2, int y2) {}

    // Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
    enum EventKind { INSERT, QUERY, REMOVE }

    record Event(int x, EventKind kind, int low, int high) {}

    static long countIntersections(List<Segment> segments) {
        int[] heights = compressHeights(segments);
        var active = new FenwickTree(heights.length);
        long total = 0;
        for (Event event : createEvents(segments)) {
            int low = Arrays.binarySearch(heights, event.low());
            if (event.kind() == EventKind.QUERY) {
                int high = Arrays.binarySearch(heights, event.high());
                total += active.sumPrefix(high + 1) - active.sumPrefix(low);
            } else {
                active.addValue(low, event.kind() == EventKind.INSERT ? 1 : -1);
            }
        }
        return total;
    }

    private static List<Event> createEvents(List<Segment> segments) {
        List<Event> events = new ArrayList<>();
        for (Segment segment : segments) {
            int left = Math.min(segment.x1(), segment.x2());
            int right = Math.max(segment.x1(), segment.x2());
            int low = Math.min(segment.y1(), segment.y2());
            int high = Math.max(segment.y1(), segment.y2());
            if (left == right) {
                events.add(new Event(left, EventKind.QUERY, low, high));
            } else {
                events.add(new Event(left, EventKind.INSERT, low, high));
                events.add(new Event(right, EventKind.REMOVE, low, high));
            }
        }
        events.sort(Comparator.comparing(Event::x).thenComparing(Event::kind));
        return events;
    }

    // Kompresja współrzędnych: numerem y jest jego indeks w zwróconej tablicy.
    private static int[] compressHeights(List<Segment> segments) {
        return segments.stream()
            .flatMapToInt(segment -> IntStream.of(segment.y1(), segment.y2()))
            .distinct()
            .sorted()
            .toArray();
    }

    private static class FenwickTree {
        private final int[] sums;

        FenwickTree(int size) {
            sums = new int[size + 1];
        }

        void addValue(int index, int delta) {
            for (int i = index + 1; i < sums.length; i += i & -i) {
                sums[i] += delta;
            }
        }

        int sumPrefix(int length) {
            int total = 0;
            for (int i = length; i > 0; i -= i & -i) {
                total += sums[i];
            }
            return total;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int n = input.nextInt();
        List<Segment> segments = new ArrayList<>();
        for (int i = 0; i < n; i++) {
            segments.add(new Segment(input.nextInt(), input.nextInt(),
                                     input.nextInt(), input.nextInt()));
        }
        System.out.println(countIntersections(segments));
    }
}
