// Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Scanner;

public class Main {
    // Numer wcześniejszej frazy (0 to fraza pusta) i dopisany do niej znak.
    record Token(int prefix, char symbol) {
        @Override
        public String toString() {
            return "(" + prefix + "," + symbol + ")";
        }
    }

    // Dekoder pamięta frazę jako fragment już odtworzonego tekstu.
    record Phrase(int start, int end) {}

    static List<Token> encodeLz78(String text) {
        Map<Token, Integer> dictionary = new HashMap<>();
        List<Token> tokens = new ArrayList<>();
        int prefix = 0;
        for (int i = 0; i < text.length(); i++) {
            Token token = new Token(prefix, text.charAt(i));
            Integer extended = dictionary.get(token);
            // Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
            if (extended != null && i < text.length() - 1) {
                prefix = extended;
            } else {
                tokens.add(token);
                dictionary.put(token, tokens.size());
                prefix = 0;
            }
        }
        return tokens;
    }

    static String decodeLz78(List<Token> tokens) {
        StringBuilder text = new StringBuilder();
        List<Phrase> phrases = new ArrayList<>(List.of(new Phrase(0, 0)));
        for (Token token : tokens) {
            int start = text.length();
            Phrase source = phrases.get(token.prefix());
            text.append(text.substring(source.start(), source.end()));
            text.append(token.symbol());
            phrases.add(new Phrase(start, text.length()));
        }
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";

        List<Token> tokens = encodeLz78(text);

        List<String> labels = tokens.stream().map(Token::toString).toList();
        System.out.println(String.join(" ", labels));
        System.out.println(decodeLz78(tokens));
    }
}
