// Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
// Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
// Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static int getBit(int x, int k) {
        return (x >>> k) & 1;
    }

    static int setBit(int x, int k) {
        return x | (1 << k);
    }

    static int clearBit(int x, int k) {
        return x & ~(1 << k);
    }

    static int toggleBit(int x, int k) {
        return x ^ (1 << k);
    }

    // Java odejmuje modulo 2^32, więc pętla usuwa także bit znaku.
    static int countOnes(int x) {
        int count = 0;
        while (x != 0) {
            // Usuwamy najmłodszą jedynkę.
            x &= x - 1;
            count++;
        }
        return count;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            int x = scanner.nextInt();
            int k = scanner.nextInt();
            System.out.printf(Locale.ROOT, "%d %d %d %d %d%n", getBit(x, k),
                              setBit(x, k), clearBit(x, k), toggleBit(x, k),
                              countOnes(x));
        }
    }
}
