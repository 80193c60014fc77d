// Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
import java.util.Scanner;

public class Main {
    // Zwraca indeksy tekstu jawnego w kolejności czytania wierszami.
    static int[] buildReadingOrder(int length, int rowCount) {
        int period = Math.max(1, 2 * (rowCount - 1));
        int[] order = new int[length];
        int count = 0;
        for (int row = 0; row < Math.min(rowCount, length); row++) {
            int index = row;
            int step = period - 2 * row;
            while (index < length) {
                // W skrajnych wierszach co drugi skok ma długość zero.
                if (step > 0) {
                    order[count++] = index;
                }
                index += step;
                step = period - step;
            }
        }
        return order;
    }

    static String encryptRailFence(String plaintext, int rowCount) {
        StringBuilder ciphertext = new StringBuilder();
        for (int index : buildReadingOrder(plaintext.length(), rowCount)) {
            ciphertext.append(plaintext.charAt(index));
        }
        return ciphertext.toString();
    }

    static String decryptRailFence(String ciphertext, int rowCount) {
        int[] order = buildReadingOrder(ciphertext.length(), rowCount);
        char[] plaintext = new char[order.length];
        for (int j = 0; j < order.length; j++) {
            plaintext[order[j]] = ciphertext.charAt(j);
        }
        return new String(plaintext);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            String command = scanner.next();
            int rowCount = scanner.nextInt();
            String text = scanner.next();
            if (command.equals("E")) {
                System.out.println(encryptRailFence(text, rowCount));
            } else {
                System.out.println(decryptRailFence(text, rowCount));
            }
        }
    }
}
