// Potęgowanie modularne: oblicza resztę z dzielenia potęgi.
// Wejście: podstawa a, wykładnik b >= 0 i moduł m >= 1.
// Wyjście: a^b mod m.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    // Kwadrat modułu musi mieścić się w typie long.
    static long modularPower(long base, long exponent, long modulus) {
        // Modulo 1 nawet zerowa potęga daje resztę 0.
        long result = 1 % modulus;
        // W odróżnieniu od %, floorMod nie da tu ujemnej reszty.
        base = Math.floorMod(base, modulus);
        // Obrót nie zmienia reszty iloczynu result * base^exponent.
        while (exponent > 0) {
            if (exponent % 2 == 1) {
                result = result * base % modulus;
            }
            base = base * base % modulus;
            exponent /= 2;
        }
        return result;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        long base = scanner.nextLong();
        long exponent = scanner.nextLong();
        long modulus = scanner.nextLong();
        System.out.println(modularPower(base, exponent, modulus));
    }
}
