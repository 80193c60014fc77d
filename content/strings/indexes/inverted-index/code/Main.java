// Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
// Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
// Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.
import java.nio.charset.StandardCharsets;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Scanner;

public class Main {
    static class InvertedIndex {
        // Dla każdego słowa rosnące numery dokumentów.
        private final Map<String, List<Integer>> postings = new HashMap<>();
        private int documentCount;

        void addDocument(List<String> words) {
            int id = documentCount++;
            for (String word : words) {
                List<Integer> ids =
                    postings.computeIfAbsent(word, key -> new ArrayList<>());
                // Bieżący numer może stać tylko na końcu listy.
                if (ids.isEmpty() || ids.get(ids.size() - 1) != id) {
                    ids.add(id);
                }
            }
        }

        List<Integer> findDocuments(List<String> words) {
            List<List<Integer>> lists = new ArrayList<>();
            for (String word : words) {
                lists.add(postings.getOrDefault(word, List.of()));
            }
            // Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
            lists.sort(Comparator.comparingInt(List::size));
            List<Integer> result = new ArrayList<>(lists.get(0));
            for (List<Integer> ids : lists.subList(1, lists.size())) {
                result = intersectLists(result, ids);
            }
            return result;
        }
    }

    static List<Integer> intersectLists(List<Integer> a, List<Integer> b) {
        List<Integer> common = new ArrayList<>();
        int i = 0;
        int j = 0;
        while (i < a.size() && j < b.size()) {
            if (a.get(i).equals(b.get(j))) {
                common.add(a.get(i));
                i++;
                j++;
            } else if (a.get(i) < b.get(j)) {
                i++;
            } else {
                j++;
            }
        }
        return common;
    }

    private static List<String> readWords(Scanner input) {
        String line = input.nextLine().strip();
        return line.isEmpty() ? List.of() : List.of(line.split(" +"));
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in, StandardCharsets.UTF_8);
        InvertedIndex index = new InvertedIndex();
        int n = Integer.parseInt(input.nextLine().strip());
        for (int i = 0; i < n; i++) {
            index.addDocument(readWords(input));
        }
        int q = Integer.parseInt(input.nextLine().strip());
        for (int i = 0; i < q; i++) {
            List<Integer> ids = index.findDocuments(readWords(input));
            StringBuilder line = new StringBuilder().append(ids.size());
            for (int id : ids) {
                line.append(' ').append(id);
            }
            System.out.println(line);
        }
    }
}
