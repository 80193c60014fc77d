# Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
# Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
# Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.

PRECEDENCES = { "+" => 1, "-" => 1, "*" => 2, "/" => 2, "^" => 3 }.freeze
OPERAND = /[A-Za-z0-9]+/

def precedes?(top, incoming)
  # Nawias otwierający ma priorytet 0, więc niczego nie wyprzedza.
  difference = PRECEDENCES.fetch(top, 0) - PRECEDENCES.fetch(incoming)
  # Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
  incoming == "^" ? difference > 0 : difference >= 0
end

def well_formed?(tokens)
  expects_operand = true
  depth = 0
  tokens.each do |token|
    if expects_operand && token == "("
      depth += 1
    elsif expects_operand && token.match?(OPERAND)
      expects_operand = false
    elsif !expects_operand && token == ")" && depth.positive?
      depth -= 1
    elsif !expects_operand && PRECEDENCES.key?(token)
      expects_operand = true
    else
      return false
    end
  end
  !expects_operand && depth.zero?
end

def convert_to_rpn(tokens)
  return nil unless well_formed?(tokens)

  output = []
  stack = []
  tokens.each do |token|
    case token
    when OPERAND
      output << token
    when "("
      stack << token
    when ")"
      output << stack.pop until stack.last == "("
      stack.pop
    else
      output << stack.pop while !stack.empty? && precedes?(stack.last, token)
      stack << token
    end
  end
  output + stack.reverse
end

def split_tokens(expression)
  expression.scan(/#{OPERAND}|\S/)
end

def main
  gets.to_i.times do
    output = convert_to_rpn(split_tokens(gets))
    puts output ? output.join(" ") : "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
