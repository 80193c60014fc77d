// Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: kody fraz, a pod nimi zdekodowany tekst.
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Scanner;

public class Main {
    static final int ALPHABET_SIZE = 256;
    static final int MAX_CODE_COUNT = 4096;

    // Opisuje frazę przez kod frazy o znak krótszej i ostatni znak.
    record Key(int prefix, char symbol) {}

    static List<Integer> encodeLzw(String text) {
        if (text.isEmpty()) {
            return List.of();
        }
        Map<Key, Integer> dictionary = new HashMap<>();
        List<Integer> codes = new ArrayList<>();
        int nextCode = ALPHABET_SIZE;
        int current = text.charAt(0);
        for (int i = 1; i < text.length(); i++) {
            Key key = new Key(current, text.charAt(i));
            Integer extended = dictionary.get(key);
            if (extended != null) {
                current = extended;
                continue;
            }
            codes.add(current);
            if (nextCode < MAX_CODE_COUNT) {
                dictionary.put(key, nextCode++);
            }
            current = text.charAt(i);
        }
        codes.add(current);
        return codes;
    }

    static String decodeLzw(List<Integer> codes) {
        List<String> phrases = new ArrayList<>();
        for (int code = 0; code < ALPHABET_SIZE; code++) {
            phrases.add(Character.toString(code));
        }
        StringBuilder text = new StringBuilder();
        String previous = "";
        for (int code : codes) {
            // Nieznany kod to poprzednia fraza i jej pierwszy znak.
            boolean isKnown = code < phrases.size();
            String phrase =
                isKnown ? phrases.get(code) : previous + previous.charAt(0);
            text.append(phrase);
            if (!previous.isEmpty() && phrases.size() < MAX_CODE_COUNT) {
                phrases.add(previous + phrase.charAt(0));
            }
            previous = phrase;
        }
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";

        List<Integer> codes = encodeLzw(text);

        List<String> labels = codes.stream().map(String::valueOf).toList();
        System.out.println(String.join(" ", labels));
        System.out.println(decodeLzw(codes));
    }
}
