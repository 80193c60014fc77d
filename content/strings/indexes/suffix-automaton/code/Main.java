// Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Scanner;

public class Main {
    static class SuffixAutomaton {
        private static class State {
            final Map<Character, State> next = new HashMap<>();
            // Długość najdłuższego podsłowa w tym stanie.
            final int length;
            State link;
            int occurrenceCount;

            State(int length) {
                this.length = length;
            }
        }

        private final State root = new State(0);
        // Stany inne niż początkowy; każdy z nich ma łącze.
        private final List<State> states = new ArrayList<>();

        SuffixAutomaton(String text) {
            State last = root;
            for (char letter : text.toCharArray()) {
                last = appendLetter(last, letter);
            }
            // Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
            states.sort((a, b) -> Integer.compare(b.length, a.length));
            for (State state : states) {
                state.link.occurrenceCount += state.occurrenceCount;
            }
        }

        long countSubstrings() {
            long total = 0;
            for (State state : states) {
                total += state.length - state.link.length;
            }
            return total;
        }

        int countOccurrences(String pattern) {
            State state = root;
            for (int i = 0; state != null && i < pattern.length(); i++) {
                state = state.next.get(pattern.charAt(i));
            }
            return state == null ? 0 : state.occurrenceCount;
        }

        private State appendLetter(State last, char letter) {
            State current = new State(last.length + 1);
            current.occurrenceCount = 1;
            states.add(current);
            State p = last;
            while (p != null && !p.next.containsKey(letter)) {
                p.next.put(letter, current);
                p = p.link;
            }
            current.link = p == null ? root : splitState(p, letter);
            return current;
        }

        // Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa.
        private State splitState(State p, char letter) {
            State q = p.next.get(letter);
            if (q.length == p.length + 1) {
                return q;
            }
            State clone = new State(p.length + 1);
            states.add(clone);
            clone.next.putAll(q.next);
            clone.link = q.link;
            q.link = clone;
            while (p != null && p.next.get(letter) == q) {
                p.next.put(letter, clone);
                p = p.link;
            }
            return clone;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        SuffixAutomaton automaton = new SuffixAutomaton(input.nextLine());
        System.out.println(automaton.countSubstrings());
        int q = input.nextInt();
        for (int i = 0; i < q; i++) {
            System.out.println(automaton.countOccurrences(input.next()));
        }
    }
}
