# Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
# Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
# Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.

class SuffixAutomaton
  class State
    # Pole length to długość najdłuższego podsłowa w tym stanie.
    attr_reader :length, :transitions
    attr_accessor :link, :occurrence_count

    def initialize(length, link, transitions = {})
      @length = length
      @link = link
      @transitions = transitions
      @occurrence_count = 0
    end
  end

  def initialize(text)
    @root = State.new(0, nil)
    # Stany inne niż początkowy; każdy z nich ma łącze.
    @states = []
    last = @root
    text.each_byte { |letter| last = append_letter(last, letter) }
    # Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
    @states.sort_by(&:length).reverse_each do |state|
      state.link.occurrence_count += state.occurrence_count
    end
  end

  def count_substrings
    @states.sum { |state| state.length - state.link.length }
  end

  def count_occurrences(pattern)
    state = @root
    pattern.each_byte do |letter|
      state = state.transitions[letter]
      return 0 unless state
    end
    state.occurrence_count
  end

  private

  def append_letter(last, letter)
    current = State.new(last.length + 1, @root)
    current.occurrence_count = 1
    @states << current
    state = last
    while state && !state.transitions.key?(letter)
      state.transitions[letter] = current
      state = state.link
    end
    current.link = split_state(state, letter) if state
    current
  end

  # Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa.
  def split_state(source, letter)
    target = source.transitions[letter]
    return target if target.length == source.length + 1

    clone = State.new(source.length + 1, target.link, target.transitions.dup)
    @states << clone
    target.link = clone
    while source && source.transitions[letter] == target
      source.transitions[letter] = clone
      source = source.link
    end
    clone
  end
end

def main
  automaton = SuffixAutomaton.new(gets.chomp)
  puts automaton.count_substrings
  gets.to_i.times { puts automaton.count_occurrences(gets.chomp) }
end

main if __FILE__ == $PROGRAM_NAME
