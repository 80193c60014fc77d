# Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
# Wejście: q, a potem q wyrażeń, po jednym w wierszu.
# Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.

require "strscan"

class ExpressionError < StandardError
  attr_reader :index

  def initialize(index)
    super("invalid expression at index #{index}")
    @index = index
  end
end

class RecursiveDescentParser
  def initialize(text)
    @scanner = StringScanner.new(text)
  end

  def evaluate_text
    value = parse_expression
    raise ExpressionError, @scanner.pos unless @scanner.eos?

    value
  end

  private

  def parse_expression
    # Pętla zamiast rekurencji daje łączność lewostronną.
    value = parse_term
    loop do
      if accept_symbol("+")
        value += parse_term
      elsif accept_symbol("-")
        value -= parse_term
      else
        return value
      end
    end
  end

  def parse_term
    value = parse_factor
    loop do
      if accept_symbol("*")
        value *= parse_factor
      elsif accept_symbol("/")
        operator_index = @scanner.pos - 1
        divisor = parse_factor
        raise ExpressionError, operator_index if divisor.zero?

        value /= divisor
      else
        return value
      end
    end
  end

  def parse_factor
    return -parse_factor if accept_symbol("-")
    return parse_number unless accept_symbol("(")

    value = parse_expression
    raise ExpressionError, @scanner.pos unless accept_symbol(")")

    value
  end

  def parse_number
    digits = @scanner.scan(/\d+/)
    raise ExpressionError, @scanner.pos unless digits

    digits.to_f
  end

  def accept_symbol(expected)
    # Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
    @scanner.skip(/ +/)
    @scanner.scan(expected)
  end
end

def main
  gets.to_i.times do
    parser = RecursiveDescentParser.new(gets.chomp)
    puts format("%.4f", parser.evaluate_text)
  rescue ExpressionError => e
    puts "BRAK #{e.index}"
  end
end

main if __FILE__ == $PROGRAM_NAME
