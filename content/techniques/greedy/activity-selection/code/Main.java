// Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
// Wejście: n, a potem n par „początek koniec”.
// Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Activity(int start, int end) {}

    static List<Activity> selectActivities(List<Activity> activities) {
        // Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
        List<Activity> sorted = new ArrayList<>(activities);
        sorted.sort(Comparator.comparingInt(Activity::end));
        List<Activity> selected = new ArrayList<>();
        int lastEnd = Integer.MIN_VALUE;
        for (Activity activity : sorted) {
            // Równość jest dozwolona: koniec nie należy do przedziału.
            if (activity.start() >= lastEnd) {
                selected.add(activity);
                lastEnd = activity.end();
            }
        }
        return selected;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        List<Activity> activities = new ArrayList<>();
        for (int i = 0; i < count; i++) {
            activities.add(new Activity(scanner.nextInt(), scanner.nextInt()));
        }

        List<Activity> selected = selectActivities(activities);

        System.out.println(selected.size());
        for (Activity activity : selected) {
            System.out.println(activity.start() + " " + activity.end());
        }
    }
}
