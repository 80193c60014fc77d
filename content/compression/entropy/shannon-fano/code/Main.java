// Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
import java.util.ArrayList;
import java.util.Comparator;
import java.util.HashMap;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Scanner;
import java.util.TreeMap;

public class Main {
    record Entry(char symbol, int count) {}

    static Map<Character, String> buildShannonFanoCodes(String text) {
        Map<Character, Integer> counts = new TreeMap<>();
        for (char symbol : text.toCharArray()) {
            counts.merge(symbol, 1, Integer::sum);
        }
        List<Entry> group = new ArrayList<>();
        counts.forEach((symbol, count) -> group.add(new Entry(symbol, count)));
        // Sortowanie jest stabilne: równe liczniki zachowają kolejność znaków.
        group.sort(Comparator.comparingInt(Entry::count).reversed());
        Map<Character, String> codes = new LinkedHashMap<>();
        assignCodes(group, "", codes);
        return codes;
    }

    static void assignCodes(List<Entry> group, String prefix,
                            Map<Character, String> codes) {
        if (group.size() == 1) {
            // Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
            codes.put(group.get(0).symbol(), prefix.isEmpty() ? "0" : prefix);
        } else if (group.size() > 1) {
            int split = findSplit(group);
            List<Entry> left = group.subList(0, split);
            List<Entry> right = group.subList(split, group.size());
            assignCodes(left, prefix + "0", codes);
            assignCodes(right, prefix + "1", codes);
        }
    }

    static int findSplit(List<Entry> group) {
        int total = group.stream().mapToInt(Entry::count).sum();
        int leftSum = group.get(0).count();
        int split = 1;
        // Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
        while (2 * leftSum + group.get(split).count() < total) {
            leftSum += group.get(split).count();
            split++;
        }
        return split;
    }

    static String encodeText(String text, Map<Character, String> codes) {
        StringBuilder bits = new StringBuilder();
        for (char symbol : text.toCharArray()) {
            bits.append(codes.get(symbol));
        }
        return bits.toString();
    }

    static String decodeBits(String bits, Map<Character, String> codes) {
        Map<String, Character> symbols = new HashMap<>();
        codes.forEach((symbol, codeword) -> symbols.put(codeword, symbol));
        StringBuilder text = new StringBuilder();
        int start = 0;
        for (int end = 1; end <= bits.length(); end++) {
            // W kodzie prefiksowym pierwsze pasujące słowo jest jedynym.
            Character symbol = symbols.get(bits.substring(start, end));
            if (symbol != null) {
                text.append(symbol);
                start = end;
            }
        }
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";
        Map<Character, String> codes = buildShannonFanoCodes(text);
        String bits = encodeText(text, codes);
        System.out.println(codes.size());
        for (var code : codes.entrySet()) {
            System.out.println(code.getKey() + " " + code.getValue());
        }
        System.out.println(bits);
        System.out.println(decodeBits(bits, codes));
    }
}
