// Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
// Wejście: n i limit, a potem n liczb nieujemnych.
// Wyjście: długość tego fragmentu.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    // Elementy i limit muszą być nieujemne.
    static int findLongestWindow(int[] values, long limit) {
        int bestLength = 0;
        long windowSum = 0;
        int left = 0;
        for (int right = 0; right < values.length; right++) {
            windowSum += values[right];
            // Pusty fragment ma sumę 0, więc left nie przekroczy right + 1.
            while (windowSum > limit) {
                windowSum -= values[left];
                left++;
            }
            bestLength = Math.max(bestLength, right - left + 1);
        }
        return bestLength;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        long limit = scanner.nextLong();
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        System.out.println(findLongestWindow(values, limit));
    }
}
