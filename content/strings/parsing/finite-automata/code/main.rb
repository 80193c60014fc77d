# Deterministyczny automat skończony ze stanem początkowym 0.
# Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
# Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.

FiniteAutomaton = Struct.new(:transitions, :accepting) do
  def accepts_word?(word)
    state = 0
    word.each_char do |symbol|
      state = transitions[state][symbol]
      # Brak przejścia działa jak wejście do stanu martwego.
      return false if state.nil?
    end
    accepting[state]
  end
end

def read_automaton
  state_count, alphabet = gets.split
  rows = Array.new(state_count.to_i) { gets.split.map(&:to_i) }
  transitions = rows.map { |row| alphabet.chars.zip(row).to_h }
  accepting = rows.map { |row| row.last == 1 }
  FiniteAutomaton.new(transitions, accepting)
end

def main
  automaton = read_automaton
  gets.to_i.times do
    puts automaton.accepts_word?(gets.chomp) ? "TAK" : "NIE"
  end
end

main if __FILE__ == $PROGRAM_NAME
