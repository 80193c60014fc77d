// Silnia: oblicza iloczyn liczb od 1 do n.
// Wejście: liczba n od 0 do 20.
// Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.
import java.util.Scanner;

public class Main {
    // Typ `long` mieści silnie do 20! włącznie.
    static long factorial(int n) {
        long product = 1;
        // Po każdym obrocie iloczyn jest równy i!.
        for (int i = 2; i <= n; i++) {
            product *= i;
        }
        return product;
    }

    static long factorialRecursive(int n) {
        if (n == 0) {
            return 1;
        }
        return n * factorialRecursive(n - 1);
    }

    public static void main(String[] args) {
        int n = new Scanner(System.in).nextInt();
        System.out.println(factorial(n));
        System.out.println(factorialRecursive(n));
    }
}
