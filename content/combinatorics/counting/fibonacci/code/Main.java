// Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
// Wejście: liczba n od 0 do 92.
// Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.
import java.util.Scanner;

public class Main {
    static long fibonacci(int n) {
        if (n == 0) {
            return 0;
        }
        long previous = 0;
        long current = 1;
        // Po każdym obrocie zmienne przechowują F(i - 1) oraz F(i).
        for (int i = 2; i <= n; i++) {
            long sum = previous + current;
            previous = current;
            current = sum;
        }
        return current;
    }

    // Tablica memo ma co najmniej n + 1 pól. Zero oznacza brak wyniku.
    static long fibonacciMemoized(int n, long[] memo) {
        if (n < 2) {
            return n;
        }
        if (memo[n] == 0) {
            memo[n] =
                fibonacciMemoized(n - 1, memo) + fibonacciMemoized(n - 2, memo);
        }
        return memo[n];
    }

    public static void main(String[] args) {
        int n = new Scanner(System.in).nextInt();
        System.out.println(fibonacci(n));
        System.out.println(fibonacciMemoized(n, new long[n + 1]));
    }
}
