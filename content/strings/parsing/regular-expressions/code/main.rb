# Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
# Wejście: q, a potem q par wierszy: wzorzec i tekst.
# Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.

require "set"

class PatternError < StandardError; end

class ThompsonNfa
  QUANTIFIERS = %w[* + ?].freeze
  BRANCH_ENDS = [nil, "|", ")"].freeze

  # Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
  State = Struct.new(:symbol, :epsilon_targets)
  Fragment = Struct.new(:start, :finish)

  def initialize(pattern)
    @unread = pattern.chars
    @states = []
    @root = parse_alternation
    raise PatternError, "unmatched ')' in pattern" unless @unread.empty?
  end

  def matches_text?(text)
    active = Set.new
    add_closure(active, @root.start)
    text.each_char do |symbol|
      active = active.each_with_object(Set.new) do |state, next_active|
        expected = @states[state].symbol
        add_closure(next_active, state + 1) if [symbol, "."].include?(expected)
      end
    end
    active.include?(@root.finish)
  end

  private

  def add_closure(active, state)
    # Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
    return unless active.add?(state)

    @states[state].epsilon_targets.each { |target| add_closure(active, target) }
  end

  def parse_alternation
    result = parse_concatenation
    while @unread.first == "|"
      @unread.shift
      result = wrap_fragments(result, parse_concatenation)
    end
    result
  end

  def parse_concatenation
    parts = []
    parts << parse_repetition until BRANCH_ENDS.include?(@unread.first)
    if parts.empty?
      return add_fragment.tap { |empty| add_epsilon(empty.start, empty.finish) }
    end

    parts.each_cons(2) { |left, right| add_epsilon(left.finish, right.start) }
    Fragment.new(parts.first.start, parts.last.finish)
  end

  def parse_repetition
    inner = parse_atom
    return inner unless QUANTIFIERS.include?(@unread.first)

    quantifier = @unread.shift
    outer = wrap_fragments(inner)
    add_epsilon(inner.finish, inner.start) if quantifier != "?" # Powrót.
    add_epsilon(outer.start, outer.finish) if quantifier != "+" # Pominięcie.
    outer
  end

  def parse_atom
    case (symbol = @unread.shift)
    when *QUANTIFIERS
      raise PatternError, "quantifier without an operand"
    when "("
      inner = parse_alternation
      raise PatternError, "unmatched '(' in pattern" if @unread.shift != ")"

      inner
    else
      add_fragment(symbol)
    end
  end

  def add_fragment(symbol = nil)
    start = @states.size
    @states.push(State.new(symbol, []), State.new(nil, []))
    Fragment.new(start, start + 1)
  end

  def wrap_fragments(*fragments)
    outer = add_fragment
    fragments.each do |inner|
      add_epsilon(outer.start, inner.start)
      add_epsilon(inner.finish, outer.finish)
    end
    outer
  end

  def add_epsilon(source, target)
    @states[source].epsilon_targets << target
  end
end

def main
  gets.to_i.times do
    pattern = gets.chomp
    text = gets.chomp
    puts ThompsonNfa.new(pattern).matches_text?(text) ? "TAK" : "NIE"
  rescue PatternError
    puts "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
