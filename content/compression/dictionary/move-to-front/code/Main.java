// Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
// Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
// Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    // Pozostałe znaki zachowują wzajemną kolejność.
    static void moveToFront(char[] symbols, int index) {
        char symbol = symbols[index];
        System.arraycopy(symbols, 0, symbols, 1, index);
        symbols[0] = symbol;
    }

    static List<Integer> encodeMtf(String alphabet, String text) {
        char[] symbols = alphabet.toCharArray();
        List<Integer> indexes = new ArrayList<>();
        for (char symbol : text.toCharArray()) {
            int index = 0;
            while (symbols[index] != symbol) {
                index++;
            }
            indexes.add(index);
            moveToFront(symbols, index);
        }
        return indexes;
    }

    static String decodeMtf(String alphabet, List<Integer> indexes) {
        // Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
        char[] symbols = alphabet.toCharArray();
        StringBuilder text = new StringBuilder();
        for (int index : indexes) {
            text.append(symbols[index]);
            moveToFront(symbols, index);
        }
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String alphabet = scanner.nextLine();
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";

        List<Integer> indexes = encodeMtf(alphabet, text);

        List<String> labels = indexes.stream().map(String::valueOf).toList();
        System.out.println(String.join(" ", labels));
        System.out.println(decodeMtf(alphabet, indexes));
    }
}
