// Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
import java.util.Comparator;
import java.util.List;
import java.util.Scanner;
import java.util.stream.IntStream;

public class Main {
    static List<Integer> sortColumns(String key) {
        // Sortowanie jest stabilne, więc przy równych literach wygrywa lewa.
        return IntStream.range(0, key.length())
            .boxed()
            .sorted(Comparator.comparing(key::charAt))
            .toList();
    }

    static String encryptColumnar(String plaintext, String key) {
        StringBuilder ciphertext = new StringBuilder();
        for (int column : sortColumns(key)) {
            for (int i = column; i < plaintext.length(); i += key.length()) {
                ciphertext.append(plaintext.charAt(i));
            }
        }
        return ciphertext.toString();
    }

    static String decryptColumnar(String ciphertext, String key) {
        char[] plaintext = new char[ciphertext.length()];
        int position = 0;
        // Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
        for (int column : sortColumns(key)) {
            for (int i = column; i < plaintext.length; i += key.length()) {
                plaintext[i] = ciphertext.charAt(position++);
            }
        }
        return new String(plaintext);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            String command = scanner.next();
            String key = scanner.next();
            String text = scanner.next();
            if (command.equals("E")) {
                System.out.println(encryptColumnar(text, key));
            } else {
                System.out.println(decryptColumnar(text, key));
            }
        }
    }
}
