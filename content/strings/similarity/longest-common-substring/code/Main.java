// Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podsłowa, a pod nią samo podsłowo.
import java.util.Scanner;

public class Main {
    static String findLongestCommonSubstring(String a, String b) {
        // Pole j: długość wspólnego sufiksu prefiksów o długościach i oraz j.
        int[] suffixLengths = new int[b.length() + 1];
        int bestLength = 0;
        int bestEnd = 0;
        for (int i = 1; i <= a.length(); i++) {
            // Malejąco, bo pole j - 1 musi pochodzić z poprzedniego wiersza.
            for (int j = b.length(); j > 0; j--) {
                boolean isEqual = a.charAt(i - 1) == b.charAt(j - 1);
                suffixLengths[j] = isEqual ? suffixLengths[j - 1] + 1 : 0;
                if (suffixLengths[j] > bestLength) {
                    bestLength = suffixLengths[j];
                    bestEnd = i;
                }
            }
        }
        return a.substring(bestEnd - bestLength, bestEnd);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String a = scanner.hasNextLine() ? scanner.nextLine() : "";
        String b = scanner.hasNextLine() ? scanner.nextLine() : "";
        String substring = findLongestCommonSubstring(a, b);
        System.out.println(substring.length());
        System.out.println(substring);
    }
}
