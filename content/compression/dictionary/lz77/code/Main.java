// Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
// Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
// Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    record Token(int distance, int length, char symbol) {
        @Override
        public String toString() {
            return "(" + distance + "," + length + "," + symbol + ")";
        }
    }

    // Źródło może zachodzić na kodowany fragment.
    static int measureMatch(String text, int source, int target, int limit) {
        for (int length = 0; length < limit; length++) {
            if (text.charAt(source + length) != text.charAt(target + length)) {
                return length;
            }
        }
        return limit;
    }

    static List<Token> encodeLz77(String text, int windowSize, int maxLength) {
        List<Token> tokens = new ArrayList<>();
        int i = 0;
        while (i < text.length()) {
            // Ostatni znak tekstu zostawiamy na zamknięcie trójki.
            int limit = Math.min(maxLength, text.length() - 1 - i);
            int maxDistance = Math.min(windowSize, i);
            Token best = new Token(0, 0, text.charAt(i));
            for (int distance = 1; distance <= maxDistance; distance++) {
                int length = measureMatch(text, i - distance, i, limit);
                if (length > best.length()) {
                    best = new Token(distance, length, text.charAt(i + length));
                }
            }
            tokens.add(best);
            i += best.length() + 1;
        }
        return tokens;
    }

    static String decodeLz77(List<Token> tokens) {
        StringBuilder text = new StringBuilder();
        for (Token token : tokens) {
            // Po jednym znaku, bo kopia może czytać to, co sama dopisała.
            for (int j = 0; j < token.length(); j++) {
                text.append(text.charAt(text.length() - token.distance()));
            }
            text.append(token.symbol());
        }
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String[] fields = scanner.nextLine().trim().split("\\s+");
        int windowSize = Integer.parseInt(fields[0]);
        int maxLength = Integer.parseInt(fields[1]);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";

        List<Token> tokens = encodeLz77(text, windowSize, maxLength);

        List<String> labels = tokens.stream().map(Token::toString).toList();
        System.out.println(String.join(" ", labels));
        System.out.println(decodeLz77(tokens));
    }
}
