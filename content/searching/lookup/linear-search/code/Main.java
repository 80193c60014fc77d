// Wyszukiwanie liniowe: zwykłe i z wartownikiem.
// Wejście: n, potem n liczb i klucz.
// Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static int linearSearch(int[] values, int count, int key) {
        for (int i = 0; i < count; i++) {
            if (values[i] == key) {
                return i;
            }
        }
        return -1;
    }

    // Tablica musi mieć count + 1 komórek: ostatnią zajmie wartownik.
    static int sentinelSearch(int[] values, int count, int key) {
        values[count] = key;
        int i = 0;
        // Pętla zatrzyma się najpóźniej na wartowniku.
        while (values[i] != key) {
            i++;
        }
        return i < count ? i : -1;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        int[] values = new int[count + 1];
        for (int i = 0; i < count; i++) {
            values[i] = scanner.nextInt();
        }
        int key = scanner.nextInt();

        System.out.println(linearSearch(values, count, key));
        System.out.println(sentinelSearch(values, count, key));
    }
}
