# L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
# Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
# Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.

def expand_l_system(axiom, rules, n)
  word = axiom
  n.times do
    # Powstaje nowy napis, więc wszystkie znaki zmieniają się naraz.
    word = word.each_char.map { |symbol| rules.fetch(symbol, symbol) }.join
  end
  word
end

# Nawiasy muszą być sparowane. Na stos trafia położenie razem z kierunkiem.
def trace_turtle(word, angle)
  stack = []
  x = y = 0.0
  heading = 90.0
  word.each_char do |symbol|
    case symbol
    when 'F'
      start = [x, y]
      x += Math.cos(heading * Math::PI / 180)
      y += Math.sin(heading * Math::PI / 180)
      yield [*start, x, y]
    when '+' then heading += angle
    when '-' then heading -= angle
    when '[' then stack.push([x, y, heading])
    when ']' then x, y, heading = stack.pop
    end
  end
end

def main
  n, angle, axiom, rule_count, *rule_tokens = $stdin.read.split
  rules = rule_tokens.each_slice(2).first(rule_count.to_i).to_h
  word = expand_l_system(axiom, rules, n.to_i)
  puts word
  trace_turtle(word, angle.to_f) do |segment|
    puts format('%.4f %.4f %.4f %.4f', *segment)
  end
end

main if __FILE__ == $PROGRAM_NAME
