// Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
// Wejście: n, a potem n nieujemnych wysokości słupków.
// Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.
import java.util.ArrayDeque;
import java.util.Arrays;
import java.util.Deque;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static int[] findNextGreater(long[] values) {
        int[] nextGreater = new int[values.length];
        Arrays.fill(nextGreater, -1);
        // Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
        Deque<Integer> stack = new ArrayDeque<>();
        for (int i = 0; i < values.length; i++) {
            while (!stack.isEmpty() && values[stack.peek()] < values[i]) {
                nextGreater[stack.pop()] = i;
            }
            stack.push(i);
        }
        return nextGreater;
    }

    static long findLargestArea(long[] heights) {
        long largestArea = 0;
        Deque<Integer> stack = new ArrayDeque<>();
        for (int right = 0; right <= heights.length; right++) {
            // Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
            long height = right < heights.length ? heights[right] : 0;
            while (!stack.isEmpty() && heights[stack.peek()] > height) {
                int top = stack.pop();
                // Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
                int left = stack.isEmpty() ? -1 : stack.peek();
                long area = heights[top] * (right - left - 1);
                largestArea = Math.max(largestArea, area);
            }
            stack.push(right);
        }
        return largestArea;
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        long[] heights = new long[input.nextInt()];
        for (int i = 0; i < heights.length; i++) {
            heights[i] = input.nextLong();
        }
        StringJoiner line = new StringJoiner(" ");
        for (int index : findNextGreater(heights)) {
            line.add(Integer.toString(index));
        }
        System.out.println(line);
        System.out.println(findLargestArea(heights));
    }
}
