// Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
// Wejście: q, a potem q par wierszy: wzorzec i tekst.
// Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.
import java.text.ParseException;
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    // Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
    record State(int symbol, List<Integer> epsilonTargets) {
        boolean matchesSymbol(char actual) {
            return symbol == actual || symbol == '.';
        }
    }

    record Fragment(int start, int end) {}

    static class ThompsonNfa {
        private static final int NO_SYMBOL = -1;

        private final List<State> states = new ArrayList<>();
        private final Fragment root;
        private final String pattern;
        private int index;

        ThompsonNfa(String pattern) throws ParseException {
            this.pattern = pattern;
            root = parseAlternation();
            if (index < pattern.length()) {
                throw new ParseException("unmatched ')' in pattern", index);
            }
        }

        boolean matchesText(String text) {
            boolean[] active = new boolean[states.size()];
            addClosure(active, root.start());
            for (int i = 0; i < text.length(); i++) {
                active = advanceStates(active, text.charAt(i));
            }
            return active[root.end()];
        }

        private boolean[] advanceStates(boolean[] active, char symbol) {
            boolean[] nextActive = new boolean[states.size()];
            for (int state = 0; state < states.size(); state++) {
                if (active[state] && states.get(state).matchesSymbol(symbol)) {
                    addClosure(nextActive, state + 1);
                }
            }
            return nextActive;
        }

        private void addClosure(boolean[] active, int state) {
            // Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
            if (active[state]) {
                return;
            }
            active[state] = true;
            for (int target : states.get(state).epsilonTargets()) {
                addClosure(active, target);
            }
        }

        private Fragment parseAlternation() throws ParseException {
            Fragment result = parseConcatenation();
            while (peekSymbol() == '|') {
                index++;
                Fragment branch = parseConcatenation();
                Fragment outer = addFragment(NO_SYMBOL);
                embedFragment(outer, result);
                embedFragment(outer, branch);
                result = outer;
            }
            return result;
        }

        private Fragment parseConcatenation() throws ParseException {
            if (isBranchEnd(peekSymbol())) {
                Fragment empty = addFragment(NO_SYMBOL);
                addEpsilon(empty.start(), empty.end());
                return empty;
            }
            Fragment result = parseRepetition();
            while (!isBranchEnd(peekSymbol())) {
                Fragment part = parseRepetition();
                addEpsilon(result.end(), part.start());
                result = new Fragment(result.start(), part.end());
            }
            return result;
        }

        private Fragment parseRepetition() throws ParseException {
            Fragment inner = parseAtom();
            if (!isQuantifier(peekSymbol())) {
                return inner;
            }
            char quantifier = pattern.charAt(index++);
            Fragment outer = addFragment(NO_SYMBOL);
            embedFragment(outer, inner);
            if (quantifier != '?') {
                addEpsilon(inner.end(), inner.start()); // Powrót.
            }
            if (quantifier != '+') {
                addEpsilon(outer.start(), outer.end()); // Pominięcie.
            }
            return outer;
        }

        private Fragment parseAtom() throws ParseException {
            if (isQuantifier(peekSymbol())) {
                throw new ParseException("quantifier has no operand", index);
            }
            char symbol = pattern.charAt(index++);
            if (symbol != '(') {
                return addFragment(symbol);
            }
            Fragment inner = parseAlternation();
            if (peekSymbol() != ')') {
                throw new ParseException("unmatched '(' in pattern", index);
            }
            index++;
            return inner;
        }

        private Fragment addFragment(int symbol) {
            int start = states.size();
            states.add(new State(symbol, new ArrayList<>()));
            states.add(new State(NO_SYMBOL, new ArrayList<>()));
            return new Fragment(start, start + 1);
        }

        private void embedFragment(Fragment outer, Fragment inner) {
            addEpsilon(outer.start(), inner.start());
            addEpsilon(inner.end(), outer.end());
        }

        private void addEpsilon(int source, int target) {
            states.get(source).epsilonTargets().add(target);
        }

        private int peekSymbol() {
            return index < pattern.length() ? pattern.charAt(index) : NO_SYMBOL;
        }

        private static boolean isQuantifier(int symbol) {
            return symbol == '*' || symbol == '+' || symbol == '?';
        }

        private static boolean isBranchEnd(int symbol) {
            return symbol == NO_SYMBOL || symbol == '|' || symbol == ')';
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int queryCount = Integer.parseInt(input.nextLine().trim());
        for (int i = 0; i < queryCount; i++) {
            String pattern = input.nextLine();
            String text = input.nextLine();
            try {
                ThompsonNfa nfa = new ThompsonNfa(pattern);
                System.out.println(nfa.matchesText(text) ? "TAK" : "NIE");
            } catch (ParseException error) {
                System.out.println("BRAK");
            }
        }
    }
}
