// Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
// Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
// Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.
import java.util.HashMap;
import java.util.Map;
import java.util.Scanner;

public class Main {
    static final char BLANK = '_';

    record RuleKey(int state, char symbol) {}

    record Rule(int nextState, char writtenSymbol, int shift) {}

    record Outcome(boolean halted, int state, int stepCount, String tape) {}

    static Outcome runTuringMachine(Map<RuleKey, Rule> rules, String word,
                                    int stepLimit) {
        // W t krokach głowica nie odejdzie dalej niż o t komórek.
        String padding = String.valueOf(BLANK).repeat(stepLimit);
        char[] tape = (padding + word + padding).toCharArray();
        int head = stepLimit;
        int state = 0;
        int stepCount = 0;
        Rule rule = rules.get(new RuleKey(state, tape[head]));
        while (rule != null && stepCount < stepLimit) {
            tape[head] = rule.writtenSymbol();
            head += rule.shift();
            state = rule.nextState();
            stepCount++;
            rule = rules.get(new RuleKey(state, tape[head]));
        }
        return new Outcome(rule == null, state, stepCount, trimBlanks(tape));
    }

    static String trimBlanks(char[] tape) {
        int start = 0;
        int end = tape.length;
        while (start < end && tape[start] == BLANK) {
            start++;
        }
        while (start < end && tape[end - 1] == BLANK) {
            end--;
        }
        return new String(tape, start, end - start);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int ruleCount = scanner.nextInt();
        int stepLimit = scanner.nextInt();
        Map<RuleKey, Rule> rules = new HashMap<>();
        for (int i = 0; i < ruleCount; i++) {
            var key = new RuleKey(scanner.nextInt(), scanner.next().charAt(0));
            int nextState = scanner.nextInt();
            char writtenSymbol = scanner.next().charAt(0);
            int shift = scanner.next().equals("P") ? 1 : -1;
            rules.put(key, new Rule(nextState, writtenSymbol, shift));
        }

        Outcome outcome = runTuringMachine(rules, scanner.next(), stepLimit);
        System.out.println(outcome.halted() ? "TAK" : "NIE");
        System.out.println(outcome.state() + " " + outcome.stepCount());
        System.out.println(outcome.tape().isEmpty() ? "_" : outcome.tape());
    }
}
