// Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    // Zwraca długości najdłuższych palindromów dla 2n + 1 środków.
    static int[] computeManacherRadii(String text) {
        char[] t = new char[2 * text.length() + 1];
        for (int i = 0; i < t.length; i++) {
            t[i] = i % 2 == 0 ? '#' : text.charAt(i / 2);
        }
        int[] radii = new int[t.length];
        // Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
        int center = 0;
        int boundary = 0;
        for (int i = 0; i < t.length; i++) {
            int k = 0;
            if (i < boundary) {
                // Odbiciu można ufać tylko do granicy.
                k = Math.min(radii[2 * center - i], boundary - i);
            }
            int maxRadius = Math.min(i, t.length - 1 - i);
            while (k < maxRadius && t[i - k - 1] == t[i + k + 1]) {
                k++;
            }
            radii[i] = k;
            if (i + k > boundary) {
                center = i;
                boundary = i + k;
            }
        }
        return radii;
    }

    static String findLongestPalindrome(String text, int[] radii) {
        int center = 0;
        for (int i = 1; i < radii.length; i++) {
            if (radii[i] > radii[center]) {
                center = i;
            }
        }
        int start = (center - radii[center]) / 2;
        return text.substring(start, start + radii[center]);
    }

    static long countPalindromes(int[] radii) {
        return Arrays.stream(radii).mapToLong(radius -> (radius + 1) / 2).sum();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";
        int[] radii = computeManacherRadii(text);
        System.out.println(findLongestPalindrome(text, radii));
        System.out.println(countPalindromes(radii));
    }
}
