# Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
# Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
# Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.

OPERATORS = %w[+ - * /].freeze

def evaluate_rpn(tokens)
  stack = []
  tokens.each do |token|
    if OPERATORS.include?(token)
      return nil if stack.size < 2

      # pop(2) zachowuje kolejność wkładania: szczyt to prawy argument.
      left, right = stack.pop(2)
      return nil if token == "/" && right.zero?

      stack << left.public_send(token, right)
    else
      stack << Float(token)
    end
  end
  stack.first if stack.size == 1
end

def main
  gets.to_i.times do
    value = evaluate_rpn(gets.split)
    puts value ? format("%.4f", value) : "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
