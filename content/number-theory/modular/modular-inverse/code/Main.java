// Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
// Wejście: liczba zapytań, a potem pary liczb a i m.
// Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.
import java.util.Locale;
import java.util.OptionalLong;
import java.util.Scanner;

public class Main {
    static OptionalLong modularInverse(long a, long m) {
        long r = m;
        long s = Math.floorMod(a, m);
        long x = 0;
        long y = 1;
        // Modulo m iloczyn a * x przystaje do r, natomiast a * y do s.
        while (s != 0) {
            long quotient = r / s;
            long remainder = r - quotient * s;
            long coefficient = x - quotient * y;
            r = s;
            s = remainder;
            x = y;
            y = coefficient;
        }
        // W r został NWD liczb a i m.
        if (r != 1) {
            return OptionalLong.empty();
        }
        return OptionalLong.of(Math.floorMod(x, m));
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long a = scanner.nextLong();
            long m = scanner.nextLong();
            OptionalLong inverse = modularInverse(a, m);
            if (inverse.isPresent()) {
                System.out.println(inverse.getAsLong());
            } else {
                System.out.println("BRAK");
            }
        }
    }
}
