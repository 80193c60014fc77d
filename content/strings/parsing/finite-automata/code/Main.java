// Deterministyczny automat skończony ze stanem początkowym 0.
// Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
// Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Scanner;

public class Main {
    record State(Map<Character, Integer> transitions, boolean isAccepting) {}

    record FiniteAutomaton(List<State> states) {
        boolean acceptsWord(String word) {
            State state = states.get(0);
            for (int i = 0; i < word.length(); i++) {
                Integer target = state.transitions().get(word.charAt(i));
                // Brak przejścia działa jak wejście do stanu martwego.
                if (target == null) {
                    return false;
                }
                state = states.get(target);
            }
            return state.isAccepting();
        }
    }

    static FiniteAutomaton readAutomaton(Scanner input) {
        int stateCount = input.nextInt();
        String alphabet = input.next();
        List<State> states = new ArrayList<>();
        for (int i = 0; i < stateCount; i++) {
            Map<Character, Integer> transitions = new HashMap<>();
            for (char symbol : alphabet.toCharArray()) {
                transitions.put(symbol, input.nextInt());
            }
            states.add(new State(transitions, input.nextInt() == 1));
        }
        return new FiniteAutomaton(states);
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        FiniteAutomaton automaton = readAutomaton(input);
        int wordCount = input.nextInt();
        input.skip(".*\\R?"); // Reszta wiersza z liczbą słów.
        for (int i = 0; i < wordCount; i++) {
            String word = input.nextLine();
            System.out.println(automaton.acceptsWord(word) ? "TAK" : "NIE");
        }
    }
}
