# Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
# Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
# Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.

BLANK = '_'

Rule = Struct.new(:next_state, :written_symbol, :shift)
Outcome = Struct.new(:halted, :state, :step_count, :tape)

# Kluczem reguły jest para: stan i odczytany symbol.
def run_turing_machine(rules, word, step_limit)
  # W t krokach głowica nie odejdzie dalej niż o t komórek.
  padding = Array.new(step_limit, BLANK)
  tape = padding + word.chars + padding
  head = step_limit
  state = 0
  step_count = 0
  while (rule = rules[[state, tape[head]]]) && step_count < step_limit
    tape[head] = rule.written_symbol
    head += rule.shift
    state = rule.next_state
    step_count += 1
  end
  Outcome.new(rule.nil?, state, step_count, trim_blanks(tape))
end

def trim_blanks(tape)
  first = tape.index { |symbol| symbol != BLANK }
  return '' if first.nil?

  last = tape.rindex { |symbol| symbol != BLANK }
  tape[first..last].join
end

def main
  tokens = $stdin.read.split
  rule_count, step_limit = tokens.shift(2).map(&:to_i)
  rules = rule_count.times.to_h do
    state, symbol, next_state, written_symbol, move = tokens.shift(5)
    shift = move == 'P' ? 1 : -1
    [[state.to_i, symbol], Rule.new(next_state.to_i, written_symbol, shift)]
  end

  outcome = run_turing_machine(rules, tokens.shift, step_limit)
  puts outcome.halted ? 'TAK' : 'NIE'
  puts "#{outcome.state} #{outcome.step_count}"
  puts outcome.tape.empty? ? BLANK : outcome.tape
end

main if __FILE__ == $PROGRAM_NAME
